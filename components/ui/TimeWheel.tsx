import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { MINUTES_RANGE, SECONDS_RANGE } from '../../lib/domain/time';
import { BoardPanel } from './BoardPanel';
import { Numerals } from './Numerals';
import { Wheel } from './Wheel';
import { WHEEL_ROW_HEIGHT } from './WheelRow';

interface TimeWheelProps {
  totalSeconds: number;
  onChange: (totalSeconds: number) => void;
}

export function TimeWheel({ totalSeconds, onChange }: TimeWheelProps) {
  // A wheel reports its row after its animation, when the other wheel may have changed since.
  const latestSeconds = useRef(totalSeconds);
  useEffect(() => {
    latestSeconds.current = totalSeconds;
  }, [totalSeconds]);

  const setMinutes = (minutes: number) => onChange(minutes * 60 + (latestSeconds.current % 60));
  const setSeconds = (seconds: number) =>
    onChange(Math.floor(latestSeconds.current / 60) * 60 + seconds);

  return (
    <BoardPanel style={styles.panel}>
      <View style={styles.selection} />
      <Wheel
        label="Minutes"
        value={Math.floor(totalSeconds / 60)}
        range={MINUTES_RANGE}
        onChange={setMinutes}
      />
      <Numerals size={46} tone="clockDigits" aria-hidden>
        :
      </Numerals>
      <Wheel
        label="Seconds"
        value={totalSeconds % 60}
        range={SECONDS_RANGE}
        onChange={setSeconds}
      />
    </BoardPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
  },
  selection: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADIUS.md,
    backgroundColor: PALETTES.board.surface,
  },
});
