import * as z from 'zod';
import { createIntegerSchema } from '../../protocol/limits';
import { createSendPlan, defineAction } from '../actionDefinition';
import { defineFixedAction, noParamsSchema } from '../actionParams';
import { createReferenceOptions, referenceSchema } from '../references';

const WAIT_SECONDS_RANGE = { min: 1, max: 60 };

export const TIMER_ACTIONS = {
  'timer.run': defineAction({
    title: 'Run timer',
    schema: z.object({ sequence: referenceSchema }),
    getFields: (_draft, { sequences }) => [
      {
        key: 'sequence',
        label: 'Timer',
        picker: 'list',
        options: createReferenceOptions(sequences),
      },
    ],
    getSummary: ({ sequence }) => `Run ${sequence.name} timer`,
    getTag: () => 'Timer',
    getPlan: ({ sequence: reference }, { sequences }) => {
      // Sequences are stored on the phone, so their ids are stable.
      const sequence = sequences.find(({ id }) => id === reference.id);
      return sequence
        ? createSendPlan({ type: 'timer.run', params: { sequence } })
        : { kind: 'missingTarget', message: `The timer “${reference.name}” has been deleted.` };
    },
  }),
  'timer.skip': defineAction({
    title: 'Skip timer step',
    schema: noParamsSchema,
    getTag: () => 'Skip',
    getPlan: (_params, { scoreboard: { timer } }) =>
      timer
        ? createSendPlan({ type: 'timer.skip', params: { stepIndex: timer.stepIndex } })
        : { kind: 'unavailable', message: 'No timer is running.' },
    needsSettledState: () => true,
  }),
  'timer.stop': defineFixedAction('Stop timer', 'Timer', { type: 'timer.stop', params: {} }),
  wait: defineAction({
    title: 'Wait',
    schema: z.object({ seconds: createIntegerSchema(WAIT_SECONDS_RANGE) }),
    defaults: { seconds: 5 },
    getFields: () => [
      { key: 'seconds', label: 'Seconds', picker: 'integer', range: WAIT_SECONDS_RANGE },
    ],
    getSummary: ({ seconds }) => `Wait ${seconds} s`,
    getTag: () => 'Wait',
    getPlan: ({ seconds }) => ({ kind: 'wait', seconds }),
  }),
};
