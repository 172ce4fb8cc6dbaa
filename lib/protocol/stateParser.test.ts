import * as fc from 'fast-check';
import { createMusicPlaylist, createSampleState } from '../../dev/server/sampleData';
import { parseAck, parseAuthError } from '../connection/results';
import { mutateArbitrarily } from '../../tests/support/arbitraries';
import { authOkSchema } from './events';
import { clockSchema } from './models';
import { createStateParser } from './stateParser';

const repeatValue = (value, count) => Array.from({ length: count }, () => value);

function parseChangedState(mutate) {
  const state = createSampleState();
  mutate(state);
  return createStateParser()(state);
}

it('ignores unknown fields and an absent timer', () => {
  const { errors } = parseChangedState((state) => {
    state.teams[0].coach = 'Ames';
    delete state.timer;
  });
  expect(errors).toEqual({});
});

it('keeps the identity of a section that did not change', () => {
  const parseState = createStateParser();
  const first = parseState(createSampleState());
  const changed = createSampleState();
  changed.music.playback.volume = 10;
  expect(parseState(changed).sections.musicPlaylists).toBe(first.sections.musicPlaylists);
});

it.each([
  ['scores', 'invalid', (state) => (state.teams[0].score = '2')],
  ['scores', 'invalid', (state) => (state.teams[0].score = 1e21)],
  ['teams', 'invalid', (state) => (state.teams[0].id = state.teams[1].id)],
  ['clock', 'invalid', (state) => (state.clock.elapsedMs = -1)],
  ['rosters', 'invalid', (state) => delete state.teams[1].players],
  [
    'rosters',
    'overLimit',
    (state) => (state.teams[0].players = repeatValue(state.teams[0].players[0], 201)),
  ],
  ['displays', 'overLimit', (state) => (state.displays = repeatValue(state.displays[0], 51))],
  [
    'banners',
    'overLimit',
    (state) => (state.media.banners = repeatValue(state.media.banners[0], 501)),
  ],
  [
    'musicPlaylists',
    'overLimit',
    (state) =>
      (state.music.playlists = [createMusicPlaylist('all', 'All', repeatValue('Track', 50_001))]),
  ],
])('confines a fault to %s, as %s', (section, error, mutate) => {
  expect(parseChangedState(mutate).errors).toEqual({ [section]: error });
});

it('keeps a team whose colour is invalid', () => {
  const { sections } = parseChangedState((state) => (state.teams[0].colour = 'reddish'));
  expect(sections.teams.home.colour).toBe('#808080');
});

it('yields the server’s own score or none, whatever is changed in a state', () => {
  const parseState = createStateParser();
  fc.assert(
    fc.property(mutateArbitrarily(createSampleState()), (state) => {
      const { scores } = parseState(state).sections;
      if (!scores) return;
      expect([scores.home, scores.away]).toEqual(state.teams.map(({ score }) => score));
      expect(`${scores.home} ${scores.away}`).toMatch(/^\d{1,3} \d{1,3}$/);
    }),
    { numRuns: 1000 },
  );
});

it.each([
  ['state', createStateParser()],
  ['tick', (payload) => clockSchema.safeParse(payload)],
  ['ack', parseAck],
  ['auth:ok', (payload) => authOkSchema.safeParse(payload)],
  ['auth:error', parseAuthError],
])('returns a result for any %s payload', (_event, parsePayload) => {
  fc.assert(
    fc.property(fc.anything(), (payload) => void expect(parsePayload(payload)).toBeDefined()),
  );
});
