import { View } from 'react-native';
import type { MusicPlaylist } from '../../lib/protocol/models';
import { useStoreValue } from '../../lib/runtime/hooks';
import { NoPlaylistsMessage, PlaylistRow } from '../media/PlaylistRow';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchableList } from '../ui/SearchableList';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { getName } from '../ui/useSearch';
import { describePlaylist } from './describePlaylist';

interface MusicLibraryProps {
  playlists: MusicPlaylist[] | undefined;
  highlightedId: string | undefined;
  onSelect: (playlistId: string) => void;
}

export function MusicLibrary({ playlists, highlightedId, onSelect }: MusicLibraryProps) {
  const playingId = useStoreValue(
    'scoreboard',
    ({ playback }) => playback?.playing && playback.playlistId,
  );
  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title="Music" level="root" />
      <SearchableList
        items={playlists ?? []}
        getText={getName}
        renderItem={(playlist) => (
          <PlaylistRow
            icon="musical-notes"
            name={playlist.name}
            summary={describePlaylist(playlist)}
            isPlaying={playlist.id === playingId}
            isSelected={playlist.id === highlightedId}
            onPress={() => onSelect(playlist.id)}
          />
        )}
        emptyMessage={
          playlists ? (
            <NoPlaylistsMessage icon="musical-notes" />
          ) : (
            <SectionErrorMessage section="musicPlaylists" />
          )
        }
      />
    </View>
  );
}
