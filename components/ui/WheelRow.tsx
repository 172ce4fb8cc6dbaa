import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { padTwoDigits } from '../../lib/domain/time';
import { Numerals } from './Numerals';

export const WHEEL_ROW_HEIGHT = 48;

interface WheelRowProps {
  value: number;
  /** The value at the wheel's centre, fractional while it moves. */
  position: SharedValue<number>;
}

export function WheelRow({ value, position }: WheelRowProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = value - position.get();
    const distance = Math.abs(offset);
    return {
      opacity: interpolate(distance, [0, 1, 2], [1, 0.5, 0], 'clamp'),
      transform: [
        { translateY: offset * WHEEL_ROW_HEIGHT },
        { scale: interpolate(distance, [0, 1], [1, 0.7], 'clamp') },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.row, animatedStyle]}>
      <Numerals size={46} tone="clockDigits" selectable={false}>
        {padTwoDigits(value)}
      </Numerals>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    width: '100%',
    height: WHEEL_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
