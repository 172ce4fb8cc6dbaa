import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { FONT_FAMILIES } from '../../constants/typography';
import { usePalette } from './theme';

/** Barlow Condensed's digits sit this far below the centre of their line, in em. */
const BASELINE_OFFSET_EM = 0.05;

interface NumeralsProps extends TextProps {
  size: number;
  tone?: ColorRole;
}

/** Scoreboard digits. Their size comes from the layout, not from the system text size. */
export function Numerals({ size, tone = 'text', style, ...textProps }: NumeralsProps) {
  const sizeStyle = {
    fontSize: size,
    lineHeight: size,
    height: size,
    top: -size * BASELINE_OFFSET_EM,
  };
  const color = usePalette()[tone];
  return (
    <Text
      allowFontScaling={false}
      style={[styles.numerals, sizeStyle, { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numerals: {
    fontFamily: FONT_FAMILIES.numerals,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    flexShrink: 0,
  },
});
