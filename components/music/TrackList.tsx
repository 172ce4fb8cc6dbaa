import { View } from 'react-native';
import type { MusicPlaylist } from '../../lib/protocol/models';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenHeader, type HeaderLevel } from '../ui/ScreenHeader';
import { SearchableList } from '../ui/SearchableList';
import { getTitle } from '../ui/useSearch';
import { describePlaylist } from './describePlaylist';
import { TrackRow } from './TrackRow';

export function TrackList({
  playlist,
  headerLevel,
}: {
  playlist: MusicPlaylist;
  headerLevel: HeaderLevel;
}) {
  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title={playlist.name} level={headerLevel} detail={describePlaylist(playlist)} />
      <SearchableList
        items={playlist.tracks}
        getText={getTitle}
        renderItem={(track, index) => (
          <TrackRow playlistId={playlist.id} track={track} number={index + 1} />
        )}
        emptyMessage={
          <EmptyMessage
            icon="musical-notes"
            title="This playlist is empty"
            hint="Add tracks in the desktop program."
          />
        }
      />
    </View>
  );
}
