import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = { numerals: 'BarlowCondensed-Bold', wordmark: 'Doto-Black' } as const;

export const MAX_FONT_SCALE = 2;
/** For labels in a row of fixed height or equal columns, such as the tab bar. */
export const COMPACT_FONT_SCALE = 1.2;

export const TEXT_STYLES = {
  largeTitle: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 15 },
  label: { fontSize: 15, fontWeight: '600' },
  footnote: { fontSize: 13 },
  smallLabel: { fontSize: 13, fontWeight: '600' },
  overline: { fontSize: 13, fontWeight: '600', textTransform: 'uppercase', letterSpacing: 0.4 },
  caption: { fontSize: 11, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
