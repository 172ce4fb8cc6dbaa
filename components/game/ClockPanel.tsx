import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACE } from '../../constants/dimensions';
import { useIsConnected, useStoreValue } from '../../lib/runtime/hooks';
import { PlayingMediaButton } from '../media/PlayingMediaButton';
import { AppText } from '../ui/AppText';
import { BoardPanel } from '../ui/BoardPanel';
import { layoutStyles } from '../ui/layoutStyles';
import { Numerals } from '../ui/Numerals';
import { NumeralsBox } from '../ui/NumeralsBox';
import { Row } from '../ui/Row';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { useWindowLayout } from '../ui/useWindowLayout';
import { ClockBadge } from './ClockBadge';
import { ClockControls } from './ClockControls';
import { ClockDigits } from './ClockDigits';

const STOPPAGE_SIZE_RATIO = 0.38;
/** The widths of "199:59" and of "+30" at the stoppage size, in full-size digits. */
const CLOCK_DIGIT_COUNT = 5.5;
const STOPPAGE_DIGIT_COUNT = 1.2;

export function ClockPanel() {
  const { isCompact } = useWindowLayout();
  const clock = useStoreValue('scoreboard', (scoreboard) => scoreboard.clock);
  const timer = useStoreValue('scoreboard', (scoreboard) => scoreboard.timer);
  const isConnected = useIsConnected();
  const playingName = useStoreValue(
    'scoreboard',
    ({ mediaPlaylists }) => mediaPlaylists?.find(({ playing }) => playing)?.name,
  );
  if (!clock) return <SectionErrorMessage section="clock" />;

  const stepLabel = timer?.sequence.steps[timer.stepIndex]?.label ?? 'unknown step';
  const showsStoppage = clock.stoppageEnabled && timer === null;

  return (
    <BoardPanel style={styles.panel}>
      <Row style={styles.statusRow}>
        <AppText variant="overline" tone="subdued" numberOfLines={1} hasLimitedScale>
          {timer === null ? `Period ${clock.period}` : `Timer · ${stepLabel}`}
        </AppText>
        {playingName === undefined ? <ClockBadge /> : <PlayingMediaButton name={playingName} />}
      </Row>
      <View style={[layoutStyles.grow, !isConnected && styles.stale]}>
        <NumeralsBox
          digitCount={CLOCK_DIGIT_COUNT + (showsStoppage ? STOPPAGE_DIGIT_COUNT : 0)}
          minHeight={isCompact ? 60 : 76}
        >
          {(fontSize) => (
            <>
              <ClockDigits size={fontSize} />
              {showsStoppage && (
                <Numerals size={fontSize * STOPPAGE_SIZE_RATIO} style={styles.stoppage}>
                  +{clock.stoppageMin}
                </Numerals>
              )}
            </>
          )}
        </NumeralsBox>
      </View>
      <ClockControls />
    </BoardPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingTop: 2, paddingBottom: SPACE.md, paddingHorizontal: SPACE.md },
  statusRow: { height: MIN_TARGET_SIZE, justifyContent: 'space-between', paddingLeft: SPACE.xs },
  stoppage: { marginLeft: SPACE.sm },
  stale: { opacity: 0.65 },
});
