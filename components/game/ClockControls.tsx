import { StyleSheet } from 'react-native';
import { LARGE_TARGET_SIZE, RADIUS, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { useOpenSheet } from '../ui/SheetStack';
import { useDoubleTapGuard } from '../ui/useDoubleTapGuard';
import { ClockSheet } from './ClockSheet';
import { useIsClockAtEnd } from './useIsClockAtEnd';

export function ClockControls() {
  const { clock, match } = useRuntime();
  const openSheet = useOpenSheet();
  // One guard for the row, because a tap can change which button is under the finger.
  const guardDoubleTap = useDoubleTapGuard();
  const isRunning = useStoreValue('scoreboard', (scoreboard) => !!scoreboard.clock?.running);
  const hasTimer = useStoreValue('scoreboard', ({ timer }) => timer !== null);
  const isAtEnd = useIsClockAtEnd();
  const toggleClock = () => guardDoubleTap(isRunning ? clock.stopClock : clock.startClock);

  if (hasTimer) {
    return (
      <Row style={styles.row}>
        <Button
          title="Start match clock"
          variant="inverse"
          hasLimitedScale
          sendsCommand
          onPress={() => guardDoubleTap(match.startMatchClock)}
          style={styles.mainButton}
        />
        <IconButton
          icon={isRunning ? 'pause' : 'play'}
          label={isRunning ? 'Pause timer' : 'Resume timer'}
          variant="outlined"
          disabled={isAtEnd}
          sendsCommand
          onPress={toggleClock}
          style={styles.timerButton}
        />
        <IconButton
          icon="stop"
          label="Stop timer"
          variant="outlined"
          sendsCommand
          onPress={() => guardDoubleTap(match.stopTimer)}
          style={styles.timerButton}
        />
      </Row>
    );
  }

  return (
    <Row style={styles.row}>
      <Button
        title={isRunning ? 'Stop' : 'Start'}
        label={isRunning ? 'Stop clock' : 'Start clock'}
        icon={isRunning ? 'pause' : 'play'}
        variant="inverse"
        hasLimitedScale
        disabled={isAtEnd}
        sendsCommand
        onPress={toggleClock}
        style={styles.mainButton}
      />
      <Button
        title="Edit"
        label="Edit clock"
        icon="create-outline"
        variant="outlined"
        isSmall
        hasLimitedScale
        sendsCommand
        onPress={() => openSheet(<ClockSheet />)}
        style={styles.editButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACE.sm },
  mainButton: { flex: 1, minHeight: LARGE_TARGET_SIZE, paddingHorizontal: SPACE.sm },
  editButton: { minHeight: LARGE_TARGET_SIZE, paddingHorizontal: SPACE.lg },
  timerButton: { height: LARGE_TARGET_SIZE, borderRadius: RADIUS.md },
});
