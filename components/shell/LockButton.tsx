import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { useHeaderButtonStyles } from './headerButtonStyles';

const UNLOCK_PRESS_MS = 800;

export function LockButton() {
  const styles = useHeaderButtonStyles();
  const { session, haptics } = useRuntime();
  const isLocked = useStoreValue('session', (state) => state.isLocked);

  function toggleLock() {
    haptics.playPulse();
    session.setLocked(!isLocked);
  }

  return (
    <Tappable
      label={isLocked ? 'Unlock controls' : 'Lock controls'}
      accessibilityHint={isLocked ? 'Press and hold to unlock' : undefined}
      accessibilityActions={isLocked ? [{ name: 'longpress', label: 'Unlock' }] : []}
      onAccessibilityAction={toggleLock}
      onPress={() => session.setLocked(true)}
      onLongPress={toggleLock}
      delayLongPress={UNLOCK_PRESS_MS}
      style={[styles.button, isLocked && styles.locked]}
    >
      <Icon
        name={isLocked ? 'lock-closed' : 'lock-open-outline'}
        size={18}
        tone={isLocked ? 'onFill' : 'text'}
      />
    </Tappable>
  );
}
