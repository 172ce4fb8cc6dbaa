import { expect, test } from './support/fixtures';

const HOME_PLUS = 'Increase Riverside FC score';

test('1. a server on the network is listed', async ({ device, page }) => {
  await page.goto('/');
  await expect(device.getButton(/^Main Stand, 127\.0\.0\.1 · v1\.4\.0/)).toBeVisible();
});

test('2. manual entry and the PIN open Game and save the profile', async ({ device, server }) => {
  await device.openApp();
  await device.enterAddress(server.port);
  await device.enterPin();
  await expect(device.getByRole('tab', 'Game')).toHaveAttribute('aria-selected', 'true');
  await device.openApp();
  await expect(device.getButton(/^127\.0\.0\.1,.*Last used today/)).toBeVisible();
});

test('3. five wrong PINs lock the input for 30 s', async ({ device, page, server }) => {
  await page.clock.install();
  await device.openPinScreen(server);
  for (const remaining of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await device.enterPin('000000');
    await expect(device.getText(`Wrong PIN. ${remaining} left.`)).toBeVisible();
  }
  await device.enterPin('000000');
  await expect(device.getText('Wrong PIN too many times.')).toBeVisible();
  await page.clock.fastForward(25_000);
  await expect(device.getButton('1')).toBeDisabled();
  await page.clock.fastForward(5000);
  await expect(device.getButton('1')).toBeEnabled();
});

test('4. a goal shows on both devices', async ({ device, secondDevice, server }) => {
  await device.pairWithServer(server);
  await secondDevice.pairWithServer(server);
  await device.tapButtons(HOME_PLUS);
  for (const phone of [secondDevice, device]) {
    await expect(phone.getButton('Riverside FC score 1')).toBeVisible({ timeout: 1000 });
    await expect(phone.getButton('Harbour Town score 0')).toBeVisible();
  }
});

test('5. minus is disabled at 0', async ({ device, server }) => {
  await device.pairWithServer(server);
  await expect(device.getButton('Decrease Riverside FC score')).toBeDisabled();
});

test('6. a running clock is stopped and set to 10:30', async ({ device, server }) => {
  await device.pairWithServer(server);
  server.setClock({ running: true, elapsedMs: 720_000 });
  await device.tapButtons('Stop clock', 'Edit clock');
  await device.setWheel('Minutes', 10);
  await device.setWheel('Seconds', 30);
  await device.tapButtons('Set clock');
  await expect(device.getClock()).toHaveText('10:30');
  expect(server.state.clock).toMatchObject({ elapsedMs: 630_000, running: false });
});

test('7. sudden death decides a level shootout', async ({ device, server }) => {
  server.playShootout('1111001111');
  await device.pairWithServer(server);
  await device.tapButtons('Shootout');
  await expect(device.getText('Sudden death')).toBeVisible();
  await device.tapButtons('Scored');
  await device.waitPastDoubleTap();
  await device.tapButtons('Missed');
  await expect(device.getText('Riverside FC win')).toBeVisible();
});

test('8. a goal cannot be triggered without a player', async ({ device, server }) => {
  await device.pairWithServer(server);
  await device.tapButtons('Goal');
  await device.selectRadio('Riverside FC');
  await expect(device.getButton('Trigger')).toBeDisabled();
});

test('9. a card made in the editor runs its actions in order', async ({ device, server }) => {
  await device.pairWithServer(server);
  await device.openTab('Shortcuts');
  await device.tapButtons('New shortcut');
  await device.fillField('Title', 'Goal!');
  await device.tapButtons(
    'Add action',
    'Score +1',
    'Done',
    'Add action',
    'Animation',
    'Done',
    'Save',
  );
  await device.tapButtons('Goal!');
  await device.selectRadio('9 Haddad');
  await device.tapButtons('Trigger');
  await expect
    .poll(() => server.commands)
    .toEqual([
      { type: 'score.inc', params: { teamId: 'riverside' } },
      {
        type: 'anim.trigger',
        params: { kind: 'goal', teamId: 'riverside', playerId: 'riverside-9', playerInId: null },
      },
    ]);
});

test('10. the app reconnects without a PIN', async ({ device, server, startServer }) => {
  await device.pairWithServer(server);
  await server.close();
  await expect(device.getText('Reconnecting…')).toBeVisible();
  await expect(device.getButton(HOME_PLUS)).toBeDisabled();
  await startServer({ port: server.port });
  await expect(device.getButton(HOME_PLUS)).toBeEnabled({ timeout: 20_000 });
});

test('11. a display at 72 °C shows the warning chip', async ({ device, server }) => {
  server.updateState(({ displays }) => (displays[0].temperatureC = 72));
  await device.pairWithServer(server);
  await device.openTab('More');
  await device.tapButtons(/^Display/);
  await expect(device.getText('Too hot')).toBeVisible();
});

test('12. with haptics off, a goal does not vibrate', async ({ device, server }) => {
  await device.pairWithServer(server);
  await device.openTab('More');
  await device.tapButtons(/^Settings/);
  await device.selectRadio('Off');
  const earlierVibrations = await device.getVibrations();
  await device.openTab('Game');
  await device.tapButtons(HOME_PLUS);
  await expect(device.getButton('Who scored?')).toBeVisible();
  expect(earlierVibrations).not.toEqual([]);
  expect(await device.getVibrations()).toEqual(earlierVibrations);
});
