import * as fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { getGradientColors } from './colorContrast';

it('keeps card text at 4.5:1 on both ends of any colour’s gradient', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgb) => {
      const { gradient, textColor } = getGradientColors(`#${rgb.toString(16).padStart(6, '0')}`);
      gradient.forEach((color) =>
        expect(tinycolor.readability(color, textColor)).toBeGreaterThanOrEqual(4.5),
      );
    }),
    { numRuns: 3000 },
  );
});
