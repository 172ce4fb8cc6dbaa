import * as z from 'zod';
import { createKickCommand, toShootoutRecord } from '../../domain/shootout';
import { createIntegerSchema, DEFAULT_ROUND_COUNT, ROUND_COUNT_RANGE } from '../../protocol/limits';
import { kickResultSchema, sideSchema } from '../../protocol/models';
import { createSendPlan, defineAction, UNREADABLE_STATE_PLAN } from '../actionDefinition';
import {
  createOptions,
  defineFixedAction,
  noParamsSchema,
  SIDE_FIELD,
  SIDE_NAMES,
} from '../actionParams';

const RESULT_NAMES = { scored: 'Scored', missed: 'Missed' };
const RESULT_OPTIONS = createOptions(kickResultSchema.options, RESULT_NAMES);

export const SHOOTOUT_ACTIONS = {
  'shootout.start': defineAction({
    title: 'Start shootout',
    schema: z.object({ side: sideSchema, regularRounds: createIntegerSchema(ROUND_COUNT_RANGE) }),
    defaults: { side: 'home', regularRounds: DEFAULT_ROUND_COUNT },
    getFields: () => [
      { ...SIDE_FIELD, label: 'First to kick' },
      { key: 'regularRounds', label: 'Rounds', picker: 'integer', range: ROUND_COUNT_RANGE },
    ],
    getDetail: ({ side, regularRounds }) => `${SIDE_NAMES[side]} first · best of ${regularRounds}`,
    getTag: () => 'Shootout',
    getPlan: ({ side, regularRounds }, { scoreboard: { teams } }) =>
      teams
        ? createSendPlan({
            type: 'shootout.start',
            params: { firstTeamId: teams[side].id, regularRounds },
          })
        : UNREADABLE_STATE_PLAN,
  }),
  'shootout.kick': defineAction({
    title: 'Record kick',
    schema: z.object({ result: kickResultSchema }),
    defaults: { result: 'scored' },
    getFields: () => [
      { key: 'result', label: 'Result', picker: 'segments', options: RESULT_OPTIONS },
    ],
    getSummary: ({ result }) => `Kick ${result}`,
    getTag: ({ result }) => RESULT_NAMES[result],
    getPlan: ({ result }, { scoreboard: { teams, shootout } }) => {
      if (!teams || !shootout) return UNREADABLE_STATE_PLAN;
      const record = toShootoutRecord(shootout, teams);
      return record
        ? createSendPlan(createKickCommand(teams, record.firstSide, record.results.length, result))
        : { kind: 'unavailable', message: 'No shootout is running.' };
    },
    needsSettledState: () => true,
  }),
  'shootout.undo': defineAction({
    title: 'Undo last kick',
    schema: noParamsSchema,
    getTag: () => 'Undo kick',
    getPlan: (_params, { scoreboard: { shootout } }) => {
      if (!shootout) return UNREADABLE_STATE_PLAN;
      const kickIndex = shootout.kicks.length - 1;
      return kickIndex >= 0
        ? createSendPlan({ type: 'shootout.undo', params: { kickIndex } })
        : { kind: 'unavailable', message: 'There is no kick to undo.' };
    },
    needsSettledState: () => true,
  }),
  'shootout.end': defineFixedAction('End shootout', 'End shootout', {
    type: 'shootout.end',
    params: {},
  }),
};
