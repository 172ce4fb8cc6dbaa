import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../dev/server/identity';
import {
  fillField,
  findButton,
  findTab,
  launchApp,
  launchPairedApp,
  openPinScreen,
  restartApp,
  tapButtons,
} from '../support/app';
import { advanceWallClock, createServices, setAppState, startServer } from '../support/environment';

async function enterWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await tapButtons(...'000000');
}

describe('Connect', () => {
  it('pairs through a pasted URL', async () => {
    const server = await startServer();
    await launchApp();
    await fillField('Host', ` HTTP://127,0,0,1:${server.port}/ `);
    await tapButtons('Connect', ...TEST_PIN);
    expect(await findTab('Game')).toBeSelected();
  });

  it('names the fault in a malformed address', async () => {
    await launchApp();
    await fillField('Host', '192.168.1.300');
    await tapButtons('Connect');
    expect(screen.getByText('Each number in an IP address is 255 or less.')).toBeOnTheScreen();
  });

  it('opens the system settings when local network access is denied', async () => {
    const services = createServices();
    services.discovery.setError('permissionDenied');
    await launchApp(services);
    await tapButtons('Open Settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('searches again once the permission prompt has been answered', async () => {
    const services = createServices();
    services.discovery.setError('permissionDenied');
    await launchApp(services);
    await findButton('Open Settings');
    services.discovery.setError(null);
    act(() => ['inactive', 'active'].forEach(setAppState));
    expect(await screen.findByText('Searching the network…')).toBeOnTheScreen();
  });

  it('connects a saved profile in one tap after a restart', async () => {
    await restartApp(await launchPairedApp());
    await tapButtons(/^Main Stand.*Nearby/);
    expect(await findTab('Game')).toBeSelected();
  });

  it('keeps the token out of AsyncStorage', async () => {
    const { services } = await launchPairedApp();
    const [token] = services.tokens.values();
    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(token).toHaveLength(64);
    expect(JSON.stringify(storedValues)).not.toContain(token);
  });

  it('renames a profile', async () => {
    await restartApp(await launchPairedApp());
    await tapButtons('Edit Main Stand');
    await fillField('Name', '  North   End ');
    await tapButtons('Save');
    expect(await findButton(/^North End,/)).toBeOnTheScreen();
  });

  it('removes the token with a deleted profile', async () => {
    const { services } = await restartApp(await launchPairedApp());
    await tapButtons('Edit Main Stand', 'Delete scoreboard', 'Delete');
    expect(services.tokens.size).toBe(0);
  });

  it('asks before sending a token to another server at the saved address', async () => {
    const app = await launchPairedApp();
    const { services } = await restartApp(app);
    act(() =>
      services.discovery.setServers([
        { name: 'Sports Hall', host: '127.0.0.1', port: app.server.port },
      ]),
    );
    await tapButtons(/^Main Stand/);
    expect(await screen.findByText('Is this the same scoreboard?')).toBeOnTheScreen();
  });

  it('follows a moved server with the same token', async () => {
    const app = await launchPairedApp();
    await app.server.close();
    const { services } = await restartApp(app);
    const movedServer = await startServer();
    act(() => services.advertiseServer(movedServer));
    await tapButtons(/^Moved to/);
    expect(await findTab('Game')).toBeSelected();
  });
});

describe('PIN', () => {
  it('shows the error and clears the boxes after a wrong PIN', async () => {
    await openPinScreen(await startServer());
    await enterWrongPins(1);
    await screen.findByText('Wrong PIN. 4 tries left.');
    expect(screen.getByLabelText('PIN, 0 of 6 digits entered')).toBeOnTheScreen();
  });

  it('keeps the lockout across a restart', async () => {
    const app = await openPinScreen(await startServer());
    await enterWrongPins(5);
    await screen.findByText(/^Try again in/);
    await restartApp(app);
    await tapButtons(/^Main Stand/);
    expect(await findButton('1')).toBeDisabled();
  });

  it('accepts a PIN once the lockout has ended', async () => {
    await openPinScreen(await startServer());
    await enterWrongPins(5);
    await screen.findByText(/^Try again in/);
    advanceWallClock(30_000);
    await tapButtons(...TEST_PIN);
    expect(await findTab('Game')).toBeSelected();
  });

  it('names the minimum version to an old server', async () => {
    await openPinScreen(await startServer({ scenario: 'old-version' }));
    await tapButtons(...TEST_PIN);
    expect(await screen.findByText('Version 1.0.0 or newer is needed.')).toBeOnTheScreen();
  });

  it('does not count a server that never answers as a failed attempt', async () => {
    const server = await startServer({ faults: { isDroppingTraffic: true } });
    await openPinScreen(server);
    await enterWrongPins(1);
    await screen.findByText(/^Cannot reach/);
    server.faults.isDroppingTraffic = false;
    await enterWrongPins(1);
    expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  it('cancels the pairing on Back', async () => {
    await openPinScreen(await startServer());
    await tapButtons('Back');
    expect(await findButton('Connect')).toBeOnTheScreen();
  });
});
