import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 200;

function subscribeToTime(onChange: () => void) {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the whole seconds left until the wall-clock time from `getEnd`, or 0 when it is null. */
export function useSecondsUntil(getEnd: (now: number) => number | null): number {
  return useSyncExternalStore(subscribeToTime, () => {
    const now = Date.now();
    return Math.max(0, Math.ceil(((getEnd(now) ?? now) - now) / 1000));
  });
}
