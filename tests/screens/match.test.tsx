import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HALF_TIME_SEQUENCE } from '../../lib/domain/sequences';
import {
  selectRadio,
  fillField,
  findButton,
  getControl,
  launchPairedApp,
  tapButtons,
  waitForClock,
  waitPastDoubleTap,
} from '../support/app';

describe('animations', () => {
  it('triggers offside with a team alone', async () => {
    const { server } = await launchPairedApp();
    await tapButtons('Offside');
    await selectRadio('Harbour Town');
    await tapButtons('Trigger');
    await waitFor(() =>
      expect(server.commands[0].params).toEqual({
        kind: 'offside',
        teamId: 'harbour',
        playerId: null,
        playerInId: null,
      }),
    );
  });

  it('clears the player when the team changes', async () => {
    await launchPairedApp();
    await tapButtons('Yellow card');
    await selectRadio('Riverside FC');
    await selectRadio('9 Haddad');
    await selectRadio('Harbour Town');
    await selectRadio('Riverside FC');
    expect(await findButton('Trigger')).toBeDisabled();
  });

  it('drops a selected player whose id now belongs to someone else', async () => {
    const { server } = await launchPairedApp();
    await tapButtons('Goal');
    await selectRadio('Riverside FC');
    await selectRadio('9 Haddad');
    server.updateState(({ teams }) => (teams[0].players[8].name = 'Newcomer'));
    await screen.findByText('Newcomer');
    expect(await findButton('Trigger')).toBeDisabled();
  });

  it('does not offer the player out as the player in', async () => {
    await launchPairedApp();
    await tapButtons('Substitution');
    await selectRadio('Riverside FC');
    await selectRadio('9 Haddad');
    expect(getControl('radio', '9 Haddad')).toBeDisabled();
  });

  it('keeps the team after "Trigger and add another"', async () => {
    await launchPairedApp();
    await tapButtons('Substitution');
    for (const name of ['Riverside FC', '9 Haddad', '12 Whitlock']) await selectRadio(name);
    await tapButtons('Trigger and add another');
    await screen.findByRole('radio', { name: 'Player out, Choose' });
    expect(screen.getByRole('radio', { name: 'Riverside FC' })).toBeChecked();
  });

  it('explains an empty roster', async () => {
    await launchPairedApp({ scenario: 'empty' });
    await tapButtons('Goal');
    await selectRadio('Riverside FC');
    expect(screen.getByText('No players on this team in the desktop program.')).toBeOnTheScreen();
  });
});

describe('shootout', () => {
  it('records one kick for a double tap on Scored', async () => {
    const { server } = await launchPairedApp({}, (started) => started.playShootout(''));
    await tapButtons('Shootout');
    const button = await findButton('Scored');
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Harbour Town to kick');
    expect(server.getCommandTypes()).toEqual(['shootout.kick']);
  });

  it('refuses a kick that another phone has recorded, and shows that one', async () => {
    const { server } = await launchPairedApp({}, (started) => started.playShootout(''));
    await tapButtons('Shootout');
    const button = await findButton('Scored');
    server.applyCommand('shootout.kick', { teamId: 'riverside', result: 'missed', kickIndex: 0 });
    fireEvent.press(button);
    await screen.findByText('That kick has already been recorded.');
    expect(screen.getByLabelText('Riverside FC kick 1, missed')).toBeOnTheScreen();
  });

  it('undoes the winning kick', async () => {
    await launchPairedApp({}, (server) => server.playShootout('101010'));
    await tapButtons('Shootout');
    await screen.findByText('Riverside FC win');
    await tapButtons('Undo last kick');
    expect(await screen.findByText('They must score to stay in.')).toBeOnTheScreen();
  });

  it('shows a winner that the server declares early', async () => {
    const { server } = await launchPairedApp({}, (started) => started.playShootout('10'));
    await tapButtons('Shootout');
    server.updateState(({ shootout }) => (shootout.winnerTeamId = 'harbour'));
    expect(await screen.findByText('Harbour Town win')).toBeOnTheScreen();
  });

  it('swaps the first team before the first kick', async () => {
    await launchPairedApp();
    await tapButtons('Shootout', 'Start shootout', 'Swap first team');
    expect(await screen.findByText('Harbour Town to kick')).toBeOnTheScreen();
  });

  it('ends after asking', async () => {
    await launchPairedApp({}, (server) => server.playShootout('10'));
    await tapButtons('Shootout', 'End shootout', 'End and clear');
    expect(await findButton('Start shootout')).toBeOnTheScreen();
  });
});

