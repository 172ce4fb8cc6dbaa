import tinycolor from 'tinycolor2';
import { SCENES } from './scenes';
import { expect, test } from './support/fixtures';
import {
  doubleTextSize,
  findControlFaults,
  findOverflowingTexts,
  listTextColors,
} from './support/pageAudits';
import { resizeWindow, WINDOW_SIZES } from './support/windowSizes';

const MIN_CONTRAST = 4.5;

async function findLowContrastTexts(page) {
  const texts = await page.evaluate(listTextColors);
  return texts.flatMap(({ text, color, opacity, backgrounds }) =>
    backgrounds
      .map((background) =>
        tinycolor.readability(tinycolor.mix(background, color, opacity * 100), background),
      )
      .filter((contrast) => contrast < MIN_CONTRAST)
      .map((contrast) => `${contrast.toFixed(2)}: ${text}`),
  );
}

for (const [name, openScene] of Object.entries(SCENES)) {
  test(`${name} is accessible`, async ({ device, page, server, startServer }) => {
    await openScene({ device, server, startServer });
    await resizeWindow(page, WINDOW_SIZES[0]);
    expect.soft(await page.evaluate(findControlFaults), 'controls').toEqual([]);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => findLowContrastTexts(page), `${colorScheme} contrast`).toEqual([]);
    }

    await page.evaluate(doubleTextSize);
    await expect.poll(() => page.evaluate(findOverflowingTexts), '200% text').toEqual([]);
  });
}

test('score + and Start are at least 56 pt', async ({ device, page, server }) => {
  await device.pairWithServer(server);
  await resizeWindow(page, WINDOW_SIZES[0]);
  for (const name of ['Increase Riverside FC score', 'Start clock']) {
    const { width, height } = await device.getButton(name).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(56);
  }
});
