import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AnimationButtons } from '../animations/AnimationButtons';
import { HEADER_HEIGHT } from '../shell/RemoteHeader';
import { useTabBarHeight } from '../shell/TabBar';
import { layoutStyles } from '../ui/layoutStyles';
import { ScrollBody } from '../ui/ScrollBody';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { useWindowLayout } from '../ui/useWindowLayout';
import { ClockPanel } from './ClockPanel';
import { GameModeButtons } from './GameModeButtons';
import { GameSidebar } from './GameSidebar';
import { StoppageRow } from './StoppageRow';
import { TeamPanel } from './TeamPanel';

const GAP = 10;
/** In landscape this much of the next row stays visible, to show that the screen scrolls. */
const NEXT_ROW_PREVIEW_HEIGHT = 44;

function ScoreAndClock() {
  const { isShort, height } = useWindowLayout();
  const tabBarHeight = useTabBarHeight();
  const unusableSection = useStoreValue('scoreboard', ({ teams, scores }) => {
    if (!teams) return 'teams';
    return scores ? null : 'scores';
  });

  if (isShort && !unusableSection) {
    const minHeight = height - HEADER_HEIGHT - tabBarHeight - NEXT_ROW_PREVIEW_HEIGHT;
    return (
      <View style={[styles.row, { minHeight }]}>
        <TeamPanel side="home" />
        <View style={styles.centerClock}>
          <ClockPanel />
        </View>
        <TeamPanel side="away" />
      </View>
    );
  }
  return (
    <>
      <ClockPanel />
      {unusableSection ? (
        <SectionErrorMessage section={unusableSection} />
      ) : (
        <View style={[styles.row, layoutStyles.grow]}>
          <TeamPanel side="home" />
          <TeamPanel side="away" />
        </View>
      )}
    </>
  );
}

export function GameScreen() {
  const { isTablet } = useWindowLayout();
  return (
    <View style={styles.columns}>
      <ScrollBody bottomPadding={SPACE.md} contentStyle={styles.content}>
        <ScoreAndClock />
        {!isTablet && <AnimationButtons />}
        <View style={styles.secondaryControls}>
          <StoppageRow style={styles.secondaryControl} />
          <GameModeButtons style={styles.secondaryControl} />
        </View>
      </ScrollBody>
      {isTablet && <GameSidebar />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { gap: GAP, paddingTop: 0 },
  row: { flexDirection: 'row', gap: GAP },
  centerClock: { flex: 1.8 },
  secondaryControls: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  secondaryControl: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
});
