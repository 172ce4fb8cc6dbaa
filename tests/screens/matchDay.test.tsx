import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { TEST_PIN } from '../../dev/server/identity';
import * as timeFormatting from '../../lib/domain/time';
import {
  findButton,
  launchApp,
  launchPairedApp,
  openTab,
  queryButton,
  tapButtons,
  waitFixedTime,
  waitForClock,
} from '../support/app';
import {
  advanceWallClock,
  registerCleanup,
  setAppState,
  startServer,
} from '../support/environment';

const HOME_PLUS = 'Increase Riverside FC score';
const MINUTE_MS = 60_000;

it('recovers from a silent socket without a PIN and without replaying a tap', async () => {
  const { server } = await launchPairedApp();
  await waitFixedTime(200);
  server.faults.isDroppingTraffic = true;
  await tapButtons(HOME_PLUS);
  await screen.findByText('Reconnecting…');
  server.faults.isDroppingTraffic = false;
  await tapButtons('Start clock');
  await findButton('Stop clock');
  expect(server.getCommandTypes()).toEqual(['clock.start']);
});

describe('on return from the background', () => {
  it('enables nothing until it shows the current score', async () => {
    const { server } = await launchPairedApp();
    act(() => setAppState('background'));
    server.setScores(2, 1);
    advanceWallClock(10 * MINUTE_MS);
    act(() => setAppState('active'));
    expect(queryButton(HOME_PLUS)).toBeDisabled();
    await screen.findByRole('button', { name: HOME_PLUS, disabled: false });
    expect(queryButton('Riverside FC score 2')).toBeOnTheScreen();
  });

  it('keeps the screen awake again', async () => {
    await launchPairedApp();
    act(() => setAppState('background'));
    useKeepAwake.mockClear();
    act(() => setAppState('active'));
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

it('restores 2–1 and 70:12 three minutes after a crash at 67:12', async () => {
  const { server } = await launchPairedApp();
  server.setScores(2, 1);
  server.setClock({ running: true, period: 2, elapsedMs: 67 * MINUTE_MS + 12_000 });
  await findButton('Stop clock');
  await act(() => server.close());
  advanceWallClock(3 * MINUTE_MS);
  const restartedServer = await startServer({ port: server.port });
  await screen.findByText(/^Restore 2–1, 70:1\d\?$/);
  await tapButtons('Restore');
  await findButton('Stop clock');
  await waitForClock(/^70:[12]\d$/);
  expect(restartedServer.getScores()).toEqual([2, 1]);
});

it('sends the token to a moved server only after the tap', async () => {
  const { server, services } = await launchPairedApp();
  const movedServer = await startServer();
  const onConnection = jest.fn();
  movedServer.io.on('connection', onConnection);
  await act(() => server.close());
  act(() => services.advertiseServer(movedServer));
  await findButton(/^Moved to/);
  await waitFixedTime(1500);
  expect(onConnection).not.toHaveBeenCalled();
  await tapButtons(/^Moved to/, HOME_PLUS);
  await waitFor(() => expect(movedServer.getScores()).toEqual([1, 0]));
});

it('asks for the PIN when the token is revoked, then has the same cards', async () => {
  const { server, services } = await launchPairedApp();
  await openTab('Shortcuts');
  await tapButtons('Add ready-made shortcuts');
  server.revokeTokens();
  await screen.findByText('The scoreboard needs its PIN again.');
  expect(services.tokens.size).toBe(0);
  await tapButtons(...TEST_PIN);
  await openTab('Shortcuts');
  expect(await findButton('Home goal')).toBeOnTheScreen();
});

it('sends nothing while locked, whatever is pressed', async () => {
  const { server } = await launchPairedApp({}, (started) => started.setScores(1, 1));
  await tapButtons('Lock controls');
  const controls = [
    ...screen.getAllByRole('switch'),
    ...screen.getAllByRole('button', { name: /score|clock|Unlock/ }),
  ];
  controls.forEach((control) => fireEvent.press(control));
  await waitFixedTime(200);
  expect(controls.length).toBeGreaterThan(10);
  expect(server.commands).toEqual([]);
});

it('opens and says so when stored data is corrupt', async () => {
  await AsyncStorage.setItem('touchline.shortcuts', '{"state":');
  await launchApp();
  expect(screen.getByText('Shortcuts could not be read')).toBeOnTheScreen();
});

it('says so when a write fails', async () => {
  await launchPairedApp();
  await openTab('Shortcuts');
  const writeItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === 'touchline.shortcuts' ? Promise.reject(new Error('Disk full')) : writeItem(key, value),
  );
  registerCleanup(() => AsyncStorage.setItem.mockImplementation(writeItem));
  await tapButtons('Add ready-made shortcuts');
  expect(await screen.findByText('Shortcuts could not be saved')).toBeOnTheScreen();
});

it('keeps the connection when a screen throws while rendering', async () => {
  const { server } = await launchPairedApp();
  const socketIds = [...server.io.sockets.sockets.keys()];
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(timeFormatting, 'formatTotalDuration').mockImplementation(() => {
      throw new Error('Simulated render error');
    }),
  ];
  await openTab('Music');
  await screen.findByText('This screen ran into a problem');
  spies.forEach((spy) => spy.mockRestore());
  await tapButtons('Try again');
  await findButton(/^Warm-up/);
  expect([...server.io.sockets.sockets.keys()]).toEqual(socketIds);
});
