import { View } from 'react-native';
import { formatCount } from '../../lib/domain/text';
import type { MediaPlaylist } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Badge } from '../ui/Badge';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { ScreenHeader, type HeaderLevel } from '../ui/ScreenHeader';
import { SearchableList } from '../ui/SearchableList';
import { getTitle } from '../ui/useSearch';
import { MediaTransport } from './MediaTransport';
import { PlayerLayout } from './PlayerLayout';

const ITEM_TYPES = {
  image: { name: 'Image', icon: 'image-outline' },
  video: { name: 'Video', icon: 'videocam-outline' },
} as const;

interface MediaPlaylistDetailProps {
  playlist: MediaPlaylist;
  headerLevel: HeaderLevel;
}

export function MediaPlaylistDetail({ playlist, headerLevel }: MediaPlaylistDetailProps) {
  const { submitCommand } = useRuntime();
  const currentLabel = playlist.playing ? 'Playing' : 'Current';

  const renderItem = ({ title, type }: MediaPlaylist['items'][number], itemIndex: number) => {
    const isCurrent = itemIndex === playlist.currentIndex;
    return (
      <ListRow
        icon={ITEM_TYPES[type].icon}
        title={title}
        subtitle={ITEM_TYPES[type].name}
        isSelected={isCurrent}
        accessory={
          isCurrent && <Badge text={currentLabel} tone={playlist.playing ? 'success' : 'accent'} />
        }
        statusLabel={isCurrent ? currentLabel : undefined}
        hidesChevron
        sendsCommand
        ignoresDoubleTap
        onPress={() =>
          submitCommand({ type: 'media.play', params: { playlistId: playlist.id, itemIndex } })
        }
      />
    );
  };

  return (
    <PlayerLayout player={playlist.items.length > 0 && <MediaTransport playlist={playlist} />}>
      <View style={layoutStyles.fill}>
        <ScreenHeader
          title={playlist.name}
          level={headerLevel}
          detail={formatCount(playlist.items.length, 'item')}
        />
        <SearchableList
          items={playlist.items}
          getText={getTitle}
          renderItem={renderItem}
          emptyMessage={
            <EmptyMessage
              icon="images"
              title="This playlist is empty"
              hint="Add images or videos in the desktop program."
            />
          }
        />
      </View>
    </PlayerLayout>
  );
}
