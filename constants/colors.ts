const lightPalette = {
  page: '#F4EEE6',
  surface: '#FFFFFF',
  tabBar: '#FCF9F4',
  border: '#E4DBD0',
  switchTrack: '#968C81',
  text: '#1C1A18',
  subdued: '#655C53',
  accent: '#AD4B26',
  /** Text on an accent, success, warning or danger fill. */
  onFill: '#FFFFFF',
  success: '#1F7540',
  warning: '#865C00',
  /** For a warning shape. `warning` is darker in the light theme, to be readable as text. */
  amber: '#D98E04',
  danger: '#BE1E2A',
  board: '#1C1A18',
  clockDigits: '#FFB648',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

const darkPalette: Palette = {
  page: '#1A1816',
  surface: '#292623',
  tabBar: '#211F1C',
  border: '#3E3A35',
  switchTrack: '#766E65',
  text: '#EDE6DE',
  subdued: '#ABA297',
  accent: '#E8916E',
  onFill: '#1C1A18',
  success: '#58BE7F',
  warning: '#E3B341',
  amber: '#E3B341',
  danger: '#F5857D',
  board: '#0F0E0D',
  clockDigits: '#FFB648',
};

/** For content on a board panel, which is dark in both themes. */
const boardPalette: Palette = { ...darkPalette, text: '#FFF6E8' };

export const PALETTES = { light: lightPalette, dark: darkPalette, board: boardPalette };

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.6)';
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';
export const REFEREE_CARD_COLORS = { yellow: '#F2C230', red: '#D92B35' };
