import type { WireState } from '../../lib/protocol/models';
import { SERVER_VERSION } from './identity';
import { createMusicPlaylist, createSampleState } from './sampleData';

const LARGE_TRACK_COUNT = 5000;
const LARGE_SQUAD_SIZE = 25;
const TITLE_ADJECTIVES = 'Golden Électrique Northern Restless Última Midnight Wild'.split(' ');
const TITLE_NOUNS = 'Anthem Parade Derby Señorita Terrace Volley Chorus Winger Café'.split(' ');

function createEmptyState(): WireState {
  const state = createSampleState();
  state.teams.forEach((team) => (team.players = []));
  state.media = { playlists: [], banners: [] };
  state.music.playlists = [];
  state.displays = [];
  return state;
}

function createLargeState(): WireState {
  const state = createSampleState();
  for (const team of state.teams) {
    for (let number = team.players.length + 1; number <= LARGE_SQUAD_SIZE; number += 1) {
      team.players.push({ id: `${team.id}-${number}`, number, name: `Trialist ${number}` });
    }
  }
  const titles = Array.from({ length: LARGE_TRACK_COUNT }, (_, index) => {
    const adjective = TITLE_ADJECTIVES[index % TITLE_ADJECTIVES.length];
    return `${adjective} ${TITLE_NOUNS[index % TITLE_NOUNS.length]} ${index + 1}`;
  });
  state.music.playlists.push(createMusicPlaylist('library', 'Full library', titles));
  for (let number = 1; number <= 100; number += 1) {
    state.media.banners.push({ id: `advert-${number}`, name: `Advert ${number}`, visible: false });
  }
  return state;
}

export const SCENARIOS = {
  default: { createState: createSampleState, version: SERVER_VERSION },
  empty: { createState: createEmptyState, version: SERVER_VERSION },
  large: { createState: createLargeState, version: SERVER_VERSION },
  'old-version': { createState: createSampleState, version: '0.9.2' },
};

export type ScenarioName = keyof typeof SCENARIOS;
