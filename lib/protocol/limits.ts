import * as z from 'zod';

/** Inclusive integer bounds. */
export interface Range {
  min: number;
  max: number;
}

export const SCORE_RANGE: Range = { min: 0, max: 999 };
export const CLOCK_SECONDS_RANGE: Range = { min: 0, max: 199 * 60 + 59 };
export const CLOCK_MS_RANGE: Range = { min: 0, max: CLOCK_SECONDS_RANGE.max * 1000 };
export const PERIOD_RANGE: Range = { min: 1, max: 9 };
export const STOPPAGE_MINUTES_RANGE: Range = { min: 0, max: 30 };
export const STEP_COUNT_RANGE: Range = { min: 1, max: 20 };
export const STEP_SECONDS_RANGE: Range = { min: 1, max: CLOCK_SECONDS_RANGE.max };
export const ROUND_COUNT_RANGE: Range = { min: 1, max: 10 };
export const VOLUME_RANGE: Range = { min: 0, max: 100 };

export const DEFAULT_ROUND_COUNT = 5;
export const MAX_KICK_COUNT = 200;
export const MAX_PLAYER_COUNT = 200;
export const MAX_DISPLAY_COUNT = 50;
export const MAX_BANNER_COUNT = 500;
export const MAX_LIBRARY_ENTRY_COUNT = 50_000;

/** The longest expected delay between a command's ack and the `state` that it causes. */
export const BROADCAST_DELAY_MS = 500;

export function createIntegerSchema({ min, max }: Range) {
  return z.int().min(min).max(max);
}
