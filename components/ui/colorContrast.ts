import tinycolor from 'tinycolor2';
import { PALETTES, type ColorRole, type Palette } from '../../constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 1.5;
const TINT_PERCENT = 11;
const GRADIENT_SHIFT_PERCENT = 9;

/** White or black always reaches 4.5:1; the palette's near-black is preferred to black. */
export function getReadableTextColor(background: string): string {
  const isReadable = (color: string) =>
    tinycolor.readability(background, color) >= MIN_TEXT_CONTRAST;
  return ['#FFFFFF', PALETTES.light.text].find(isReadable) ?? '#000000';
}

/** Returns a border for a shape of `color`, visible when the shape blends into the surface. */
export function getOutlineColor(color: string, palette: Palette): string {
  const isDistinct = tinycolor.readability(color, palette.surface) >= MIN_SHAPE_CONTRAST;
  return isDistinct ? color : palette.subdued;
}

/** Returns an opaque tint, so that text of the same role keeps its contrast on any background. */
export function getTintColor(role: ColorRole, palette: Palette): string {
  return tinycolor.mix(palette.surface, palette[role], TINT_PERCENT).toHexString();
}

/** Returns a gradient from `color`, and a text colour that is readable along all of it. */
export function getGradientColors(color: string) {
  const textColor = getReadableTextColor(color);
  const darker = tinycolor(color).darken(GRADIENT_SHIFT_PERCENT).toHexString();
  const lighter = tinycolor(color).lighten(GRADIENT_SHIFT_PERCENT).toHexString();
  const canDarken = tinycolor.readability(darker, textColor) >= MIN_TEXT_CONTRAST;
  const gradient: [string, string] = canDarken ? [color, darker] : [lighter, color];
  return { gradient, textColor };
}
