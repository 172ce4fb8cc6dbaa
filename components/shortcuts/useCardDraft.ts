import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { omitKey } from '../../lib/domain/lists';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { BLANK_CARD, type CardContent, type ShortcutCard } from '../../lib/shortcuts/cards';
import { selectProfileId } from '../../lib/stores/sessionStore';

/**
 * The editor's unsaved content. It is mirrored in the view store, so that the editor reopens with
 * it after a disconnect or a revoked token has closed the Remote.
 */
export function useCardDraft(savedCard: ShortcutCard | undefined) {
  const { view } = useRuntime().stores;
  const profileId = useStoreValue('session', selectProfileId);
  const [key] = useState(`${profileId}/${savedCard?.id ?? 'new'}`);
  const [original] = useState<CardContent>(savedCard ?? BLANK_CARD);
  const [draft, setDraft] = useState(view.getState().cardDrafts[key] ?? original);

  return {
    draft,
    isEdited: !isEqual(draft, original),
    updateDraft(changes: Partial<CardContent>) {
      const { cardDrafts } = view.getState();
      const nextDraft = { ...(cardDrafts[key] ?? original), ...changes };
      view.setState({ cardDrafts: { ...cardDrafts, [key]: nextDraft } });
      setDraft(nextDraft);
    },
    discardDraft: () =>
      view.setState(({ cardDrafts }) => ({ cardDrafts: omitKey(cardDrafts, key) })),
  };
}
