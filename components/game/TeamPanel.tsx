import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import type { Side } from '../../lib/protocol/models';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { KitDot } from '../ui/KitDot';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ScoreButtons } from './ScoreButtons';
import { ScoreDisplay } from './ScoreDisplay';

export function TeamPanel({ side }: { side: Side }) {
  const team = useStoreValue('scoreboard', ({ teams }) => teams?.[side]);
  if (!team) return null;
  return (
    <Surface style={styles.panel}>
      <Row gap={6} style={styles.name}>
        <KitDot color={team.colour} />
        <AppText variant="label" numberOfLines={1} hasLimitedScale>
          {team.name}
        </AppText>
      </Row>
      <ScoreDisplay side={side} team={team} />
      <ScoreButtons side={side} team={team} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACE.xs, padding: 10 },
  name: { minHeight: 24, paddingHorizontal: 2 },
});
