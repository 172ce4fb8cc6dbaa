import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { directionSchema, kickResultSchema, scoreSchema, sideSchema } from '../protocol/models';
import { advanceClock } from './clock';
import type { Scoreboard } from './scoreboard';
import { toShootoutRecord } from './shootout';
import { MINUTE_MS } from './time';

/** How often a snapshot is saved while nothing changes. */
export const SNAPSHOT_INTERVAL_MS = 10_000;
const MAX_SNAPSHOT_AGE_MS = 30 * MINUTE_MS;

/** The match as the phone last saw it, at the wall-clock time `savedAt`. */
export const snapshotSchema = z.object({
  savedAt: z.number(),
  teamNames: z.object({ home: z.string(), away: z.string() }),
  scores: z.object({ home: scoreSchema, away: scoreSchema }),
  period: z.int(),
  stoppage: z.object({ enabled: z.boolean(), minutes: z.int() }),
  /** Null when a timer has hidden the match clock for as long as the phone has been connected. */
  matchClock: z
    .object({ running: z.boolean(), direction: directionSchema, valueMs: z.number() })
    .nullable(),
  shootout: z
    .object({ firstSide: sideSchema, regularRounds: z.int(), results: z.array(kickResultSchema) })
    .nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export function isSameRecentMatch(earlier: Snapshot, current: Snapshot): boolean {
  const ageMs = current.savedAt - earlier.savedAt;
  return (
    ageMs >= 0 && ageMs <= MAX_SNAPSHOT_AGE_MS && isEqual(earlier.teamNames, current.teamNames)
  );
}

/** Returns the match clock that a timer hides: the previous snapshot's, stopped. */
function getHiddenMatchClock(previous: Snapshot | undefined, current: Snapshot) {
  if (!previous?.matchClock || !isSameRecentMatch(previous, current)) return null;
  const ageMs = current.savedAt - previous.savedAt;
  const missedTimerStart = previous.matchClock.running && ageMs > 2 * SNAPSHOT_INTERVAL_MS;
  if (missedTimerStart || previous.period !== current.period) return null;
  const valueMs = advanceClock(previous.matchClock, ageMs);
  return { ...previous.matchClock, running: false, valueMs };
}

/** Returns null while a section that the snapshot needs is unusable. */
export function createSnapshot(
  scoreboard: Scoreboard,
  clockValueMs: number,
  previous: Snapshot | undefined,
  now: number,
): Snapshot | null {
  const { teams, scores, clock, timer, shootout } = scoreboard;
  if (!teams || !scores || !clock) return null;

  const snapshot: Snapshot = {
    savedAt: now,
    teamNames: { home: teams.home.name, away: teams.away.name },
    scores,
    period: clock.period,
    stoppage: { enabled: clock.stoppageEnabled, minutes: clock.stoppageMin },
    matchClock: { running: clock.running, direction: clock.direction, valueMs: clockValueMs },
    shootout: shootout ? toShootoutRecord(shootout, teams) : null,
  };
  if (timer === null) return snapshot;
  return { ...snapshot, matchClock: getHiddenMatchClock(previous, snapshot) };
}
