import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/dimensions';
import type { KickResult } from '../../lib/protocol/models';
import { Icon } from '../ui/Icon';
import { createStyleHook, selectStyles } from '../ui/theme';

interface KickMarkProps {
  label: string;
  result: KickResult | undefined;
  isNext: boolean;
  size: number;
}

export function KickMark({ label, result, isNext, size }: KickMarkProps) {
  const styles = useStyles();
  const isTaken = result !== undefined;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isTaken ? 1 : 0.4, { duration: 160 }) }],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${result ?? 'pending'}`}
      style={[
        selectStyles(styles, 'mark', result ?? 'pending', { isNext }),
        { width: size, height: size },
      ]}
    >
      <Animated.View style={scaleStyle}>
        {isTaken && (
          <Icon
            name={result === 'scored' ? 'checkmark' : 'close'}
            size={size * 0.62}
            tone="onFill"
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  scored: { backgroundColor: palette.success },
  missed: { backgroundColor: palette.danger },
  pending: { borderWidth: 1, borderColor: palette.switchTrack },
  isNext: { borderWidth: 3, borderColor: palette.clockDigits },
}));
