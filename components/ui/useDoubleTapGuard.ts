import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that runs `handler`, unless it ran one in the last 400 ms. */
export function useDoubleTapGuard() {
  const lastTapAt = useRef(-Infinity);
  return (handler: () => void) => {
    const now = performance.now();
    if (now - lastTapAt.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAt.current = now;
    handler();
  };
}
