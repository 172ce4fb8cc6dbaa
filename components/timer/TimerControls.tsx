import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { useIsClockAtEnd } from '../game/useIsClockAtEnd';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

export function TimerControls({ stepIndex }: { stepIndex: number }) {
  const { clock, match, submitCommand } = useRuntime();
  const isRunning = useStoreValue('scoreboard', (scoreboard) => scoreboard.clock?.running);
  const isAtEnd = useIsClockAtEnd();
  const buttonProps = {
    isSmall: true,
    hasLimitedScale: true,
    sendsCommand: true,
    ignoresDoubleTap: true,
    style: styles.button,
  };
  return (
    <Row wraps>
      <Button
        title={isRunning ? 'Pause' : 'Resume'}
        label={isRunning ? 'Pause timer' : 'Resume timer'}
        icon={isRunning ? 'pause' : 'play'}
        variant="inverse"
        disabled={isAtEnd}
        onPress={isRunning ? clock.stopClock : clock.startClock}
        {...buttonProps}
      />
      <Button
        title="Skip"
        label="Skip step"
        icon="play-skip-forward"
        variant="outlined"
        disabled={isAtEnd}
        onPress={() => submitCommand({ type: 'timer.skip', params: { stepIndex } })}
        {...buttonProps}
      />
      <Button
        title="Stop"
        label="Stop timer"
        icon="stop"
        variant="outlined"
        onPress={match.stopTimer}
        {...buttonProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: SPACE.xs },
});
