import { MusicScreen } from '../../../components/music/MusicScreen';

export default function MusicRoute() {
  return <MusicScreen pane="list" />;
}
