import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { useWindowLayout } from '../ui/useWindowLayout';
import { useHeaderButtonStyles } from './headerButtonStyles';

function getBlackoutText(blackout: boolean | undefined): string {
  if (blackout === undefined) return 'Blackout unknown';
  return blackout ? 'Blackout on' : 'Blackout';
}

export function BlackoutButton() {
  const styles = useHeaderButtonStyles();
  const { submitCommand } = useRuntime();
  const { isNarrow } = useWindowLayout();
  const blackout = useStoreValue('scoreboard', (scoreboard) => scoreboard.blackout);
  const isOn = blackout === true;
  // While the state is unreadable it is neither on nor off, and a tap restores the picture.
  const isOff = blackout === false;
  const tone = isOn ? 'onFill' : 'text';

  return (
    <Tappable
      role="switch"
      label="Blackout"
      aria-checked={isOn}
      onPress={() => submitCommand({ type: 'blackout.set', params: { enabled: isOff } })}
      sendsCommand
      ignoresDoubleTap
      staysOpaque={isOn}
      style={[styles.button, isOn && styles.blackedOut]}
    >
      <Icon name={isOn ? 'eye-off' : 'eye-off-outline'} size={18} tone={tone} />
      {!(isNarrow && isOff) && (
        <AppText variant="smallLabel" tone={tone} hasLimitedScale>
          {getBlackoutText(blackout)}
        </AppText>
      )}
    </Tappable>
  );
}
