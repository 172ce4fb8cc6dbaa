import { formatTime } from '../../lib/domain/time';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Numerals } from '../ui/Numerals';

/** The only component that renders when the clock advances. */
export function ClockDigits({ size }: { size: number }) {
  const seconds = useStoreValue('clock', ({ displaySeconds }) => displaySeconds);
  return (
    <Numerals role="timer" size={size} tone="clockDigits">
      {seconds === null ? '–:––' : formatTime(seconds)}
    </Numerals>
  );
}
