import { expect, test } from './support/fixtures';
import { resizeWindow, WINDOW_SIZES } from './support/windowSizes';

const [, PHONE, , , TABLET] = WINDOW_SIZES;

for (const [name, size] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test(`a new user runs a whole match on a ${name}`, async ({ device, page, server }) => {
    test.slow();
    await resizeWindow(page, size);
    await device.pairWithServer(server);

    await test.step('warm-up', async () => {
      await device.openTab('Shortcuts');
      await device.tapButtons('Add ready-made shortcuts');
      await device.openTab('Media');
      await device.tapButtons(/^Sponsors, 5/, 'Play');
      await device.openTab('Game');
      await device.tapButtons('Timer', 'Run Warm-up');
      await device.getButton('Back').first().click();
      await expect(device.getText('Timer · Warm-up')).toBeVisible();
      await expect(device.getButton('Stop media, Sponsors')).toBeVisible();
    });

    await test.step('first half', async () => {
      await device.openTab('Shortcuts');
      await device.tapButtons(
        'Kick-off',
        'Show score and clock',
        'Increase Riverside FC score',
        'Who scored?',
      );
      await device.selectRadio('9 Haddad');
      await device.tapButtons('Trigger', /^Stoppage minutes/);
      await device.selectRadio('2 minutes');
      await expect(device.getButton('Stoppage minutes, 2')).toBeVisible();
      expect(server.state).toMatchObject({
        timer: null,
        clock: { running: true, stoppageEnabled: true },
      });
    });

    await test.step('half-time', async () => {
      await device.openTab('Shortcuts');
      await device.tapButtons('Half-time', 'Show score and clock', 'Start match clock');
      await expect(device.getClock()).toHaveText(/^45:0\d$/);
      expect(server.state.clock).toMatchObject({
        period: 2,
        direction: 'up',
        stoppageEnabled: false,
      });
    });

    await test.step('second half', async () => {
      await device.tapButtons('Increase Harbour Town score', 'Substitution');
      await device.selectRadio('Harbour Town');
      await device.selectRadio('4 Nakamura');
      await device.selectRadio('18 Oyelaran');
      await device.tapButtons('Trigger', 'Stop clock');
      expect(server.getScores()).toEqual([1, 1]);
    });

    await test.step('shootout', async () => {
      await device.tapButtons('Shootout', 'Start shootout');
      for (const result of ['Missed', 'Scored', 'Missed', 'Scored', 'Missed', 'Scored']) {
        await device.tapButtons(result);
        await device.waitPastDoubleTap();
      }
      await expect(device.getText('Harbour Town win')).toBeVisible();
    });

    await test.step('next match', async () => {
      await device.tapButtons('Back', 'Match', /^New match/, 'Reset the board');
      await expect(device.getClock()).toHaveText('0:00');
      await expect.poll(() => server.state.shootout.active).toBe(false);
      expect(server.getScores()).toEqual([0, 0]);
    });
  });
}
