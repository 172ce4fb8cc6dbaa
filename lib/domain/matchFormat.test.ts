import * as fc from 'fast-check';
import { commandParamsSchemas } from '../protocol/commands';
import {
  createPeriodCommands,
  DEFAULT_MATCH_FORMAT,
  getPeriodStartMs,
  hasPeriod,
  matchFormatSchema,
} from './matchFormat';

const getStartMinutes = (format, direction) =>
  [1, 2, 3, 4].map((period) => getPeriodStartMs(format, period, direction) / 60_000);

it('starts football periods at 0, 45, 90 and 105 min', () => {
  expect(getStartMinutes(DEFAULT_MATCH_FORMAT, 'up')).toEqual([0, 45, 90, 105]);
});

it('starts each futsal period at its full length', () => {
  expect(getStartMinutes({ periodCount: 2, periodMinutes: 20, extraMinutes: 5 }, 'down')).toEqual([
    20, 20, 5, 5,
  ]);
});

it('has no third period without extra time', () => {
  expect(hasPeriod({ ...DEFAULT_MATCH_FORMAT, extraMinutes: 0 }, 3)).toBe(false);
});

it('produces only valid commands from a valid format', () => {
  const formatArbitrary = fc
    .record({ periodCount: fc.nat(9), periodMinutes: fc.nat(100), extraMinutes: fc.nat(40) })
    .filter((format) => matchFormatSchema.safeParse(format).success);
  fc.assert(
    fc.property(
      formatArbitrary,
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom('up', 'down'),
      (format, period, direction) => {
        fc.pre(hasPeriod(format, period));
        for (const { type, params } of createPeriodCommands(format, period, direction)) {
          expect(commandParamsSchemas[type].safeParse(params).success).toBe(true);
        }
      },
    ),
  );
});
