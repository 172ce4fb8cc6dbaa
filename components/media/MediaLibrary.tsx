import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { formatCount } from '../../lib/domain/text';
import type { Banner, MediaPlaylist } from '../../lib/protocol/models';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { getName, useSearch } from '../ui/useSearch';
import { VirtualList } from '../ui/VirtualList';
import { BannerRow } from './BannerRow';
import { NoPlaylistsMessage, PlaylistRow } from './PlaylistRow';

interface MediaLibraryProps {
  playlists: MediaPlaylist[] | undefined;
  highlightedId: string | undefined;
  onSelect: (playlistId: string) => void;
}

function isBanner(entry: MediaPlaylist | Banner | undefined): entry is Banner {
  return !!entry && 'visible' in entry;
}

/** Playlists, then banners, in one virtualised list with one search field. */
export function MediaLibrary({ playlists, highlightedId, onSelect }: MediaLibraryProps) {
  const banners = useStoreValue('scoreboard', (scoreboard) => scoreboard.banners);
  const entries = [...(playlists ?? []), ...(banners ?? [])];
  const { matches, searchField, noMatchesMessage } = useSearch(entries, getName);

  function renderEntry(entry: MediaPlaylist | Banner, rowIndex: number) {
    const row = isBanner(entry) ? (
      <BannerRow banner={entry} />
    ) : (
      <PlaylistRow
        icon="images"
        name={entry.name}
        summary={formatCount(entry.items.length, 'item')}
        isPlaying={entry.playing}
        isSelected={entry.id === highlightedId}
        onPress={() => onSelect(entry.id)}
      />
    );
    const startsSection =
      rowIndex === 0 || isBanner(entry) !== isBanner(matches[rowIndex - 1]?.item);
    if (!startsSection) return row;
    return (
      <View style={rowIndex > 0 && styles.laterSection}>
        <Section title={isBanner(entry) ? 'Banners' : 'Playlists'}>{row}</Section>
      </View>
    );
  }

  const playlistsMessage = playlists ? (
    <NoPlaylistsMessage icon="images" />
  ) : (
    <SectionErrorMessage section="mediaPlaylists" />
  );
  const bannersMessage = (
    <View style={styles.laterSection}>
      <Section title="Banners">
        {banners ? (
          <AppText tone="subdued">No banners in the desktop program yet.</AppText>
        ) : (
          <SectionErrorMessage section="banners" />
        )}
      </Section>
    </View>
  );

  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title="Media" level="root" />
      {searchField}
      <VirtualList
        data={matches}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item: { item }, index }) => renderEntry(item, index)}
        ListHeaderComponent={playlists?.length ? null : playlistsMessage}
        ListFooterComponent={banners?.length ? null : bannersMessage}
        ListEmptyComponent={noMatchesMessage || null}
      />
    </View>
  );
}

const styles = StyleSheet.create({ laterSection: { marginTop: SPACE.md } });
