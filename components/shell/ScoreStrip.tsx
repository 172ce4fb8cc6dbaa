import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/dimensions';
import { abbreviateTeamName } from '../../lib/domain/text';
import type { Side } from '../../lib/protocol/models';
import { useIsConnected, useShownScore, useStoreValue } from '../../lib/runtime/hooks';
import { ClockDigits } from '../game/ClockDigits';
import { AppText } from '../ui/AppText';
import { BoardPanel } from '../ui/BoardPanel';
import { KitDot } from '../ui/KitDot';
import { layoutStyles } from '../ui/layoutStyles';
import { Numerals } from '../ui/Numerals';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { useOpenTab } from './useOpenTab';

export const SCORE_STRIP_HEIGHT = MIN_TARGET_SIZE;
const FONT_SIZE = 26;

function StripScore({ side }: { side: Side }) {
  const score = useShownScore(side);
  return <Numerals size={FONT_SIZE}>{score ?? '?'}</Numerals>;
}

function StripTeam({ side }: { side: Side }) {
  const team = useStoreValue('scoreboard', ({ teams }) => teams?.[side]);
  if (!team) return null;
  return (
    <Row gap={6} style={[layoutStyles.shrink, side === 'away' && styles.mirrored]}>
      <KitDot color={team.colour} />
      <AppText variant="smallLabel" tone="subdued" numberOfLines={1} hasLimitedScale>
        {abbreviateTeamName(team.name)}
      </AppText>
    </Row>
  );
}

export function ScoreStrip() {
  const openTab = useOpenTab();
  const isConnected = useIsConnected();
  return (
    <Tappable label="Show score and clock" onPress={() => openTab('game')}>
      <BoardPanel style={styles.strip}>
        <Row gap={6} style={!isConnected && styles.stale}>
          <StripTeam side="home" />
          <StripScore side="home" />
          <Numerals size={FONT_SIZE}>–</Numerals>
          <StripScore side="away" />
          <StripTeam side="away" />
          <View style={layoutStyles.fill} />
          <ClockDigits size={FONT_SIZE} />
        </Row>
      </BoardPanel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: SCORE_STRIP_HEIGHT,
    justifyContent: 'center',
    paddingVertical: 0,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  mirrored: { flexDirection: 'row-reverse' },
  stale: { opacity: 0.8 },
});
