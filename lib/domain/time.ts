import { CLOCK_SECONDS_RANGE, STEP_SECONDS_RANGE } from '../protocol/limits';
import { isInRange, parseInteger } from './numbers';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MAX_TRACK_SECONDS = 24 * 60 * 60;

export const MINUTES_RANGE = { min: 0, max: Math.floor(CLOCK_SECONDS_RANGE.max / 60) };
export const SECONDS_RANGE = { min: 0, max: 59 };

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `totalSeconds` as m:ss. */
export function formatTime(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}

/** Returns whole seconds, or 0 for a `durationSec` that no track can have. */
export function getTrackSeconds(durationSec: number): number {
  return isInRange(durationSec, { min: 0, max: MAX_TRACK_SECONDS }) ? Math.round(durationSec) : 0;
}

export function formatTotalDuration(totalSeconds: number): string {
  if (totalSeconds < 60) return `${totalSeconds} s`;
  const minutes = Math.round(totalSeconds / 60);
  return minutes < 120 ? `${minutes} min` : `${Math.round(minutes / 60)} h`;
}

export function formatAge(ageMs: number): string {
  const seconds = Math.floor(ageMs / 1000);
  if (seconds < 2) return 'just now';
  if (seconds < 60) return `${seconds} s ago`;
  if (seconds < 3600) return `${Math.floor(seconds / 60)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(seconds / 3600)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

export function formatTimeOfDay(date: Date): string {
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Describes `date` relative to `now`, in local calendar days. */
export function formatDay(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'today';
  if (date.toDateString() === yesterday.toDateString()) return 'yesterday';
  const day = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  return now.getTime() - date.getTime() < 300 * DAY_MS ? day : `${day} ${date.getFullYear()}`;
}

export type DurationResult =
  { ok: true; durationSec: number } | { ok: false; field: 'minutes' | 'seconds'; message: string };

/** Parses a timer step's two duration fields. An empty field counts as 0. */
export function parseStepDuration(minutesText: string, secondsText: string): DurationResult {
  const minutes = parseInteger(minutesText.trim() || '0', MINUTES_RANGE);
  if (!minutes.ok) return { ...minutes, field: 'minutes' };
  const seconds = parseInteger(secondsText.trim() || '0', SECONDS_RANGE);
  if (!seconds.ok) return { ...seconds, field: 'seconds' };

  const durationSec = minutes.value * 60 + seconds.value;
  if (durationSec < STEP_SECONDS_RANGE.min) {
    return { ok: false, field: 'seconds', message: 'A step lasts at least 1 second.' };
  }
  return { ok: true, durationSec };
}
