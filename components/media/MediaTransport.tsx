import type { MediaPlaylist } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';
import { PlayerCard } from './PlayerCard';

export function MediaTransport({ playlist }: { playlist: MediaPlaylist }) {
  const { submitCommand } = useRuntime();
  const { items, currentIndex, playing } = playlist;
  const item = items[currentIndex];
  const params = { playlistId: playlist.id };
  return (
    <PlayerCard
      title={item?.title ?? playlist.name}
      subtitle={item ? `${currentIndex + 1} of ${items.length}` : 'Not started'}
      isPlaying={playing}
      commands={{
        play: { type: 'media.play', params },
        pause: { type: 'media.pause', params },
        previous: { type: 'media.previous', params },
        next: { type: 'media.next', params },
      }}
      trailingControl={
        <Button
          title="Stop"
          icon="stop"
          variant="outlined"
          isSmall
          hasLimitedScale
          sendsCommand
          onPress={() => submitCommand({ type: 'media.stop', params: {} })}
        />
      }
    />
  );
}
