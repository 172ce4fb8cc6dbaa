import * as z from 'zod';

const MAX_PIN_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 30_000;

export const pinLockoutSchema = z.object({
  failedAttemptCount: z.int().min(0),
  lockedAt: z.number().nullable(),
});
type PinLockout = z.infer<typeof pinLockoutSchema>;

export const NO_PIN_LOCKOUT: PinLockout = { failedAttemptCount: 0, lockedAt: null };

export function recordFailedAttempt(lockout: PinLockout, now: number): PinLockout {
  const failedAttemptCount = lockout.failedAttemptCount + 1;
  return failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT
    ? { failedAttemptCount: 0, lockedAt: now }
    : { failedAttemptCount, lockedAt: null };
}

/** Returns the wall-clock time at which the lockout ends, or null when there is none. */
export function getLockoutEnd({ lockedAt }: PinLockout, now: number): number | null {
  // A `lockedAt` in the future means that the phone's clock was set back.
  if (lockedAt === null || now < lockedAt || now >= lockedAt + LOCKOUT_MS) return null;
  return lockedAt + LOCKOUT_MS;
}

export function getRemainingAttemptCount(lockout: PinLockout): number {
  return MAX_PIN_ATTEMPT_COUNT - lockout.failedAttemptCount;
}
