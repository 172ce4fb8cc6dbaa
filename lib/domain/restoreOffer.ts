import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { SIDES, sideSchema } from '../protocol/models';
import { advanceClock, toDisplaySeconds } from './clock';
import { isSameRecentMatch, snapshotSchema, type Snapshot } from './snapshot';
import { formatTime, MINUTE_MS } from './time';

const CLOCK_TOLERANCE_MS = 5000;

export const restoreOfferSchema = z.object({
  snapshot: snapshotSchema,
  /** Sides whose score this phone has sent, so that its own restore does not withdraw the offer. */
  sentSides: z.array(sideSchema),
});
export type RestoreOffer = z.infer<typeof restoreOfferSchema>;

function isAtMatchStart({ scores, period, matchClock, shootout }: Snapshot): boolean {
  if (scores.home > 0 || scores.away > 0 || period > 1 || shootout) return false;
  if (!matchClock) return true;
  if (matchClock.running) return false;
  // A countdown starts at the period's length, which is a whole number of minutes.
  return matchClock.direction === 'up'
    ? matchClock.valueMs === 0
    : matchClock.valueMs % MINUTE_MS === 0;
}

/** Returns the snapshot's match clock value at `now`, or null when it has no match clock. */
export function getRestoredClockMs({ matchClock, savedAt }: Snapshot, now: number): number | null {
  return matchClock && advanceClock(matchClock, now - savedAt);
}

function isRestored(saved: Snapshot, current: Snapshot): boolean {
  const savedClockMs = getRestoredClockMs(saved, current.savedAt);
  const isClockRestored =
    savedClockMs === null ||
    (current.matchClock !== null &&
      current.matchClock.running === saved.matchClock?.running &&
      Math.abs(current.matchClock.valueMs - savedClockMs) < CLOCK_TOLERANCE_MS);
  return (
    isClockRestored &&
    saved.period === current.period &&
    isEqual(saved.scores, current.scores) &&
    isEqual(saved.shootout, current.shootout)
  );
}

/** Compares the snapshot from before a connection with the first one taken on it. */
export function createRestoreOffer(saved: Snapshot, current: Snapshot): RestoreOffer | null {
  const hasLostMatch =
    isSameRecentMatch(saved, current) && isAtMatchStart(current) && !isAtMatchStart(saved);
  return hasLostMatch ? { snapshot: saved, sentSides: [] } : null;
}

/** True when a score on the board is neither 0 nor one that this phone's restore sent. */
export function hasConflictingScore(offer: RestoreOffer, scores: Snapshot['scores']): boolean {
  return SIDES.some((side) => {
    const isOwnScore =
      offer.sentSides.includes(side) && scores[side] === offer.snapshot.scores[side];
    return scores[side] !== 0 && !isOwnScore;
  });
}

export function isRestoreOfferValid(offer: RestoreOffer, current: Snapshot): boolean {
  return (
    isSameRecentMatch(offer.snapshot, current) &&
    !hasConflictingScore(offer, current.scores) &&
    !isRestored(offer.snapshot, current)
  );
}

/** Returns the score and clock that a restore at `now` would set, such as "2–1, 70:12". */
export function describeRestore(snapshot: Snapshot, now: number): string {
  const score = `${snapshot.scores.home}–${snapshot.scores.away}`;
  const clockMs = getRestoredClockMs(snapshot, now);
  if (clockMs === null || !snapshot.matchClock) return score;
  return `${score}, ${formatTime(toDisplaySeconds(clockMs, snapshot.matchClock.direction))}`;
}
