import * as z from 'zod';
import { STEP_COUNT_RANGE } from '../protocol/limits';
import { timerStepSchema, type TimerSequence, type TimerStep } from '../protocol/models';
import { formatCount, parseName } from './text';
import { formatTime } from './time';
import { createNameSchema, localIdSchema } from './storedFields';

export const MAX_SEQUENCE_COUNT = 100;
const MAX_TIMER_NAME_LENGTH = 40;

const nameSchema = createNameSchema(MAX_TIMER_NAME_LENGTH);

/** A sequence as this app stores it, which is stricter than what it accepts from a server. */
export const storedSequenceSchema = z.object({
  id: localIdSchema,
  name: nameSchema,
  steps: z
    .array(timerStepSchema.extend({ label: nameSchema }))
    .min(STEP_COUNT_RANGE.min)
    .max(STEP_COUNT_RANGE.max),
});

export const HALF_TIME_SEQUENCE: TimerSequence = {
  id: 'half-time',
  name: 'Half-time',
  steps: [{ label: 'Half-time', durationSec: 15 * 60, direction: 'down' }],
};

export const INITIAL_SEQUENCES: TimerSequence[] = [
  HALF_TIME_SEQUENCE,
  {
    id: 'warm-up',
    name: 'Warm-up',
    steps: [
      { label: 'Warm-up', durationSec: 20 * 60, direction: 'down' },
      { label: 'Clear the pitch', durationSec: 5 * 60, direction: 'down' },
      { label: 'Teams line up', durationSec: 3 * 60, direction: 'down' },
    ],
  },
  {
    id: 'kick-off-countdown',
    name: 'Kick-off countdown',
    steps: [{ label: 'Kick-off in', durationSec: 60, direction: 'down' }],
  },
];

export function describeSequence({ steps }: TimerSequence): string {
  const totalSeconds = steps.reduce((total, step) => total + step.durationSec, 0);
  return `${formatCount(steps.length, 'step')} · ${formatTime(totalSeconds)}`;
}

export function describeStep({ durationSec, direction }: TimerStep): string {
  return `${formatTime(durationSec)} · counts ${direction}`;
}

/** Parses a sequence's name or a step's label. */
export function parseTimerName(text: string) {
  return parseName(text, MAX_TIMER_NAME_LENGTH);
}
