import { advanceBoard, applyCommand, parseCommand } from './applyCommand';
import { createBoard } from './board';
import { createSampleState } from './sampleData';

const TWO_STEP_SEQUENCE = {
  id: 'drill',
  name: 'Drill',
  steps: [
    { label: 'Rest', durationSec: 2, direction: 'down' },
    { label: 'Run', durationSec: 3, direction: 'up' },
  ],
};
const LONGEST_TRACK_MS = 300_000;

function createBoardAfter(...commands) {
  const board = createBoard(createSampleState());
  commands.forEach(([type, params = {}]) => applyCommand(board, { type, params }));
  return board;
}

function listPlayedTrackIds(board, trackCount) {
  return Array.from({ length: trackCount }, () => {
    const { trackId } = board.state.music.playback;
    advanceBoard(board, LONGEST_TRACK_MS);
    return trackId;
  });
}

it('rejects an unknown command type', () => {
  expect(parseCommand({ type: 'score.double', params: {} })).toBeNull();
});

it('advances a timer through its steps and stops at the last one’s end', () => {
  const board = createBoardAfter(['timer.run', { sequence: TWO_STEP_SEQUENCE }]);
  advanceBoard(board, 2000);
  advanceBoard(board, 4000);
  expect(board.state).toMatchObject({
    timer: { stepIndex: 1 },
    clock: { running: false, elapsedMs: 3000 },
  });
});

it('keeps the first saved match clock across two timers', () => {
  const runTimer = ['timer.run', { sequence: TWO_STEP_SEQUENCE }];
  const board = createBoardAfter(['clock.set', { elapsedMs: 90_000 }], runTimer, runTimer, [
    'timer.stop',
  ]);
  expect(board.state.clock).toMatchObject({ elapsedMs: 90_000, direction: 'up', running: false });
});

it('advances media to the next item', () => {
  const board = createBoardAfter(['media.play', { playlistId: 'sponsors' }]);
  advanceBoard(board, 8000);
  expect(board.state.media.playlists[0].currentIndex).toBe(1);
});

it('stops the music after the last track', () => {
  const board = createBoardAfter(['music.play', { playlistId: 'goals' }]);
  listPlayedTrackIds(board, 3);
  expect(board.state.music.playback.playing).toBe(false);
});

it('repeats the playlist with loop on', () => {
  const board = createBoardAfter(
    ['music.setLoop', { enabled: true }],
    ['music.play', { playlistId: 'goals' }],
  );
  expect(listPlayedTrackIds(board, 4)).toEqual(['goals-1', 'goals-2', 'goals-3', 'goals-1']);
});

it('plays every track once with shuffle on', () => {
  const board = createBoardAfter(
    ['music.setShuffle', { enabled: true }],
    ['music.play', { playlistId: 'warm-up' }],
  );
  expect(new Set(listPlayedTrackIds(board, 8)).size).toBe(8);
});
