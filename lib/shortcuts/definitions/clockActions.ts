import * as z from 'zod';
import { DIRECTION_OPTIONS } from '../../domain/clock';
import { formatTime } from '../../domain/time';
import { commandParamsSchemas, createClockSetCommand } from '../../protocol/commands';
import {
  CLOCK_SECONDS_RANGE,
  createIntegerSchema,
  PERIOD_RANGE,
  STOPPAGE_MINUTES_RANGE,
} from '../../protocol/limits';
import { createSendPlan, defineAction } from '../actionDefinition';
import {
  createSwitchPlan,
  defineFixedAction,
  describeSwitch,
  MODE_FIELD,
  noParamsSchema,
  switchModeSchema,
} from '../actionParams';

export const CLOCK_ACTIONS = {
  'clock.start': defineFixedAction('Start clock', 'Start', { type: 'clock.start', params: {} }),
  'clock.stop': defineFixedAction('Stop clock', 'Stop', { type: 'clock.stop', params: {} }),
  'clock.set': defineAction({
    title: 'Set clock',
    schema: z.object({ seconds: createIntegerSchema(CLOCK_SECONDS_RANGE) }),
    defaults: { seconds: 0 },
    getFields: () => [{ key: 'seconds', label: 'Time', picker: 'time' }],
    getSummary: ({ seconds }) => `Clock to ${formatTime(seconds)}`,
    getTag: ({ seconds }) => formatTime(seconds),
    getPlan: ({ seconds }) => createSendPlan(createClockSetCommand(seconds * 1000)),
  }),
  'match.nextPeriod': defineAction({
    title: 'Next period',
    schema: noParamsSchema,
    getTag: () => 'Next period',
    getPlan: () => ({ kind: 'nextPeriod' }),
  }),
  'clock.setPeriod': defineAction({
    title: 'Set period',
    schema: commandParamsSchemas['clock.setPeriod'],
    defaults: { period: 1 },
    getFields: () => [{ key: 'period', label: 'Period', picker: 'integer', range: PERIOD_RANGE }],
    getSummary: ({ period }) => `Period ${period}`,
    getTag: ({ period }) => `Period ${period}`,
    getPlan: (params) => createSendPlan({ type: 'clock.setPeriod', params }),
  }),
  'clock.setDirection': defineAction({
    title: 'Clock direction',
    schema: commandParamsSchemas['clock.setDirection'],
    defaults: { direction: 'up' },
    getFields: () => [
      { key: 'direction', label: 'Direction', picker: 'segments', options: DIRECTION_OPTIONS },
    ],
    getSummary: ({ direction }) => `Clock counts ${direction}`,
    getTag: ({ direction }) => `Count ${direction}`,
    getPlan: (params) => createSendPlan({ type: 'clock.setDirection', params }),
  }),
  'stoppage.set': defineAction({
    title: 'Stoppage time',
    schema: z.object({
      mode: switchModeSchema,
      minutes: createIntegerSchema(STOPPAGE_MINUTES_RANGE),
    }),
    defaults: { mode: 'on', minutes: 3 },
    getFields: ({ mode }) =>
      mode === 'off'
        ? [MODE_FIELD]
        : [
            MODE_FIELD,
            { key: 'minutes', label: 'Minutes', picker: 'integer', range: STOPPAGE_MINUTES_RANGE },
          ],
    getSummary: ({ mode, minutes }) =>
      describeSwitch(mode === 'off' ? 'Stoppage' : `Stoppage +${minutes}`, mode),
    getTag: () => 'Stoppage',
    getPlan: ({ mode, minutes }, { scoreboard }) =>
      createSwitchPlan(mode, scoreboard.clock?.stoppageEnabled, (enabled) => ({
        type: 'stoppage.set',
        params: { enabled, minutes: enabled ? minutes : 0 },
      })),
    needsSettledState: ({ mode }) => mode === 'toggle',
    getLiveState: (_params, { scoreboard }) => scoreboard.clock?.stoppageEnabled,
  }),
};
