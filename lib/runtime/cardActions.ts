import { randomUUID } from 'expo-crypto';
import { removeById, upsertById } from '../domain/lists';
import { MAX_CARD_COUNT, type CardContent, type ShortcutCard } from '../shortcuts/cards';
import { selectProfileId } from '../stores/sessionStore';
import type { CommandRunner } from './commandRunner';
import type { RuntimeCore } from './runtimeCore';

export const CARD_LIMIT_MESSAGE = `A scoreboard can have ${MAX_CARD_COUNT} shortcuts. Delete one first.`;

export type CardActions = ReturnType<typeof createCardActions>;

/** Edits the cards of the connected profile. */
export function createCardActions(core: RuntimeCore, runner: CommandRunner) {
  const { stores, notifier, prompts } = core;

  function getCards(): ShortcutCard[] {
    const profileId = selectProfileId(stores.session.getState());
    return (profileId && stores.shortcuts.getState().cardsByProfileId[profileId]) || [];
  }

  /** Returns false, and changes nothing, when `cards` is past the limit. */
  function setCards(cards: ShortcutCard[]): boolean {
    const profileId = selectProfileId(stores.session.getState());
    if (!profileId) return false;
    if (cards.length > MAX_CARD_COUNT) {
      notifier.showError(CARD_LIMIT_MESSAGE);
      return false;
    }
    stores.shortcuts.setState(({ cardsByProfileId }) => ({
      cardsByProfileId: { ...cardsByProfileId, [profileId]: cards },
    }));
    return true;
  }

  return {
    getCards,
    setCards,

    addCards: (contents: CardContent[]) =>
      setCards([...getCards(), ...contents.map((content) => ({ ...content, id: randomUUID() }))]),

    updateCard: (card: ShortcutCard) => setCards(upsertById(getCards(), card)),

    /** Asks first. Resolves to true when the card was deleted. */
    async deleteCard(card: ShortcutCard): Promise<boolean> {
      const isConfirmed = await prompts.confirmDeletion(
        card.title,
        'The shortcut is removed from this phone.',
      );
      if (!isConfirmed) return false;
      runner.cancelRun(card.id);
      return setCards(removeById(getCards(), card.id));
    },
  };
}
