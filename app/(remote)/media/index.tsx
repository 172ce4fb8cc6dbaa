import { MediaScreen } from '../../../components/media/MediaScreen';

export default function MediaRoute() {
  return <MediaScreen pane="list" />;
}
