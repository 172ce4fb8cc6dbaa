import { MusicScreen } from '../../../components/music/MusicScreen';

export default function MusicPlaylistRoute() {
  return <MusicScreen pane="detail" />;
}
