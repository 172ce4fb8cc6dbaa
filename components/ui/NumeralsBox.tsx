import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DIGIT_WIDTH_EM = 0.52;
/** Digits are 0.7 em tall, so a font this much larger than the box still leaves a margin. */
const FONT_SIZE_PER_HEIGHT = 1.15;
const MAX_FONT_SIZE = 240;

interface NumeralsBoxProps {
  /** The width that the content needs, in digits. */
  digitCount: number;
  minHeight: number;
  children: (fontSize: number) => ReactNode;
}

/** Fills the available space, and gives `children` the largest font size that fits it. */
export function NumeralsBox({ digitCount, minHeight, children }: NumeralsBoxProps) {
  const [size, setSize] = useState({ width: Infinity, height: minHeight });
  const fontSize = Math.min(
    size.height * FONT_SIZE_PER_HEIGHT,
    size.width / (digitCount * DIGIT_WIDTH_EM),
    MAX_FONT_SIZE,
  );
  return (
    <View
      style={[styles.box, { minHeight }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another measures 0.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={styles.content}>{children(Math.floor(fontSize))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1 },
  content: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
