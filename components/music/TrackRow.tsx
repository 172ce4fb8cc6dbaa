import { formatTime, getTrackSeconds } from '../../lib/domain/time';
import type { MusicPlaylist } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

interface TrackRowProps {
  playlistId: string;
  track: MusicPlaylist['tracks'][number];
  number: number;
}

export function TrackRow({ playlistId, track, number }: TrackRowProps) {
  const { submitCommand } = useRuntime();
  const isCurrent = useStoreValue(
    'scoreboard',
    ({ playback }) => playback?.playlistId === playlistId && playback.trackId === track.id,
  );
  const seconds = getTrackSeconds(track.durationSec);
  const duration = seconds > 0 ? formatTime(seconds) : '';
  return (
    <ListRow
      icon={isCurrent ? 'volume-high' : undefined}
      number={number}
      title={track.title}
      accessory={
        <AppText variant="footnote" tone="subdued" hasLimitedScale>
          {duration}
        </AppText>
      }
      statusLabel={isCurrent ? `${duration}, current track` : duration}
      isSelected={isCurrent}
      hidesChevron
      sendsCommand
      ignoresDoubleTap
      onPress={() =>
        submitCommand({ type: 'music.play', params: { playlistId, trackId: track.id } })
      }
    />
  );
}
