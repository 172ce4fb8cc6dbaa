import { applyExtremeState } from './scenes/remoteScene';
import { expect, test } from './support/fixtures';
import { resizeWindow, WINDOW_SIZES } from './support/windowSizes';

const [SMALL_PHONE, PHONE, , , TABLET] = WINDOW_SIZES;

async function expectUnobscured(locator) {
  await expect(locator).toBeInViewport({ ratio: 0.99 });
}

test.beforeEach(({ device, server }) => device.pairWithServer(server));

for (const size of WINDOW_SIZES) {
  test(`score and clock need no scrolling at ${size.width}×${size.height}`, async ({
    device,
    page,
    server,
  }) => {
    applyExtremeState(server);
    await resizeWindow(page, size);
    await expectUnobscured(device.getClock());
    await expectUnobscured(device.getButton('Start clock'));
    await expectUnobscured(device.getButton(/^Increase/).last());
  });
}

test('Game fits 390×844 while media plays', async ({ device, page, server }) => {
  server.applyCommand('media.play', { playlistId: 'sponsors' });
  await resizeWindow(page, PHONE);
  await expectUnobscured(device.getButton('Match'));
});

test('the reconnecting banner moves no control', async ({ device, server }) => {
  const getPositions = () =>
    Promise.all(
      ['Start clock', 'Increase Riverside FC score', 'Match'].map((name) =>
        device.getButton(name).boundingBox(),
      ),
    );
  const positions = await getPositions();
  await server.close();
  await expect(device.getText('Reconnecting…')).toBeVisible();
  await device.waitPastDoubleTap();
  expect(await getPositions()).toEqual(positions);
});

test('a 22-kick shootout shows its last kick and its controls at 320 pt', async ({
  device,
  page,
  server,
}) => {
  await resizeWindow(page, SMALL_PHONE);
  await device.tapButtons('Shootout');
  server.playShootout('1'.repeat(22));
  await expectUnobscured(device.getByRole('img', 'Harbour Town kick 11, scored'));
  await expectUnobscured(device.getButton('Undo last kick'));
});

test('a resize keeps an open sheet and its selection', async ({ device, page }) => {
  await device.tapButtons('Goal');
  await device.selectRadio('Riverside FC');
  await device.selectRadio('2 Lindqvist');
  await resizeWindow(page, TABLET);
  await expect(device.getByRole('radio', '2 Lindqvist')).toBeChecked();
  await expectUnobscured(device.getButton('Trigger'));
});

test('a resize keeps unsaved edits', async ({ device, page }) => {
  await device.openTab('Shortcuts');
  await device.tapButtons('New shortcut');
  await device.fillField('Title', 'Anthem');
  await resizeWindow(page, TABLET);
  await expect(device.getByRole('textbox', 'Title')).toHaveValue('Anthem');
});

test('a tablet shows a playlist beside the list', async ({ device, page }) => {
  await resizeWindow(page, TABLET);
  await device.openTab('Music');
  await device.tapButtons(/^Goal music/);
  await expectUnobscured(device.getButton(/^Top Corner/));
  await expectUnobscured(device.getButton(/^Warm-up/));
});

test('with Reduce Motion the wheel still sets the clock', async ({ device, page, server }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await device.openApp();
  await device.tapButtons(/^Main Stand/, 'Edit clock');
  await device.setWheel('Minutes', 3);
  await device.tapButtons('Set clock');
  await expect.poll(() => server.state.clock.elapsedMs).toBe(180_000);
});
