import {
  getById,
  Refusal,
  type Board,
  type CommandHandlers,
  type CommandTypeWithPrefix,
} from './board';

const ITEM_DURATIONS_MS = { image: 8000, video: 20_000 };

function getPlaylist({ state }: Board, playlistId: string) {
  const playlist = getById(state.media.playlists, playlistId, 'playlist');
  if (playlist.items.length === 0) throw new Refusal('That playlist is empty.');
  return playlist;
}

function moveByOffset(board: Board, playlistId: string, offset: number) {
  const playlist = getPlaylist(board, playlistId);
  const itemCount = playlist.items.length;
  playlist.currentIndex = (playlist.currentIndex + offset + itemCount) % itemCount;
  board.mediaElapsedMs = 0;
}

/** Returns true when the item changed. */
export function advanceMedia(board: Board, durationMs: number): boolean {
  const playlist = board.state.media.playlists.find(({ playing }) => playing);
  const item = playlist?.items[playlist.currentIndex];
  if (!playlist || !item) return false;
  board.mediaElapsedMs += durationMs;
  if (board.mediaElapsedMs < ITEM_DURATIONS_MS[item.type]) return false;
  moveByOffset(board, playlist.id, 1);
  return true;
}

export const MEDIA_HANDLERS: CommandHandlers<CommandTypeWithPrefix<'media' | 'banner'>> = {
  'media.play'(board, { playlistId, itemIndex }) {
    const playlist = getPlaylist(board, playlistId);
    if (itemIndex !== undefined) {
      if (!playlist.items[itemIndex]) throw new Refusal('That item is no longer in the playlist.');
      playlist.currentIndex = itemIndex;
      board.mediaElapsedMs = 0;
    }
    board.state.media.playlists.forEach((other) => (other.playing = other === playlist));
    board.mediaPlaylistId = playlistId;
  },
  'media.pause'(board, { playlistId }) {
    getPlaylist(board, playlistId).playing = false;
  },
  'media.next': (board, { playlistId }) => moveByOffset(board, playlistId, 1),
  'media.previous': (board, { playlistId }) => moveByOffset(board, playlistId, -1),
  'media.stop'(board) {
    for (const playlist of board.state.media.playlists) {
      Object.assign(playlist, { playing: false, currentIndex: 0 });
    }
    board.mediaPlaylistId = null;
    board.mediaElapsedMs = 0;
  },
  'banner.set'({ state }, { bannerId, visible }) {
    getById(state.media.banners, bannerId, 'banner').visible = visible;
  },
};
