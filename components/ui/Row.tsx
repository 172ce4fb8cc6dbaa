import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/dimensions';

interface RowProps extends ViewProps {
  gap?: number;
  wraps?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ gap, wraps, style, ...viewProps }: RowProps) {
  return (
    <View
      style={[styles.row, wraps && styles.wraps, { gap: gap ?? SPACE.sm }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});
