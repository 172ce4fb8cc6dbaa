import { TimerScreen } from '../../../components/timer/TimerScreen';

export default function SequenceRoute() {
  return <TimerScreen pane="detail" />;
}
