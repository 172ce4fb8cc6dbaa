import { createNumberedCards, SAMPLE_CARDS } from '../support/sampleCards';
import { applyExtremeState, defineRemoteScene } from './remoteScene';

const LONG_TITLE =
  'An extremely long title that somebody pasted in from a file name, final version (2)';

/** Opens `tab` and taps `taps`, after `prepare`. */
function defineTabScene(tab, { taps = [], prepare = () => {}, cards, scenario } = {}) {
  return defineRemoteScene(
    async ({ device, server }) => {
      if (cards) await device.installCards(cards);
      await prepare(server);
      await device.openTab(tab);
      await device.tapButtons(...taps);
    },
    { scenario },
  );
}

const playSponsors = (server) =>
  server.applyCommand('media.play', { playlistId: 'sponsors', itemIndex: 1 });
const playWarmUp = (server) =>
  server.applyCommand('music.play', { playlistId: 'warm-up', trackId: 'warm-up-2' });
const corruptSections = (server) =>
  server.updateState((state) => {
    state.media.banners = Array.from({ length: 501 }, () => state.media.banners[0]);
    state.media.playlists[0].items[0].type = 'hologram';
    state.music.playlists[0].name = 7;
    state.displays[0].brightness = 'high';
  });

function reportDisplayFaults(server) {
  server.faults.silentDisplayIds = ['entrance'];
  server.updateState(({ displays }) => {
    displays[0].temperatureC = 72;
    displays[2].status = 'offline';
    displays.push({ ...displays[1], id: 'tunnel', name: LONG_TITLE, status: 'error' });
  });
}

export const TAB_SCENES = {
  media: defineTabScene('Media', { prepare: playSponsors }),
  'media-playlist': defineTabScene('Media', { prepare: playSponsors, taps: [/^Sponsors, 5/] }),
  'media-empty': defineTabScene('Media', { scenario: 'empty' }),
  'media-unreadable': defineTabScene('Media', { prepare: corruptSections }),
  'media-long-text': defineTabScene('Media', {
    scenario: 'large',
    prepare(server) {
      applyExtremeState(server);
      server.updateState(({ media }) => {
        media.playlists[0].name =
          media.playlists[0].items[0].title =
          media.banners[0].name =
            LONG_TITLE;
      });
    },
  }),
  music: defineTabScene('Music'),
  'music-playlist': defineTabScene('Music', { prepare: playWarmUp, taps: [/^Warm-up, 8/] }),
  'music-large': defineTabScene('Music', { scenario: 'large', taps: [/^Full library/] }),
  'music-no-matches': defineRemoteScene(
    async ({ device }) => {
      await device.openTab('Music');
      await device.tapButtons(/^Full library/);
      await device.fillField('Search', 'bagpipes');
    },
    { scenario: 'large' },
  ),
  'music-empty': defineTabScene('Music', { scenario: 'empty' }),
  'music-unreadable': defineTabScene('Music', { prepare: corruptSections }),
  'music-reconnecting': defineTabScene('Music', { prepare: (server) => server.close() }),
  shortcuts: defineTabScene('Shortcuts', { cards: SAMPLE_CARDS }),
  'shortcuts-empty': defineTabScene('Shortcuts'),
  'shortcuts-waiting': defineTabScene('Shortcuts', {
    cards: SAMPLE_CARDS,
    taps: ['Walk-out music'],
  }),
  'shortcuts-missing': defineTabScene('Shortcuts', {
    cards: createNumberedCards(60),
    scenario: 'empty',
  }),
  'shortcuts-edit-mode': defineTabScene('Shortcuts', { cards: SAMPLE_CARDS, taps: ['Edit'] }),
  'shortcuts-ask-player': defineTabScene('Shortcuts', { cards: SAMPLE_CARDS, taps: ['Home goal'] }),
  'shortcuts-transfer': defineTabScene('Shortcuts', {
    cards: SAMPLE_CARDS,
    taps: ['Export and import'],
  }),
  'editor-new': defineTabScene('Shortcuts', { taps: ['New shortcut', 'Save'] }),
  editor: defineTabScene('Shortcuts', { cards: SAMPLE_CARDS, taps: ['Edit', 'Edit Home goal'] }),
  'editor-menu': defineTabScene('Shortcuts', { taps: ['New shortcut', 'Add action'] }),
  'editor-action': defineTabScene('Shortcuts', {
    taps: ['New shortcut', 'Add action', 'Animation'],
  }),
  'editor-action-time': defineTabScene('Shortcuts', {
    taps: ['New shortcut', 'Add action', 'Set clock'],
  }),
  'editor-action-number': defineTabScene('Shortcuts', {
    taps: ['New shortcut', 'Add action', 'Set score'],
  }),
  'editor-options': defineTabScene('Shortcuts', {
    taps: ['New shortcut', 'Add action', 'Banner', /^Choose/],
  }),
  'import-preview': defineRemoteScene(async ({ device }) => {
    const cards = SAMPLE_CARDS.map((card, index) => ({ ...card, id: `card-${index}` }));
    await device.importFile(
      JSON.stringify({ format: 'touchline-shortcuts', version: 1, cards, sequences: [] }),
    );
  }),
  'import-refused': defineRemoteScene(({ device }) => device.importFile('{"format": "touchl')),
  'save-failed': defineRemoteScene(async ({ device }) => {
    await device.openTab('Shortcuts');
    await device.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Simulated full disk');
      };
    });
    await device.tapButtons('Add ready-made shortcuts');
  }),
  recovery: defineRemoteScene(async ({ device }) => {
    await device.page.evaluate(() => {
      // eslint-disable-next-line no-extend-native -- makes the Music screen throw as it renders
      Number.prototype.toLocaleString = () => {
        throw new Error('Simulated render error');
      };
    });
    await device.openTab('Music');
  }),
  more: defineTabScene('More', { prepare: reportDisplayFaults }),
  display: defineTabScene('More', { prepare: reportDisplayFaults, taps: [/^Display/] }),
  'display-empty': defineTabScene('More', { scenario: 'empty', taps: [/^Display/] }),
  settings: defineTabScene('More', { taps: [/^Settings/] }),
  log: defineTabScene('More', { taps: [/^Settings/, 'Diagnostics log'] }),
  'log-empty': defineTabScene('More', { taps: [/^Settings/, 'Diagnostics log', 'Clear'] }),
};
