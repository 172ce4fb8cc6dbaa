/** Each with the safe-area insets of a device of that size. */
export const WINDOW_SIZES = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

const LAYOUT_SETTLE_MS = 500;
const sessionsByPage = new WeakMap();

export async function resizeWindow(page, { width, height, insets }) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}
