import isEqual from 'fast-deep-equal';
import type { ParseResult } from '../domain/numbers';
import { MAX_SEQUENCE_COUNT } from '../domain/sequences';
import type { Action } from './actions';
import { MAX_CARD_COUNT } from './cards';
import type { ExportContent } from './exportFile';

/** The cards and sequences that an import adds. */
export interface ImportPlan extends ExportContent {
  /** Cards and sequences in the file that the phone already has. */
  skippedCount: number;
}

/** Skips items whose content is in `existingItems`, and gives a new id to one whose id is taken. */
function mergeItems<Item extends { id: string }>(
  existingItems: Item[],
  importedItems: Item[],
  createId: () => string,
) {
  const usedIds = new Set(existingItems.map(({ id }) => id));
  const localIds = new Map<string, string>();
  const addedItems: Item[] = [];

  for (const item of importedItems) {
    const duplicate = existingItems.find((existing) =>
      isEqual(existing, { ...item, id: existing.id }),
    );
    const id = duplicate?.id ?? (usedIds.has(item.id) ? createId() : item.id);
    if (!duplicate) addedItems.push({ ...item, id });
    usedIds.add(id);
    localIds.set(item.id, id);
  }
  return { addedItems, localIds };
}

function remapSequenceId(action: Action, localIds: Map<string, string>): Action {
  if (action.type !== 'timer.run') return action;
  const { id, name } = action.params.sequence;
  return { type: 'timer.run', params: { sequence: { id: localIds.get(id) ?? id, name } } };
}

function rejectOverLimit(count: number, pluralNoun: string, limit: number) {
  const message = `This would make ${count} ${pluralNoun}, and the limit is ${limit}. Delete some first.`;
  return { ok: false, message } as const;
}

export function createImportPlan(
  existing: ExportContent,
  imported: ExportContent,
  createId: () => string,
): ParseResult<ImportPlan> {
  const { addedItems: sequences, localIds } = mergeItems(
    existing.sequences,
    imported.sequences,
    createId,
  );
  const remappedCards = imported.cards.map((card) => ({
    ...card,
    actions: card.actions.map((action) => remapSequenceId(action, localIds)),
  }));
  const { addedItems: cards } = mergeItems(existing.cards, remappedCards, createId);

  const cardCount = existing.cards.length + cards.length;
  if (cardCount > MAX_CARD_COUNT) return rejectOverLimit(cardCount, 'shortcuts', MAX_CARD_COUNT);
  const sequenceCount = existing.sequences.length + sequences.length;
  if (sequenceCount > MAX_SEQUENCE_COUNT) {
    return rejectOverLimit(sequenceCount, 'timers', MAX_SEQUENCE_COUNT);
  }

  const importedCount = imported.cards.length + imported.sequences.length;
  const skippedCount = importedCount - cards.length - sequences.length;
  return { ok: true, value: { cards, sequences, skippedCount } };
}
