import { formatCount } from '../../lib/domain/text';
import { formatTotalDuration, getTrackSeconds } from '../../lib/domain/time';
import type { MusicPlaylist } from '../../lib/protocol/models';

export function describePlaylist({ tracks }: MusicPlaylist): string {
  const trackCount = formatCount(tracks.length, 'track');
  const totalSeconds = tracks.reduce(
    (total, track) => total + getTrackSeconds(track.durationSec),
    0,
  );
  return totalSeconds > 0 ? `${trackCount} · ${formatTotalDuration(totalSeconds)}` : trackCount;
}
