import { Badge } from '../ui/Badge';
import { EmptyMessage } from '../ui/EmptyMessage';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface PlaylistRowProps {
  icon: IconName;
  name: string;
  summary: string;
  isPlaying: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A media or music playlist. */
export function PlaylistRow({ name, summary, isPlaying, ...rowProps }: PlaylistRowProps) {
  return (
    <ListRow
      title={name}
      subtitle={summary}
      accessory={isPlaying && <Badge text="Playing" tone="success" icon="play" />}
      statusLabel={isPlaying ? 'playing' : undefined}
      {...rowProps}
    />
  );
}

export function NoPlaylistsMessage({ icon }: { icon: IconName }) {
  return (
    <EmptyMessage
      icon={icon}
      title="No playlists in the desktop program yet."
      hint="Make one on the computer, and it appears here."
    />
  );
}
