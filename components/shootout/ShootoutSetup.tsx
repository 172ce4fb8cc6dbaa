import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { DEFAULT_ROUND_COUNT, ROUND_COUNT_RANGE } from '../../lib/protocol/limits';
import type { BySide, Side, Team } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { TeamPicker } from '../animations/TeamPicker';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Stepper } from '../ui/Stepper';
import { Surface } from '../ui/Surface';
import { useWindowLayout } from '../ui/useWindowLayout';

export function ShootoutSetup({ teams }: { teams: BySide<Team> }) {
  const { submitCommand } = useRuntime();
  const { isCompact } = useWindowLayout();
  const [firstSide, setFirstSide] = useState<Side>('home');
  const [regularRounds, setRegularRounds] = useState(DEFAULT_ROUND_COUNT);
  const params = { firstTeamId: teams[firstSide].id, regularRounds };

  return (
    <ScrollBody contentStyle={layoutStyles.readableColumn}>
      {!isCompact && (
        <EmptyMessage
          icon="disc"
          title="Ready for penalties"
          hint="Shootout goals are kept apart from the match score."
        />
      )}
      <Section title="First to kick">
        <TeamPicker teams={teams} selectedSide={firstSide} onChange={setFirstSide} />
      </Section>
      <Surface style={styles.rounds}>
        <Stepper
          label="Rounds"
          value={regularRounds}
          range={ROUND_COUNT_RANGE}
          onChange={setRegularRounds}
        />
      </Surface>
      <Button
        title="Start shootout"
        sendsCommand
        ignoresDoubleTap
        onPress={() => submitCommand({ type: 'shootout.start', params })}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ rounds: { paddingVertical: SPACE.xs } });
