import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { Tappable } from './Tappable';
import { createStyleHook, selectStyles } from './theme';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  sendsCommand?: boolean;
}

/** Replaces the native switch, which on iOS vibrates even with haptics set to off. */
export function Switch({ label, isOn, onChange, sendsCommand }: SwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      sendsCommand={sendsCommand}
      ignoresDoubleTap
      style={styles.target}
    >
      <View style={selectStyles(styles, 'track', { isOn })}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Tappable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
  track: { width: 50, padding: 3, borderRadius: RADIUS.full, backgroundColor: palette.switchTrack },
  isOn: { backgroundColor: palette.success },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: '#FFFFFF' },
}));
