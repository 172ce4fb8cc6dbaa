import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_PIN } from '../../dev/server/identity';
import {
  selectRadio,
  fillField,
  findButton,
  launchPairedApp,
  openTab,
  queryButton,
  tapButtons,
} from '../support/app';

async function launchWithReadyMadeCards(serverOptions) {
  const app = await launchPairedApp(serverOptions);
  await openTab('Shortcuts');
  await tapButtons('Add ready-made shortcuts');
  return app;
}

async function launchEditor(title) {
  const app = await launchPairedApp();
  await openTab('Shortcuts');
  await tapButtons('New shortcut');
  await fillField('Title', title);
  return app;
}

async function launchWithBannerCard() {
  const app = await launchEditor('Sponsor');
  await tapButtons('Add action', 'Banner', /^Choose/, 'Match sponsor', 'Done', 'Save');
  return app;
}

describe('running', () => {
  it('runs a card once for a double tap', async () => {
    const { server } = await launchWithReadyMadeCards();
    const card = await findButton('Home goal');
    fireEvent.press(card);
    fireEvent.press(card);
    await tapButtons('Skip animation');
    expect(server.getCommandTypes()).toEqual(['score.inc']);
  });

  it('adds the goal before asking for the scorer', async () => {
    const { server } = await launchWithReadyMadeCards();
    await tapButtons('Away goal');
    await findButton('Skip animation');
    expect(server.getScores()).toEqual([0, 1]);
  });

  it('names what ran and what failed', async () => {
    await launchWithReadyMadeCards({ faults: { refusedTypes: ['anim.trigger'] } });
    await tapButtons('Home goal');
    await selectRadio('9 Haddad');
    await tapButtons('Trigger');
    expect(
      await screen.findByText(
        'Home +1 done. Step 2, Goal animation, failed: The desktop program refused that command.',
      ),
    ).toBeOnTheScreen();
  });

  it('cancels a waiting card from another tab', async () => {
    await launchEditor('Later');
    await tapButtons('Add action', 'Wait');
    await fillField('Seconds', '60');
    await tapButtons('Done', 'Save', 'Later');
    await openTab('Music');
    await tapButtons('Cancel');
    await waitFor(() => expect(screen.queryByText(/waiting/)).toBeNull());
  });

  it('shows the live state of a single switch', async () => {
    await launchWithBannerCard();
    await tapButtons('Sponsor');
    await waitFor(() => expect(queryButton('Sponsor')).toHaveAccessibilityValue({ text: 'On' }));
  });

  it('marks a card whose banner is gone', async () => {
    const { server } = await launchWithBannerCard();
    server.updateState(({ media }) => (media.banners = []));
    await waitFor(() =>
      expect(queryButton('Sponsor')).toHaveAccessibilityValue({ text: 'Missing' }),
    );
  });
});

describe('editor', () => {
  it('refuses a title of 25 characters', async () => {
    await launchEditor('x'.repeat(25));
    expect(screen.getByText('Use 24 characters or fewer.')).toBeOnTheScreen();
  });

  it('refuses a card without an action', async () => {
    await launchEditor('Empty');
    await tapButtons('Save');
    expect(screen.getByText('Add at least one action.')).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved changes', async () => {
    const { view } = await launchEditor('Unsaved');
    await tapButtons('Back');
    expect(view.getPathname()).toBe('/shortcuts/editor');
    await tapButtons('Discard');
    await waitFor(() => expect(view.getPathname()).toBe('/shortcuts'));
  });

  it('saves a card while reconnecting', async () => {
    const { server } = await launchEditor('Offline');
    await act(() => server.close());
    await screen.findByText('Reconnecting…');
    await tapButtons('Add action', 'Start clock', 'Save');
    expect(await findButton('Offline')).toBeDisabled();
  });

  it('keeps unsaved changes through a new PIN entry', async () => {
    const { server } = await launchEditor('Half done');
    server.revokeTokens();
    await tapButtons(...TEST_PIN);
    await openTab('Shortcuts');
    await tapButtons('New shortcut');
    expect(screen.getByDisplayValue('Half done')).toBeOnTheScreen();
  });

  it('deletes a card after asking', async () => {
    await launchWithReadyMadeCards();
    await tapButtons('Edit', 'Edit Kick-off', 'Delete shortcut', 'Delete');
    await findButton('Edit Half-time');
    expect(queryButton('Edit Kick-off')).toBeNull();
  });
});

it('refuses an oversized import file without reading it', async () => {
  const { services } = await launchWithReadyMadeCards();
  const readText = jest.fn();
  services.fileTransfer.pickFile.mockResolvedValue({ byteCount: 5_000_000, readText });
  await tapButtons('Export and import', /^Import/);
  await screen.findByText(/over 1 MB/);
  expect(readText).not.toHaveBeenCalled();
});
