import * as z from 'zod';
import { createClockSetCommand, type Command } from '../protocol/commands';
import { createIntegerSchema, PERIOD_RANGE } from '../protocol/limits';
import type { Direction } from '../protocol/models';
import { MINUTE_MS, MINUTES_RANGE } from './time';

const EXTRA_PERIOD_COUNT = 2;

export const PERIOD_COUNT_RANGE = { min: 1, max: PERIOD_RANGE.max - EXTRA_PERIOD_COUNT };
export const PERIOD_MINUTES_RANGE = { min: 1, max: 90 };
export const EXTRA_MINUTES_RANGE = { min: 0, max: 30 };

export const matchFormatSchema = z
  .object({
    periodCount: createIntegerSchema(PERIOD_COUNT_RANGE),
    periodMinutes: createIntegerSchema(PERIOD_MINUTES_RANGE),
    /** The length of each extra period; 0 for a match without extra time. */
    extraMinutes: createIntegerSchema(EXTRA_MINUTES_RANGE),
  })
  .refine(
    ({ periodCount, periodMinutes, extraMinutes }) =>
      periodCount * periodMinutes + EXTRA_PERIOD_COUNT * extraMinutes <= MINUTES_RANGE.max,
    `The clock stops at 199:59, so a match with extra time can last ${MINUTES_RANGE.max} minutes at most.`,
  );
export type MatchFormat = z.infer<typeof matchFormatSchema>;

export const DEFAULT_MATCH_FORMAT: MatchFormat = {
  periodCount: 2,
  periodMinutes: 45,
  extraMinutes: 15,
};

export function hasPeriod(format: MatchFormat, period: number): boolean {
  return period <= format.periodCount + (format.extraMinutes > 0 ? EXTRA_PERIOD_COUNT : 0);
}

/** A count-up starts where the earlier periods end; a countdown starts at the period's length. */
export function getPeriodStartMs(
  format: MatchFormat,
  period: number,
  direction: Direction,
): number {
  const { periodCount, periodMinutes, extraMinutes } = format;
  if (direction === 'down') {
    return (period > periodCount ? extraMinutes : periodMinutes) * MINUTE_MS;
  }
  const earlierRegularCount = Math.min(period - 1, periodCount);
  const earlierExtraCount = period - 1 - earlierRegularCount;
  return (earlierRegularCount * periodMinutes + earlierExtraCount * extraMinutes) * MINUTE_MS;
}

/** `clock.setPeriod` is last, so that repeating Next period after a failure cannot skip a period. */
export function createPeriodCommands(
  format: MatchFormat,
  period: number,
  direction: Direction,
): Command[] {
  return [
    { type: 'clock.stop', params: {} },
    { type: 'stoppage.set', params: { enabled: false, minutes: 0 } },
    createClockSetCommand(getPeriodStartMs(format, period, direction)),
    { type: 'clock.setPeriod', params: { period } },
  ];
}

export function describeMatchFormat(format: MatchFormat): string {
  const extraTime =
    format.extraMinutes > 0
      ? `extra time ${EXTRA_PERIOD_COUNT} × ${format.extraMinutes} min`
      : 'no extra time';
  return `${format.periodCount} × ${format.periodMinutes} min, ${extraTime}`;
}
