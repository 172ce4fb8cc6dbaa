import { TimerScreen } from '../../../components/timer/TimerScreen';

export default function TimerRoute() {
  return <TimerScreen pane="list" />;
}
