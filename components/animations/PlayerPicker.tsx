import { useState } from 'react';
import { findPlayer, formatPlayer, type AnimationSelection } from '../../lib/domain/animations';
import type { AnimationKind, Player, Side } from '../../lib/protocol/models';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { PlayerGrid } from './PlayerGrid';

const SLOTS = [
  { slot: 'player', title: 'Player out', tone: 'danger' },
  { slot: 'playerIn', title: 'Player in', tone: 'success' },
] as const;

interface PlayerPickerProps {
  kind: AnimationKind;
  side: Side;
  selection: AnimationSelection;
  onChange: (selection: AnimationSelection) => void;
}

/** A selected player who leaves the roster is shown, and treated, as not selected. */
export function PlayerPicker({ kind, side, selection, onChange }: PlayerPickerProps) {
  const roster = useStoreValue('scoreboard', ({ rosters }) => rosters?.[side]);
  const [reopenedSlot, setReopenedSlot] = useState<keyof AnimationSelection | null>(null);
  if (!roster) return <SectionErrorMessage section="rosters" />;
  if (roster.length === 0) {
    return (
      <EmptyMessage
        icon="people-outline"
        title="No players on this team in the desktop program."
        hint="Add the squad on the computer, and it appears here."
      />
    );
  }

  const isSubstitution = kind === 'substitution';
  const players = {
    player: findPlayer(roster, selection.player),
    playerIn: isSubstitution ? findPlayer(roster, selection.playerIn) : undefined,
  };
  const activeSlot = reopenedSlot ?? (isSubstitution && players.player ? 'playerIn' : 'player');

  function selectPlayer(player: Player) {
    setReopenedSlot(null);
    onChange({ ...selection, [activeSlot]: player });
  }

  const grid = (
    <PlayerGrid
      roster={roster}
      selectedPlayer={players[activeSlot]}
      disabledPlayer={players[activeSlot === 'player' ? 'playerIn' : 'player']}
      onSelect={selectPlayer}
    />
  );
  if (!isSubstitution)
    return <Section title={kind === 'goal' ? 'Scorer' : 'Player'}>{grid}</Section>;

  return (
    <Section title="Players">
      <Row role="radiogroup" aria-label="Player to choose">
        {SLOTS.map(({ slot, title, tone }) => {
          const player = players[slot];
          const playerText = player ? formatPlayer(player) : 'Choose';
          return (
            <Choice
              key={slot}
              label={`${title}, ${playerText}`}
              isSelected={slot === activeSlot}
              onPress={() => setReopenedSlot(slot)}
              style={layoutStyles.fill}
            >
              <AppText variant="smallLabel" tone={tone} hasLimitedScale>
                {title}
              </AppText>
              <AppText
                variant="label"
                tone={player ? 'text' : 'subdued'}
                numberOfLines={1}
                hasLimitedScale
              >
                {playerText}
              </AppText>
            </Choice>
          );
        })}
      </Row>
      {grid}
    </Section>
  );
}
