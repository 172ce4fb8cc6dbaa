import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../constants/typography';
import { usePalette } from './theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorRole;
  isCentered?: boolean;
  /** Limits the system text size, for a label whose container cannot grow. */
  hasLimitedScale?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered,
  hasLimitedScale,
  style,
  ...textProps
}: AppTextProps) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={hasLimitedScale ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color, textAlign: isCentered ? 'center' : 'left', flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