describe('timer', () => {
  it('asks before replacing a running match clock', async () => {
    await launchPairedApp({}, (server) => server.setClock({ running: true }));
    await tapButtons('Timer', 'Run Half-time');
    expect(await screen.findByText('The match clock is running')).toBeOnTheScreen();
  });

  it('highlights the current step of a sequence that the phone does not store', async () => {
    const steps = ['Stretch', 'Sprint'].map((label) => ({
      label,
      durationSec: 600,
      direction: 'down',
    }));
    await launchPairedApp({}, (server) =>
      server.applyCommand('timer.run', { sequence: { id: 'drill', name: 'Drill', steps } }),
    );
    await tapButtons('Timer', 'Skip step');
    expect(await screen.findByLabelText('Sprint, 10:00, current step')).toBeOnTheScreen();
  });

  it('creates a sequence and runs it', async () => {
    const { server } = await launchPairedApp();
    await tapButtons('Timer', 'New timer');
    await fillField('Label', 'Drinks');
    await fillField('Minutes', '2');
    await fillField('Seconds', '30');
    await tapButtons('Save', 'Run');
    await waitFor(() =>
      expect(server.state.timer?.sequence.steps).toEqual([
        { label: 'Drinks', durationSec: 150, direction: 'down' },
      ]),
    );
  });

  it('explains an invalid duration beside its field', async () => {
    await launchPairedApp();
    await tapButtons('Timer', /^Half-time/, 'Add step');
    await fillField('Minutes', '0');
    await tapButtons('Save');
    expect(screen.getByText('A step lasts at least 1 second.')).toBeOnTheScreen();
  });

  it('returns to the list after deleting the open sequence', async () => {
    const { view } = await launchPairedApp();
    await tapButtons('Timer', /^Half-time/, 'Delete timer', 'Delete');
    await waitFor(() => expect(view.getPathname()).toBe('/game/timer'));
  });
});

describe('periods', () => {
  it('starts the second half at 45:00, without stoppage, after a half-time timer', async () => {
    const { server } = await launchPairedApp({}, (started) =>
      started.setClock({
        running: true,
        elapsedMs: 2_830_000,
        stoppageEnabled: true,
        stoppageMin: 2,
      }),
    );
    await tapButtons('Match', /^Next period/);
    await waitPastDoubleTap();
    await tapButtons('Timer', 'Run Half-time', 'Back', 'Start match clock');
    await findButton('Stop clock');
    await waitForClock(/^45:0\d$/);
    expect(server.state.clock).toMatchObject({ period: 2, stoppageEnabled: false });
  });

  it('uses the match clock’s direction while a countdown timer hides it', async () => {
    await launchPairedApp({ faults: { stateDelayMs: 200 } }, (server) =>
      server.applyCommand('timer.run', { sequence: HALF_TIME_SEQUENCE }),
    );
    await tapButtons('Match', /^Next period/);
    await screen.findByText('Period 2');
    await waitForClock('45:00');
  });

  it('starts a futsal period at the saved length', async () => {
    await launchPairedApp({}, (server) => server.setClock({ direction: 'down' }));
    await tapButtons('Match', /^Match format/);
    await fillField('Minutes in a period', '20');
    await tapButtons('Save', /^Next period/);
    await waitForClock('20:00');
  });
});
