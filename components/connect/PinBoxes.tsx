import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/dimensions';
import type { ConnectionFailure } from '../../lib/connection/results';
import { PIN_LENGTH } from '../../lib/protocol/events';
import { Numerals } from '../ui/Numerals';
import { createStyleHook, selectStyles } from '../ui/theme';

const SHAKE_OFFSETS = [-8, 8, -6, 6, 0];

interface PinBoxesProps {
  digits: string;
  /** Each new failure shakes the boxes. */
  failure: ConnectionFailure | null;
}

export function PinBoxes({ digits, failure }: PinBoxesProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!failure || failure.reason === 'unauthorized') return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 55 }))));
  }, [failure, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`PIN, ${digits.length} of ${PIN_LENGTH} digits entered`}
      style={[styles.boxes, shakeStyle]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={selectStyles(styles, 'box', { isNext: index === digits.length })}>
          <Numerals size={36}>{digits[index]}</Numerals>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  boxes: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.md,
    paddingHorizontal: SPACE.sm,
  },
  box: {
    flex: 1,
    maxWidth: 52,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  isNext: { borderWidth: 2, borderColor: palette.accent },
}));
