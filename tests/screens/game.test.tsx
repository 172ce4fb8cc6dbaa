import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  selectRadio,
  fillField,
  findButton,
  launchPairedApp,
  openTab,
  queryButton,
  tapButtons,
  toggleSwitch,
  waitFixedTime,
  waitForClock,
} from '../support/app';

const HOME_PLUS = 'Increase Riverside FC score';

describe('score', () => {
  it('shows a tap before the server answers', async () => {
    await launchPairedApp({ faults: { ackDelayMs: 1500 } });
    await tapButtons(HOME_PLUS);
    expect(queryButton('Riverside FC score 1')).toBeOnTheScreen();
  });

  it('counts five fast taps as five goals', async () => {
    const { server } = await launchPairedApp();
    await tapButtons(...Array(5).fill(HOME_PLUS));
    await waitFor(() => expect(server.getScores()).toEqual([5, 0]));
  });

  it('rolls back a refused tap and shows the server’s reason', async () => {
    await launchPairedApp({ faults: { refusedTypes: ['score.inc'] } });
    await tapButtons(HOME_PLUS);
    await screen.findByText('The desktop program refused that command.');
    expect(queryButton('Riverside FC score 0')).toBeOnTheScreen();
  });

  it('disables + at 999', async () => {
    await launchPairedApp({}, (server) => server.setScores(999, 0));
    expect(await findButton(HOME_PLUS)).toBeDisabled();
  });

  it('sets a typed score', async () => {
    const { server } = await launchPairedApp();
    await tapButtons('Harbour Town score 0');
    await fillField('Score', ' 12 ');
    await tapButtons('Set score');
    await waitFor(() => expect(server.getScores()).toEqual([0, 12]));
  });

  it('opens Goal with the team chosen from "Who scored?"', async () => {
    await launchPairedApp();
    await tapButtons('Increase Harbour Town score', 'Who scored?');
    expect(screen.getByRole('radio', { name: 'Harbour Town' })).toBeChecked();
  });

  it('announces a score from another device', async () => {
    const { server } = await launchPairedApp();
    server.setScores(2, 1);
    await findButton('Riverside FC score 2');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Riverside FC 2, Harbour Town 1',
    );
  });

  it('shows a message instead of a number for a malformed score', async () => {
    const { server } = await launchPairedApp();
    server.setScores(1e9, 0);
    await screen.findByText('Cannot show the score');
    expect(queryButton(/^Riverside FC score/)).toBeNull();
  });
});

describe('clock', () => {
  it('ignores the second tap of a double tap on Start', async () => {
    const { server } = await launchPairedApp();
    const button = await findButton('Start clock');
    fireEvent.press(button);
    fireEvent.press(button);
    await findButton('Stop clock');
    expect(server.getCommandTypes()).toEqual(['clock.start']);
  });

  it('disables Start on a countdown at 0:00', async () => {
    await launchPairedApp({}, (server) => server.setClock({ direction: 'down' }));
    expect(await findButton('Start clock')).toBeDisabled();
  });

  it('sends only what was changed in the edit sheet', async () => {
    const { server } = await launchPairedApp({}, (started) => started.setClock({ running: true }));
    await tapButtons('Edit clock', 'Increase period', 'Set clock');
    await screen.findByText('Period 2');
    expect(server.commands).toEqual([{ type: 'clock.setPeriod', params: { period: 2 } }]);
  });

  it('sets the wheel through its screen-reader action', async () => {
    await launchPairedApp();
    await tapButtons('Edit clock');
    fireEvent(screen.getByRole('slider', { name: 'Minutes' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await tapButtons('Set clock');
    await waitForClock('1:00');
  });

  it('undoes a correction from the toast', async () => {
    await launchPairedApp({}, (server) => server.setClock({ elapsedMs: 630_000 }));
    await tapButtons('Edit clock', '+10 s', 'Done');
    await waitForClock('10:40');
    await tapButtons('Undo');
    await waitForClock('10:30');
  });

  it('keeps the time and warns when a tick is malformed', async () => {
    const { server } = await launchPairedApp({}, (started) =>
      started.setClock({ elapsedMs: 630_000 }),
    );
    server.broadcastEvent('tick', { elapsedMs: 'soon' });
    await screen.findByText(/clock update could not be read/);
    await waitForClock('10:30');
  });
});

describe('stoppage', () => {
  it('switches on with one command from the quick pick', async () => {
    const { server } = await launchPairedApp();
    await tapButtons(/^Stoppage minutes/);
    await selectRadio('4 minutes');
    await findButton('Stoppage minutes, 4');
    expect(server.commands).toEqual([
      { type: 'stoppage.set', params: { enabled: true, minutes: 4 } },
    ]);
  });

  it('refuses more than 30 minutes beside the field', async () => {
    await launchPairedApp();
    await tapButtons(/^Stoppage minutes/);
    await fillField('Other minutes', '31');
    await tapButtons('Show stoppage time');
    expect(screen.getByText('Enter a whole number from 0 to 30.')).toBeOnTheScreen();
  });
});

describe('shell', () => {
  it('asks before turning blackout on', async () => {
    const { server } = await launchPairedApp();
    await toggleSwitch('Blackout');
    await waitFixedTime(100);
    expect(server.commands).toEqual([]);
    await tapButtons('Turn on blackout');
    expect(await screen.findByText('Blackout on')).toBeOnTheScreen();
  });

  it('turns blackout off at once', async () => {
    const { server } = await launchPairedApp({}, (started) =>
      started.applyCommand('blackout.set', { enabled: true }),
    );
    await toggleSwitch('Blackout');
    await waitFor(() => expect(server.state.blackout).toBe(false));
  });

  it('opens Game from the score strip', async () => {
    const { view } = await launchPairedApp();
    await openTab('Music');
    await tapButtons('Show score and clock');
    expect(view.getPathname()).toBe('/game');
  });

  it('returns from the score strip to the one Game screen, not to a copy of it', async () => {
    await launchPairedApp();
    await tapButtons('Shootout');
    await openTab('Music');
    await tapButtons('Show score and clock');
    await findButton('Start clock');
    expect(screen.getAllByLabelText('Start clock', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it('offers Undo and "Who scored?" together', async () => {
    await launchPairedApp({}, (server) => server.setClock({ running: true }));
    await tapButtons('Stop clock', HOME_PLUS);
    await findButton('Who scored?');
    expect(await findButton('Undo')).toBeOnTheScreen();
  });

  it('returns to Connect from the reconnecting banner', async () => {
    const { server } = await launchPairedApp();
    await act(() => server.close());
    await tapButtons('Disconnect');
    expect(await findButton('Connect')).toBeOnTheScreen();
  });
});
