import { useStoreValue } from '../../lib/runtime/hooks';
import { ListDetail, type Pane } from '../ui/ListDetail';
import { useListDetail } from '../ui/useListDetail';
import { MediaLibrary } from './MediaLibrary';
import { MediaPlaylistDetail } from './MediaPlaylistDetail';

export function MediaScreen({ pane }: { pane: Pane }) {
  const playlists = useStoreValue('scoreboard', ({ mediaPlaylists }) => mediaPlaylists);
  const { detailItem, detailLevel, highlightedId, selectItem } = useListDetail({
    pane,
    items: playlists,
    selectionKey: 'mediaPlaylistId',
    detailRoute: '/media/playlist',
    removalNotice: 'That playlist was removed in the desktop program.',
  });
  return (
    <ListDetail
      pane={pane}
      list={
        <MediaLibrary playlists={playlists} highlightedId={highlightedId} onSelect={selectItem} />
      }
      detail={
        detailItem && (
          <MediaPlaylistDetail
            key={detailItem.id}
            playlist={detailItem}
            headerLevel={detailLevel}
          />
        )
      }
    />
  );
}
