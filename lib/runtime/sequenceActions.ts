import { randomUUID } from 'expo-crypto';
import { removeById, upsertById } from '../domain/lists';
import type { TimerSequence } from '../protocol/models';
import type { ShortcutCard } from '../shortcuts/cards';
import type { RuntimeCore } from './runtimeCore';

function renameSequenceInCard(card: ShortcutCard, { id, name }: TimerSequence): ShortcutCard {
  const actions = card.actions.map((action) =>
    action.type === 'timer.run' && action.params.sequence.id === id
      ? { ...action, params: { sequence: { id, name } } }
      : action,
  );
  return { ...card, actions };
}

export function createSequenceActions({ stores, prompts }: RuntimeCore) {
  function saveSequence(sequence: TimerSequence) {
    stores.sequences.setState(({ sequences }) => ({ sequences: upsertById(sequences, sequence) }));
  }

  return {
    saveSequence,

    /** Returns the new sequence's id. */
    addSequence(content: Omit<TimerSequence, 'id'>): string {
      const id = randomUUID();
      saveSequence({ ...content, id });
      return id;
    },

    /** Also updates the name that cards show for the sequence. */
    renameSequence(sequence: TimerSequence, name: string) {
      const renamed = { ...sequence, name };
      saveSequence(renamed);
      stores.shortcuts.setState(({ cardsByProfileId }) => ({
        cardsByProfileId: Object.fromEntries(
          Object.entries(cardsByProfileId).map(([profileId, cards]) => [
            profileId,
            cards.map((card) => renameSequenceInCard(card, renamed)),
          ]),
        ),
      }));
    },

    /** Asks first. */
    async deleteSequence({ id, name }: TimerSequence) {
      const isConfirmed = await prompts.confirmDeletion(
        name,
        'The timer is removed from this phone, and shortcuts can no longer run it.',
      );
      if (!isConfirmed) return;
      stores.sequences.setState(({ sequences }) => ({ sequences: removeById(sequences, id) }));
    },
  };
}
