import * as z from 'zod';

const MAX_PIN_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 30_000;

export const pinLockoutSchema = z.object({
  failedAttemptCount: z.int().min(0),
  lockedAt: z.number().nullable(),
});
export type PinLockout = z.infer<typeof pinLockoutSchema>;

export const NO_PIN_LOCKOUT: PinLockout = { failedAttemptCount: 0, lockedAt: null };

export function recordFailedAttempt(lockout: PinLockout, now: number): PinLockout {
  const failedAttemptCount = lockout.failedAttemptCount + 1;
  return failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT
    ? { failedAttemptCount: 0, lockedAt: now }
    : { failedAttemptCount, lockedAt: null };
}

/** A `lockedAt` far in the future means the phone's clock was set back; that lockout has ended. */
export function getLockoutRemainingMs({ lockedAt }: PinLockout, now: number): number {
  if (lockedAt === null || Math.abs(now - lockedAt) >= LOCKOUT_MS) return 0;
  return LOCKOUT_MS - Math.max(0, now - lockedAt);
}

export function getRemainingAttemptCount(lockout: PinLockout): number {
  return MAX_PIN_ATTEMPT_COUNT - lockout.failedAttemptCount;
}
