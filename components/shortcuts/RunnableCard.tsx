import { useRuntime } from '../../lib/runtime/AppProvider';
import { useActionContextValue, useStoreValue } from '../../lib/runtime/hooks';
import type { ActionContext } from '../../lib/shortcuts/actionDefinition';
import { getActionSummary } from '../../lib/shortcuts/actions';
import { getCardLiveState, hasMissingTarget, type ShortcutCard } from '../../lib/shortcuts/cards';
import { Tappable } from '../ui/Tappable';
import { CardFace, type CardMark } from './CardFace';

const MARKS = {
  missing: { text: 'Missing', icon: 'warning' },
  on: { text: 'On', icon: 'ellipse' },
  off: { text: 'Off', icon: 'ellipse-outline' },
} satisfies Record<string, CardMark>;

function getCardMark(card: ShortcutCard, context: ActionContext): CardMark | undefined {
  if (hasMissingTarget(card, context)) return MARKS.missing;
  const isOn = getCardLiveState(card, context);
  if (isOn === undefined) return undefined;
  return isOn ? MARKS.on : MARKS.off;
}

export function RunnableCard({ card }: { card: ShortcutCard }) {
  const { runCard } = useRuntime();
  const progress = useStoreValue('runs', ({ runs }) => runs.find(({ id }) => id === card.id));
  const mark = useActionContextValue((context) => getCardMark(card, context));
  return (
    <Tappable
      label={card.title}
      accessibilityHint={card.actions.map(getActionSummary).join(', ')}
      aria-valuetext={mark?.text}
      aria-busy={!!progress}
      sendsCommand
      ignoresDoubleTap
      onPress={() => runCard(card)}
    >
      <CardFace card={card} mark={mark} progress={progress} />
    </Tappable>
  );
}
