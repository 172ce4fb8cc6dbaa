import { expect } from '../support/fixtures';

async function enterWrongPins(device, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await device.enterPin('000000');
}

export const CONNECT_SCENES = {
  'connect-searching': ({ device }) => device.openApp(),
  async 'connect-hints'({ device }) {
    await device.openApp();
    await expect(device.getText('No scoreboard found yet')).toBeVisible({ timeout: 15_000 });
  },
  'connect-denied': ({ device }) => device.openApp('denied'),
  async 'connect-saved'({ device, server }) {
    await device.pairWithServer(server);
    await device.restartWith('profiles', (profile) => ({
      profiles: [
        { ...profile, host: '192.168.1.20', port: 8765 },
        {
          ...profile,
          id: 'hall',
          name: 'Sports Hall',
          advertisedName: 'Sports Hall',
          host: '10.0.0.8',
          port: 8765,
          lastUsedAt: '2025-12-12T15:00:00Z',
        },
      ],
    }));
    await device.advertiseServers(
      { host: '192.168.1.20', port: 8765 },
      { name: 'Training Pitch', host: '192.168.1.34', port: 8765 },
    );
  },
  async 'connect-moved-unreachable'({ device, server }) {
    await device.pairWithServer(server);
    await server.close();
    await device.openApp();
    await device.advertiseServers({ port: server.port + 1 });
    await device.tapButtons(/^Main Stand/);
    await expect(device.getText(/^Cannot reach/)).toBeVisible();
  },
  async 'connect-bad-data'({ device }) {
    await device.openApp();
    await device.page.evaluate(() => localStorage.setItem('touchline.profiles', '{"vers'));
    await device.openApp();
    await device.fillField('Host', '192.168.1');
    await device.tapButtons('Connect');
  },
  async 'connect-edit-profile'({ device, server }) {
    await device.pairWithServer(server);
    await device.openApp();
    await device.tapButtons('Edit Main Stand');
  },
  async 'pin-wrong'({ device, server }) {
    await device.openPinScreen(server);
    await enterWrongPins(device, 2);
    await device.enterPin('582');
  },
  async 'pin-checking'({ device, server }) {
    await device.openPinScreen(server);
    server.faults.isDroppingTraffic = true;
    await device.enterPin('582104');
  },
  async 'pin-lockout'({ device, server }) {
    await device.openPinScreen(server);
    await enterWrongPins(device, 5);
  },
  async 'pin-old-version'({ device, startServer }) {
    await device.openPinScreen(await startServer({ scenario: 'old-version' }));
    await device.enterPin('582104');
  },
  async 'pin-unreachable'({ device, server }) {
    await device.openPinScreen(server);
    await server.close();
    await device.enterPin('582104');
  },
};
