import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { RADIUS } from '../../constants/dimensions';
import { usePalette } from './theme';

interface TintedCircleProps {
  tone: ColorRole;
  size: number;
  children: ReactNode;
}

/** The translucent disc behind a large icon. */
export function TintedCircle({ tone, size, children }: TintedCircleProps) {
  const backgroundColor = usePalette()[tone];
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <View style={[styles.tint, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  tint: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.full, opacity: 0.14 },
});
