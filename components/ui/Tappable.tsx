import { createContext, use, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { selectCanSend } from '../../lib/stores/sessionStore';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/** True inside a row that is being swiped, where lifting the finger is not a tap. */
export const IsSwipingContext = createContext(false);

/** The behaviour that every control shares. */
export interface ControlProps {
  onPress: () => void;
  disabled?: boolean;
  /** Disables the control while the app is reconnecting or locked. */
  sendsCommand?: boolean;
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface TappableProps extends ControlProps, Omit<PressableProps, keyof ControlProps> {
  label: string;
  /** Keeps full opacity while disabled, for a control that also shows a value. */
  staysOpaque?: boolean;
  children?: ReactNode;
}

/** The base of every control: name, role, minimum size, pressed state and haptics. */
export function Tappable({
  label,
  onPress,
  disabled,
  sendsCommand,
  ignoresDoubleTap,
  staysOpaque,
  style,
  ...pressableProps
}: TappableProps) {
  const { haptics } = useRuntime();
  const isSwiping = use(IsSwipingContext);
  const guardDoubleTap = useDoubleTapGuard();
  const isBlocked = useStoreValue(
    'session',
    (session) => !!sendsCommand && !selectCanSend(session),
  );
  const isDisabled = disabled || isBlocked;

  function handlePress() {
    if (isSwiping) return;
    onPress();
    // Last, so that choosing a haptic strength plays the new one.
    haptics.playPulse();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => (ignoresDoubleTap ? guardDoubleTap(handlePress) : handlePress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && !staysOpaque && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
