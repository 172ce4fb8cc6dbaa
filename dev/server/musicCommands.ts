import type { MusicPlaylist } from '../../lib/protocol/models';
import {
  getById,
  Refusal,
  type Board,
  type CommandHandlers,
  type CommandTypeWithPrefix,
} from './board';

/** In a shuffled queue `firstTrackId` leads, so that every other track follows it once. */
function createTrackQueue(playlist: MusicPlaylist, shuffle: boolean, firstTrackId?: string | null) {
  const trackIds = playlist.tracks.map(({ id }) => id);
  if (!shuffle) return trackIds;
  return trackIds
    .map((id) => ({ id, sortKey: id === firstTrackId ? -1 : Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ id }) => id);
}

/** Past either end of the queue it wraps when `loop` is on; past the last track it otherwise stops. */
function moveByOffset(board: Board, offset: number) {
  const { playback } = board.state.music;
  const { trackQueue } = board;
  if (!playback.trackId) throw new Refusal('Choose a playlist first.');

  const index = trackQueue.indexOf(playback.trackId) + offset;
  const wrappedIndex = (index + trackQueue.length) % trackQueue.length;
  if (index >= trackQueue.length && !playback.loop) playback.playing = false;
  playback.trackId = trackQueue[index < 0 && !playback.loop ? 0 : wrappedIndex] ?? null;
  board.trackElapsedMs = 0;
}

/** Returns true when the track changed. */
export function advanceMusic(board: Board, durationMs: number): boolean {
  const { playlists, playback } = board.state.music;
  if (!playback.playing) return false;
  const playlist = playlists.find(({ id }) => id === playback.playlistId);
  const track = playlist?.tracks.find(({ id }) => id === playback.trackId);
  board.trackElapsedMs += durationMs;
  if (!track || board.trackElapsedMs < track.durationSec * 1000) return false;
  moveByOffset(board, 1);
  return true;
}

export const MUSIC_HANDLERS: CommandHandlers<CommandTypeWithPrefix<'music'>> = {
  'music.play'(board, { playlistId, trackId }) {
    const { playlists, playback } = board.state.music;
    if (playlistId === undefined && trackId === undefined) {
      if (!playback.trackId) throw new Refusal('Choose a playlist first.');
    } else {
      const playlist = getById(playlists, playlistId ?? playback.playlistId, 'playlist');
      if (playlist.tracks.length === 0) throw new Refusal('That playlist is empty.');
      if (trackId !== undefined) getById(playlist.tracks, trackId, 'track');
      board.trackQueue = createTrackQueue(playlist, playback.shuffle, trackId);
      board.trackElapsedMs = 0;
      playback.playlistId = playlist.id;
      playback.trackId = trackId ?? board.trackQueue[0] ?? null;
    }
    playback.playing = true;
  },
  'music.pause'({ state }) {
    state.music.playback.playing = false;
  },
  'music.next': (board) => moveByOffset(board, 1),
  'music.previous': (board) => moveByOffset(board, -1),
  'music.volume'({ state }, { volume }) {
    state.music.playback.volume = volume;
  },
  'music.setShuffle'(board, { enabled }) {
    const { playlists, playback } = board.state.music;
    const playlist = playlists.find(({ id }) => id === playback.playlistId);
    playback.shuffle = enabled;
    if (playlist) board.trackQueue = createTrackQueue(playlist, enabled, playback.trackId);
  },
  'music.setLoop'({ state }, { enabled }) {
    state.music.playback.loop = enabled;
  },
};
