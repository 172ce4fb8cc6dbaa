import { useStoreValue } from '../../lib/runtime/hooks';
import { PlayerLayout } from '../media/PlayerLayout';
import { ListDetail, type Pane } from '../ui/ListDetail';
import { useListDetail } from '../ui/useListDetail';
import { MusicLibrary } from './MusicLibrary';
import { NowPlayingBar } from './NowPlayingBar';
import { TrackList } from './TrackList';

export function MusicScreen({ pane }: { pane: Pane }) {
  const playlists = useStoreValue('scoreboard', ({ musicPlaylists }) => musicPlaylists);
  const { detailItem, detailLevel, highlightedId, selectItem } = useListDetail({
    pane,
    items: playlists,
    selectionKey: 'musicPlaylistId',
    detailRoute: '/music/playlist',
    removalNotice: 'That playlist was removed in the desktop program.',
  });
  return (
    <PlayerLayout
      player={playlists?.length !== 0 && <NowPlayingBar openPlaylistId={detailItem?.id} />}
    >
      <ListDetail
        pane={pane}
        list={
          <MusicLibrary playlists={playlists} highlightedId={highlightedId} onSelect={selectItem} />
        }
        detail={
          detailItem && (
            <TrackList key={detailItem.id} playlist={detailItem} headerLevel={detailLevel} />
          )
        }
      />
    </PlayerLayout>
  );
}
