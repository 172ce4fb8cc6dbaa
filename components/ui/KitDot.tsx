import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { getOutlineColor } from './colorContrast';
import { usePalette } from './theme';

/** A team's colour, outlined when it would blend into the background. */
export function KitDot({ color }: { color: string }) {
  const borderColor = getOutlineColor(color, usePalette());
  return <View style={[styles.dot, { borderColor, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: RADIUS.full, borderWidth: 1 },
});
