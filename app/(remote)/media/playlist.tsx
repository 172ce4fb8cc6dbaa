import { MediaScreen } from '../../../components/media/MediaScreen';

export default function MediaPlaylistRoute() {
  return <MediaScreen pane="detail" />;
}
