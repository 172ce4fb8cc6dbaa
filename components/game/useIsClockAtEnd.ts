import { isClockAtEnd } from '../../lib/domain/clock';
import { useStoreValue } from '../../lib/runtime/hooks';

/** True when the stopped clock, or the timer that it shows, cannot run any further. */
export function useIsClockAtEnd(): boolean {
  const step = useStoreValue('scoreboard', ({ timer }) => timer?.sequence.steps[timer.stepIndex]);
  return useStoreValue(
    'clock',
    ({ tracker }) => !!tracker && !tracker.anchor.running && isClockAtEnd(tracker.anchor, step),
  );
}
