import { useState } from 'react';
import { ANIMATION_NAMES, type AnimationSelection } from '../../lib/domain/animations';
import { useStoreValue } from '../../lib/runtime/hooks';
import type { PlayerRequest } from '../../lib/stores/feedbackStore';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { AnimationIcon } from './AnimationIcon';
import { PlayerPicker } from './PlayerPicker';
import { useAnimationCommand } from './useAnimationCommand';

const SECONDARY_BUTTON_PROPS = {
  variant: 'outlined',
  isSmall: true,
  hasLimitedScale: true,
  style: layoutStyles.grow,
} as const;

interface PlayerPromptSheetProps {
  request: PlayerRequest;
  onAnswer: (answer: AnimationSelection | 'skip' | null) => void;
}

/** Asks for the players of a running card's animation step. */
export function PlayerPromptSheet({ request, onAnswer }: PlayerPromptSheetProps) {
  const { animationKind: kind, side } = request;
  const teamName = useStoreValue('scoreboard', ({ teams }) => teams?.[side].name);
  const [selection, setSelection] = useState(request.selection);
  const command = useAnimationCommand(kind, side, selection);

  return (
    <Sheet
      title={[ANIMATION_NAMES[kind], teamName].filter(Boolean).join(' · ')}
      titleIcon={<AnimationIcon kind={kind} size={22} />}
      layout="tall"
      onDismiss={() => onAnswer(null)}
      footer={
        <Button
          title="Trigger"
          disabled={!command}
          sendsCommand
          onPress={() => onAnswer(selection)}
        />
      }
      secondaryFooter={
        <Row>
          <Button
            title="Skip animation"
            onPress={() => onAnswer('skip')}
            {...SECONDARY_BUTTON_PROPS}
          />
          <Button title="Cancel" onPress={() => onAnswer(null)} {...SECONDARY_BUTTON_PROPS} />
        </Row>
      }
    >
      <PlayerPicker kind={kind} side={side} selection={selection} onChange={setSelection} />
    </Sheet>
  );
}
