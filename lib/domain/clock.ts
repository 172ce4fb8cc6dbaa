import { CLOCK_MS_RANGE, CLOCK_SECONDS_RANGE } from '../protocol/limits';
import type { Clock, Direction, TimerStep } from '../protocol/models';
import { clampToRange } from './numbers';

/** Below 1, so the projection trails the server and a later sample never moves it backwards. */
const PROJECTION_RATE = 0.999;
/** Ticks are about 1 s apart; a smaller advance means the clock was set back between them. */
const MIN_TICK_ADVANCE_MS = 500;
/** A new anchor further than this from the projection is a correction, not network jitter. */
const CORRECTION_THRESHOLD_MS = 500;

export const DIRECTION_OPTIONS: { value: Direction; label: string }[] = [
  { value: 'up', label: 'Count up' },
  { value: 'down', label: 'Count down' },
];

type ClockSample = Pick<Clock, 'running' | 'direction' | 'valueMs'>;

/** The clock's value at the local time `anchoredAt`. */
export interface ClockAnchor extends ClockSample {
  anchoredAt: number;
}

export interface ClockTracker {
  anchor: ClockAnchor;
  lastSampleMs: number;
  lastTickMs: number | null;
  /** Increases whenever the clock is started, stopped, reversed or set. */
  revision: number;
}

function getSign(direction: Direction): number {
  return direction === 'up' ? 1 : -1;
}

/** Returns the value of `clock` after `durationMs` of real time. */
export function advanceClock(clock: ClockSample, durationMs: number): number {
  const advanceMs = clock.running ? Math.max(0, durationMs) : 0;
  return clampToRange(clock.valueMs + getSign(clock.direction) * advanceMs, CLOCK_MS_RANGE);
}

/** The value at `now`, at the real rate. `projectClock` is the slightly slower one on screen. */
export function getClockValueAt(anchor: ClockAnchor, now: number): number {
  return advanceClock(anchor, now - anchor.anchoredAt);
}

export function projectClock(anchor: ClockAnchor, now: number): number {
  return advanceClock(anchor, (now - anchor.anchoredAt) * PROJECTION_RATE);
}

/** A count-up rounds down and a countdown rounds up, so 0:00 shows only once time is over. */
export function toDisplaySeconds(valueMs: number, direction: Direction): number {
  const seconds = direction === 'up' ? Math.floor(valueMs / 1000) : Math.ceil(valueMs / 1000);
  return clampToRange(seconds, CLOCK_SECONDS_RANGE);
}

/** True when the clock cannot advance. A count-up that shows `timerStep` ends with that step. */
export function isClockAtEnd(
  { valueMs, direction }: Omit<ClockSample, 'running'>,
  timerStep?: TimerStep,
): boolean {
  const endMs = timerStep ? timerStep.durationSec * 1000 : CLOCK_MS_RANGE.max;
  return direction === 'up' ? valueMs >= endMs : valueMs <= CLOCK_MS_RANGE.min;
}

/** Returns the delay until the displayed second changes, or null when it will not change. */
export function getDelayToNextSecond(anchor: ClockAnchor, now: number): number | null {
  const { direction } = anchor;
  const valueMs = projectClock(anchor, now);
  if (!anchor.running || isClockAtEnd({ valueMs, direction })) return null;
  const nextValueMs = (toDisplaySeconds(valueMs, direction) + getSign(direction)) * 1000;
  return Math.ceil(Math.abs(nextValueMs - valueMs) / PROJECTION_RATE);
}

/**
 * Applies a server sample. The anchor is kept when the sample only arrived late: anchoring on every
 * sample would repeat seconds under jitter, and a fixed deadband would miss 1 s corrections.
 */
export function trackClockSample(
  tracker: ClockTracker | null,
  sample: ClockSample,
  source: 'state' | 'tick',
  now: number,
): ClockTracker {
  const { running, direction, valueMs } = sample;
  const anchor = { running, direction, valueMs, anchoredAt: now };
  const tickMs = source === 'tick' ? valueMs : null;
  const revisedTracker = {
    anchor,
    lastSampleMs: valueMs,
    lastTickMs: tickMs,
    revision: (tracker?.revision ?? 0) + 1,
  };

  if (tracker?.anchor.running !== running || tracker.anchor.direction !== direction) {
    return revisedTracker;
  }
  if (!running) return valueMs === tracker.anchor.valueMs ? tracker : revisedTracker;

  const sign = getSign(direction);
  const leadMs = sign * (valueMs - projectClock(tracker.anchor, now));
  const isBehindLastSample = sign * (valueMs - tracker.lastSampleMs) < 0;
  const isShortTick =
    tickMs !== null &&
    tracker.lastTickMs !== null &&
    sign * (tickMs - tracker.lastTickMs) < MIN_TICK_ADVANCE_MS;
  const replacesAnchor = leadMs > 0 || isBehindLastSample || isShortTick;

  if (replacesAnchor && Math.abs(leadMs) > CORRECTION_THRESHOLD_MS) return revisedTracker;
  return {
    anchor: replacesAnchor ? anchor : tracker.anchor,
    lastSampleMs: valueMs,
    lastTickMs: tickMs ?? tracker.lastTickMs,
    revision: tracker.revision,
  };
}
