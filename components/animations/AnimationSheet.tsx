import { useState } from 'react';
import { ANIMATION_NAMES, type AnimationSelection } from '../../lib/domain/animations';
import type { AnimationKind, Side } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Section } from '../ui/Section';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { Sheet } from '../ui/Sheet';
import { useDoubleTapGuard } from '../ui/useDoubleTapGuard';
import { useSheetSubmit } from '../ui/useSheetSubmit';
import { AnimationIcon } from './AnimationIcon';
import { PlayerPicker } from './PlayerPicker';
import { TeamPicker } from './TeamPicker';
import { useAnimationCommand } from './useAnimationCommand';

const NO_SELECTION: AnimationSelection = { player: null, playerIn: null };

export function AnimationSheet({ kind, initialSide }: { kind: AnimationKind; initialSide?: Side }) {
  const { submitCommand } = useRuntime();
  const { submitSheet, isSubmitting } = useSheetSubmit();
  const guardDoubleTap = useDoubleTapGuard();
  const teams = useStoreValue('scoreboard', (scoreboard) => scoreboard.teams);
  const [side, setSide] = useState(initialSide ?? null);
  const [selection, setSelection] = useState(NO_SELECTION);
  const command = useAnimationCommand(kind, side, selection);
  const needsPlayer = kind !== 'offside';

  function selectSide(nextSide: Side) {
    if (nextSide !== side) setSelection(NO_SELECTION);
    setSide(nextSide);
  }

  /** Without `onSuccess` the sheet closes. */
  function triggerAnimation(onSuccess?: () => void) {
    if (command) guardDoubleTap(() => submitSheet(() => submitCommand(command), onSuccess));
  }

  const buttonProps = { disabled: !command || isSubmitting, sendsCommand: true };
  return (
    <Sheet
      title={ANIMATION_NAMES[kind]}
      titleIcon={<AnimationIcon kind={kind} size={22} />}
      layout={needsPlayer ? 'tall' : 'fit'}
      footer={<Button title="Trigger" onPress={() => triggerAnimation()} {...buttonProps} />}
      secondaryFooter={
        kind === 'substitution' && (
          <Button
            title="Trigger and add another"
            variant="outlined"
            isSmall
            hasLimitedScale
            onPress={() => triggerAnimation(() => setSelection(NO_SELECTION))}
            {...buttonProps}
          />
        )
      }
    >
      {teams ? (
        <Section title="Team">
          <TeamPicker teams={teams} selectedSide={side} onChange={selectSide} />
        </Section>
      ) : (
        <SectionErrorMessage section="teams" />
      )}
      {needsPlayer && side && (
        <PlayerPicker
          key={side}
          kind={kind}
          side={side}
          selection={selection}
          onChange={setSelection}
        />
      )}
      {needsPlayer && !side && (
        <EmptyMessage icon="shirt-outline" title="Choose a team" hint="Its players appear here." />
      )}
    </Sheet>
  );
}
