import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { clampToRange } from '../../lib/domain/numbers';

/** Decorative: the value is always given as text beside it. */
export function Meter({ percent, color }: { percent: number; color: string }) {
  const width = `${clampToRange(percent, { min: 0, max: 100 })}%` as const;
  return (
    <View aria-hidden style={styles.meter}>
      <View style={[styles.track, { backgroundColor: color }]} />
      <View style={[styles.fill, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: 6, borderRadius: RADIUS.full, overflow: 'hidden' },
  track: { ...StyleSheet.absoluteFill, opacity: 0.22 },
  fill: { height: '100%', borderRadius: RADIUS.full },
});
