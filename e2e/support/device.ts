import { expect } from '@playwright/test';
import { SERVER_HOST, SERVER_NAME, SERVER_VERSION, TEST_PIN } from '../../dev/server/identity';

/** Longer than the app's 400 ms double-tap guard. */
const DOUBLE_TAP_GAP_MS = 450;
const WHEEL_ROW_HEIGHT = 48;

/** Drives one browser page as a user drives a phone: by role and accessible name. */
export async function createDevice(page) {
  await page.addInitScript(() => {
    // expo-haptics calls `navigator.vibrate` in a browser.
    window.vibrations = [];
    navigator.vibrate = (pattern) => window.vibrations.push(pattern) > 0;
    // Without this, Chromium turns a horizontal drag into a back navigation.
    addEventListener('DOMContentLoaded', () => {
      document.documentElement.style.overscrollBehavior = 'none';
    });
  });

  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = (name) => getByRole('button', name);
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });

  const device = {
    page,
    getByRole,
    getButton,
    getText,
    getClock: () => page.getByRole('timer').first(),
    getVibrations: () => page.evaluate(() => window.vibrations),
    openApp: (discoveryMode = 'empty') => page.goto(`/?discovery=${discoveryMode}`),
    selectRadio: (name) => getByRole('radio', name).click(),
    openTab: (name) => getByRole('tab', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    waitPastDoubleTap: () => page.waitForTimeout(DOUBLE_TAP_GAP_MS),

    async tapButtons(...names) {
      for (const name of names) await getButton(name).click();
    },

    advertiseServers: (...servers) =>
      page.evaluate(
        (list) => window.fakeDiscovery.setServers(list),
        servers.map((server) => ({
          name: SERVER_NAME,
          host: SERVER_HOST,
          version: SERVER_VERSION,
          ...server,
        })),
      ),

    async enterAddress(port) {
      await device.fillField('Host', SERVER_HOST);
      await device.fillField('Port', String(port));
      await device.tapButtons('Connect');
    },

    enterPin: (pin = TEST_PIN) => device.tapButtons(...pin),

    async openPinScreen({ port }) {
      await device.openApp();
      await device.advertiseServers({ port });
      await device.tapButtons(new RegExp(`^${SERVER_NAME}`));
    },

    async pairWithServer(server) {
      await device.openPinScreen(server);
      await device.enterPin();
      await expect(getByRole('tab', 'Game')).toBeVisible();
    },

    /** Drags slowly enough that the release is not a fling. */
    async dragElement(locator, { x = 0, y = 0, holdMs = 0 }) {
      await locator.hover();
      const box = await locator.boundingBox();
      const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      const stepCount = 20;
      for (let step = 1; step <= stepCount + 6; step += 1) {
        const fraction = Math.min(step / stepCount, 1) + Math.max(0, step - stepCount) / 1000;
        await page.mouse.move(start.x + x * fraction, start.y + y * fraction);
        await page.waitForTimeout(step < stepCount ? 16 : 40);
      }
      await page.mouse.up();
    },

    /** react-native-sortables 1.10 ignores touches until it has positioned its items absolutely. */
    async dragSortableItem(locator, options) {
      const isPositioned = (element) => !!element.closest('[style*="position: absolute"]');
      await expect.poll(() => locator.evaluate(isPositioned)).toBe(true);
      await device.dragElement(locator, options);
    },

    /** Drags the wheel towards `value` until it rests there. */
    async setWheel(name, value) {
      const wheel = getByRole('slider', name);
      await expect(async () => {
        const distance = value - Number(await wheel.getAttribute('aria-valuenow'));
        const rowCount = Math.max(-6, Math.min(6, distance));
        if (rowCount !== 0) await device.dragElement(wheel, { y: -rowCount * WHEEL_ROW_HEIGHT });
        await device.waitPastDoubleTap();
        expect(await wheel.getAttribute('aria-valuenow')).toBe(String(value));
      }).toPass({ intervals: [0] });
    },

    /** Restarts the app with `state` as the stored value of `storeName`, and reconnects. */
    async restartWith(storeName, createState) {
      const profiles = await page.evaluate(() => localStorage.getItem('touchline.profiles'));
      const state = createState(JSON.parse(profiles).state.profiles[0]);
      await page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [`touchline.${storeName}`, JSON.stringify({ version: 1, state })],
      );
      await device.openApp();
    },

    async importFile(text) {
      await device.openTab('Shortcuts');
      await device.tapButtons('Export and import');
      const chooser = page.waitForEvent('filechooser');
      await device.tapButtons(/^Import/);
      await (
        await chooser
      ).setFiles({
        name: 'shortcuts.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },

    async installCards(cards) {
      await device.restartWith('shortcuts', (profile) => ({
        cardsByProfileId: {
          [profile.id]: cards.map((card, index) => ({ ...card, id: `card-${index}` })),
        },
      }));
      await device.tapButtons(new RegExp(`^${SERVER_NAME}`));
      await expect(getByRole('tab', 'Game')).toBeVisible();
    },
  };
  return device;
}
