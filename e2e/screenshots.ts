import { SCENES } from './scenes';
import { test } from './support/fixtures';
import { doubleTextSize } from './support/pageAudits';
import { resizeWindow, WINDOW_SIZES } from './support/windowSizes';

for (const [name, openScene] of Object.entries(SCENES)) {
  test(`capture ${name}`, async ({ device, page, server, startServer }) => {
    await openScene({ device, server, startServer });
    for (const size of WINDOW_SIZES) {
      await resizeWindow(page, size);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({
          path: `dist/screenshots/${size.width}x${size.height}/${name}-${colorScheme}.png`,
        });
      }
    }

    await page.emulateMedia({ colorScheme: 'light' });
    await resizeWindow(page, WINDOW_SIZES[1]);
    await page.evaluate(doubleTextSize);
    await device.waitPastDoubleTap();
    await page.screenshot({ path: `dist/screenshots/large-text/${name}-light.png` });
  });
}
