import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  findButton,
  findTab,
  launchPairedApp,
  openTab,
  queryButton,
  tapButtons,
  toggleSwitch,
} from '../support/app';
import { advanceWallClock } from '../support/environment';

describe('Media', () => {
  it('plays the tapped item', async () => {
    await launchPairedApp();
    await openTab('Media');
    await tapButtons(/^Sponsors, 5 items/, /^The Ferry Inn/);
    expect(await findButton('The Ferry Inn, Image, Playing')).toBeOnTheScreen();
  });

  it('stops a playlist from Game', async () => {
    const { server } = await launchPairedApp({}, (started) =>
      started.applyCommand('media.play', { playlistId: 'sponsors' }),
    );
    await tapButtons('Stop media, Sponsors');
    await waitFor(() => expect(server.board.mediaPlaylistId).toBeNull());
  });

  it('shows a banner', async () => {
    await launchPairedApp();
    await openTab('Media');
    await toggleSwitch('Match sponsor');
    expect(
      await screen.findByRole('switch', { name: 'Match sponsor', checked: true }),
    ).toBeOnTheScreen();
  });

  it('returns to the list with a notice when the open playlist is deleted', async () => {
    const { server, view } = await launchPairedApp();
    await openTab('Media');
    await tapButtons(/^Sponsors/);
    server.updateState(({ media }) => media.playlists.shift());
    await screen.findByText('That playlist was removed in the desktop program.');
    expect(view.getPathname()).toBe('/media');
  });

  it('confines an invalid section to its own screen', async () => {
    const { server } = await launchPairedApp({}, (started) =>
      started.updateState(({ media }) => (media.playlists[0].items[0].type = 'hologram')),
    );
    await tapButtons('Increase Riverside FC score');
    await openTab('Media');
    await screen.findByText('Cannot show the playlists');
    await waitFor(() => expect(server.getScores()).toEqual([1, 0]));
  });
});

describe('Music', () => {
  it('marks the current track after Next', async () => {
    await launchPairedApp();
    await openTab('Music');
    await tapButtons(/^Goal music/, 'Play');
    await findButton('Pause');
    await tapButtons('Next');
    expect(await findButton(/^Top Corner.*current track/)).toBeOnTheScreen();
  });

  it('finds a track among 5,000, ignoring case and accents', async () => {
    await launchPairedApp({ scenario: 'large' });
    await openTab('Music');
    await tapButtons(/^Full library/);
    await fillField('Search', 'ELECTRIQUE 4993');
    await findButton(/^Électrique \S+ 4993/);
    expect(queryButton(/^Golden Anthem 1,/)).toBeNull();
  });

  it('is not pulled back by its own volume broadcasts', async () => {
    const { server } = await launchPairedApp({ faults: { ackDelayMs: 400 } });
    await openTab('Music');
    for (const volume of [60, 40, 20])
      fireEvent(screen.getByLabelText('Volume'), 'valueChange', volume);
    await waitFor(() => expect(server.commands).toHaveLength(2));
    expect(screen.getByLabelText('Volume')).toHaveProp('value', 20);
  });
});

describe('Display', () => {
  it('badges the More tab for a display in error', async () => {
    await launchPairedApp({}, (server) =>
      server.updateState(({ displays }) => (displays[1].status = 'error')),
    );
    expect(await findTab('More')).toHaveAccessibilityValue({ text: 'Display warning' });
  });

  it('shows a display as offline after 30 s without a report', async () => {
    await launchPairedApp({ faults: { silentDisplayIds: ['main'] } }, (server) =>
      server.updateState(({ displays }) => displays.splice(1)),
    );
    await openTab('More');
    await tapButtons(/^Display/);
    await screen.findByText('Online');
    act(() => advanceWallClock(30_000));
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });
});
