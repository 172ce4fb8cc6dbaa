import { expect, test } from './support/fixtures';
import { createNumberedCards, SAMPLE_CARDS } from './support/sampleCards';

const getLabels = (locator) =>
  locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));

async function openSettings(device) {
  await device.openTab('More');
  await device.tapButtons(/^Settings/);
}

test.beforeEach(({ device, server }) => device.pairWithServer(server));

test('a dragged tab order survives a restart, and connecting still opens Game', async ({
  device,
  page,
}) => {
  await openSettings(device);
  await device.dragSortableItem(device.getButton('Reorder Music'), { y: -125 });
  await expect(page.getByRole('tab').first()).toHaveAccessibleName('Music');
  await device.openApp();
  await device.tapButtons(/^Main Stand/);
  await expect(device.getByRole('tab', 'Game')).toHaveAttribute('aria-selected', 'true');
  expect(await getLabels(page.getByRole('tab'))).toEqual([
    'Music',
    'Game',
    'Media',
    'Shortcuts',
    'More',
  ]);
});

test('a dragged timer step runs in its new position', async ({ device, server }) => {
  await device.tapButtons('Timer', /^Warm-up, 3/);
  await device.dragSortableItem(device.getButton('Reorder Warm-up'), { y: 75 });
  await device.tapButtons('Run');
  await expect
    .poll(() => server.state.timer?.sequence.steps.map(({ label }) => label))
    .toEqual(['Clear the pitch', 'Warm-up', 'Teams line up']);
});

test('a card is dragged to a new position among 60', async ({ device, page }) => {
  await device.installCards(createNumberedCards(60));
  await device.openTab('Shortcuts');
  await device.tapButtons('Edit');
  await device.dragSortableItem(device.getButton('Edit Shortcut 1'), { x: 185, holdMs: 500 });
  await device.tapButtons('Done');
  await expect(page.getByRole('button', { name: /^Shortcut \d/ }).first()).toHaveAccessibleName(
    'Shortcut 2',
  );
});

test('scrolling the grid by touch runs no card', async ({ device, page, server }) => {
  await device.installCards(createNumberedCards(60));
  await device.openTab('Shortcuts');
  const { x, y } = await device.getButton('Shortcut 7').boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  const dispatchTouch = (type, offset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + 40, y: y + 40 - offset }],
    });
  await dispatchTouch('touchStart', 0);
  for (let offset = 20; offset <= 400; offset += 20) await dispatchTouch('touchMove', offset);
  await dispatchTouch('touchEnd');
  await expect(device.getButton('Shortcut 1')).not.toBeInViewport();
  expect(server.commands).toEqual([]);
});

test('swiping a row reveals Delete', async ({ device, page }) => {
  await device.tapButtons('Timer');
  await device.dragElement(device.getButton(/^Half-time/), { x: -120 });
  await page.getByText('Delete').first().click();
  await expect(device.getText('Delete “Half-time”?')).toBeVisible();
});

test('a volume drag ends on its last value', async ({ device, server }) => {
  await device.openTab('Music');
  await device.dragElement(device.getByRole('slider', 'Volume'), { x: -180 });
  await expect.poll(() => server.state.music.playback.volume).toBe(0);
});

test('a double tap on Trigger reaches nothing beneath the closing sheet', async ({
  device,
  page,
  server,
}) => {
  await device.tapButtons('Offside');
  await device.selectRadio('Riverside FC');
  const { x, y } = await device.getButton('Trigger').boundingBox();
  await page.mouse.click(x + 100, y + 30);
  await page.waitForTimeout(250);
  await page.mouse.click(x + 100, y + 30);
  await expect(device.getByRole('tab', 'Game')).toHaveAttribute('aria-selected', 'true');
  expect(server.getCommandTypes()).toEqual(['anim.trigger']);
});

test('only a long press unlocks the controls', async ({ device }) => {
  await device.tapButtons('Lock controls', 'Unlock controls');
  await expect(device.getButton('Start clock')).toBeDisabled();
  await device.getButton('Unlock controls').click({ delay: 1100 });
  await expect(device.getButton('Start clock')).toBeEnabled();
});

test('with haptics off, no wheel, drag, slider or switch vibrates', async ({ device }) => {
  await openSettings(device);
  await device.selectRadio('Off');
  const earlierVibrations = await device.getVibrations();
  await device.dragSortableItem(device.getButton('Reorder Music'), { y: -60 });
  await device.tapButtons('Back');
  await device.openTab('Music');
  await device.dragElement(device.getByRole('slider', 'Volume'), { x: -100 });
  await device.openTab('Game');
  await device.getByRole('switch', 'Stoppage time').click();
  await device.tapButtons('Edit clock');
  await device.setWheel('Minutes', 2);
  await device.tapButtons('Set clock', 'Undo');
  expect(await device.getVibrations()).toEqual(earlierVibrations);
});

test('an exported file imports as equal cards on another phone', async ({
  device,
  secondDevice,
  page,
  server,
}) => {
  const readCards = async (phone) => {
    const text = await phone.page.evaluate(() => localStorage.getItem('touchline.shortcuts'));
    return Object.values(JSON.parse(text).state.cardsByProfileId)[0];
  };
  await device.installCards(SAMPLE_CARDS);
  await device.openTab('Shortcuts');
  const download = page.waitForEvent('download');
  await device.tapButtons('Export and import', /^Export, /);
  const chunks = await (await (await download).createReadStream()).toArray();

  await secondDevice.pairWithServer(server);
  await secondDevice.importFile(Buffer.concat(chunks).toString());
  await secondDevice.tapButtons('Add all');
  expect(await readCards(secondDevice)).toEqual(await readCards(device));
});
