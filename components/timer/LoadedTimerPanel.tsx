import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { formatTime } from '../../lib/domain/time';
import { useStoreValue } from '../../lib/runtime/hooks';
import { ClockBadge } from '../game/ClockBadge';
import { ClockDigits } from '../game/ClockDigits';
import { AppText } from '../ui/AppText';
import { BoardPanel } from '../ui/BoardPanel';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { TimerControls } from './TimerControls';

/** The sequence on the board, rendered from the server's state so that every phone shows it. */
export function LoadedTimerPanel({ showsSteps }: { showsSteps: boolean }) {
  const timer = useStoreValue('scoreboard', (scoreboard) => scoreboard.timer);
  if (timer === undefined) return <SectionErrorMessage section="timer" />;
  if (timer === null) return null;

  return (
    <BoardPanel style={styles.panel}>
      <Row>
        <AppText variant="overline" tone="subdued" numberOfLines={1} style={layoutStyles.fill}>
          {timer.sequence.name}
        </AppText>
        <ClockBadge />
      </Row>
      <View style={styles.digits}>
        <ClockDigits size={80} />
      </View>
      <TimerControls stepIndex={timer.stepIndex} />
      {showsSteps &&
        timer.sequence.steps.map(({ label, durationSec }, index) => {
          const isCurrent = index === timer.stepIndex;
          const tone = isCurrent ? 'clockDigits' : 'subdued';
          const inactiveIcon = index < timer.stepIndex ? 'checkmark' : 'ellipse-outline';
          return (
            <Row
              key={index}
              accessible
              aria-label={`${label}, ${formatTime(durationSec)}${isCurrent ? ', current step' : ''}`}
            >
              <Icon name={isCurrent ? 'caret-forward' : inactiveIcon} size={16} tone={tone} />
              <AppText
                variant={isCurrent ? 'label' : 'body'}
                tone={tone}
                numberOfLines={2}
                style={layoutStyles.fill}
              >
                {label}
              </AppText>
              <AppText tone={tone}>{formatTime(durationSec)}</AppText>
            </Row>
          );
        })}
    </BoardPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACE.md }, digits: { alignItems: 'center' } });
