import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isInRange } from '../../lib/domain/numbers';
import type { Range } from '../../lib/protocol/limits';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { WHEEL_ROW_HEIGHT, WheelRow } from './WheelRow';

const VISIBLE_ROW_COUNT = 3;
const RENDERED_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
/** A fling continues for the distance that its release speed covers in this time. */
const FLING_SECONDS = 0.2;
const MIN_FLING_SPEED = 400;
const SETTLE_ANIMATION = { duration: 320, easing: Easing.out(Easing.cubic) };

interface WheelProps {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
}

/** A number wheel that renders only the rows around `value`. A tap above or below steps by one. */
export function Wheel({ label, value, range, onChange }: WheelProps) {
  const { haptics } = useRuntime();
  const { min, max } = range;
  const position = useSharedValue(value);
  const isMoving = useSharedValue(false);

  function selectValue(nextValue: number) {
    if (!isInRange(nextValue, range)) return;
    haptics.playPulse();
    onChange(nextValue);
  }

  useEffect(() => {
    if (!isMoving.get()) position.set(value);
  }, [value, position, isMoving]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (row, previousRow) => {
      if (isMoving.get() && previousRow !== null && row !== previousRow)
        scheduleOnRN(selectValue, row);
    },
  );

  const pan = Gesture.Pan()
    .minDistance(4)
    .onStart(() => {
      'worklet';
      isMoving.set(true);
    })
    .onChange(({ changeY }) => {
      'worklet';
      position.set(clamp(position.get() - changeY / WHEEL_ROW_HEIGHT, min, max));
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      const flingDistance = Math.abs(velocityY) > MIN_FLING_SPEED ? velocityY * FLING_SECONDS : 0;
      const row = clamp(Math.round(position.get() - flingDistance / WHEEL_ROW_HEIGHT), min, max);
      position.set(
        withTiming(row, SETTLE_ANIMATION, (isFinished) => {
          'worklet';
          if (!isFinished) return;
          isMoving.set(false);
          // With Reduce Motion the wheel jumps to `row`, and the reaction does not see it move.
          scheduleOnRN(onChange, row);
        }),
      );
    });

  const tap = Gesture.Tap().onEnd(({ y }) => {
    'worklet';
    const rowOffset = Math.floor(y / WHEEL_ROW_HEIGHT) - (VISIBLE_ROW_COUNT - 1) / 2;
    if (rowOffset !== 0 && !isMoving.get()) scheduleOnRN(selectValue, value + rowOffset);
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectValue(nativeEvent.actionName === 'increment' ? value + 1 : value - 1)
        }
        style={styles.wheel}
      >
        {RENDERED_OFFSETS.map((offset) => value + offset)
          .filter((rowValue) => isInRange(rowValue, range))
          .map((rowValue) => (
            <WheelRow key={rowValue} value={rowValue} position={position} />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: 104,
    height: VISIBLE_ROW_COUNT * WHEEL_ROW_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
