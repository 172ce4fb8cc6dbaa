import * as z from 'zod';
import { SCORE_RANGE } from '../../protocol/limits';
import { scoreSchema, sideSchema } from '../../protocol/models';
import { createSendPlan, defineAction, UNREADABLE_STATE_PLAN } from '../actionDefinition';
import { SIDE_FIELD, SIDE_NAMES } from '../actionParams';

function defineScoreStepAction(type: 'score.inc' | 'score.dec', tag: string) {
  return defineAction({
    title: `Score ${tag}`,
    schema: z.object({ side: sideSchema }),
    defaults: { side: 'home' },
    getFields: () => [SIDE_FIELD],
    getSummary: ({ side }) => `${SIDE_NAMES[side]} ${tag}`,
    getTag: () => tag,
    getPlan: ({ side }, { scoreboard: { teams } }) =>
      teams ? createSendPlan({ type, params: { teamId: teams[side].id } }) : UNREADABLE_STATE_PLAN,
  });
}

export const SCORE_ACTIONS = {
  'score.inc': defineScoreStepAction('score.inc', '+1'),
  'score.dec': defineScoreStepAction('score.dec', '−1'),
  'score.set': defineAction({
    title: 'Set score',
    schema: z.object({ side: sideSchema, score: scoreSchema }),
    defaults: { side: 'home', score: 0 },
    getFields: () => [
      SIDE_FIELD,
      { key: 'score', label: 'Score', picker: 'integer', range: SCORE_RANGE },
    ],
    getSummary: ({ side, score }) => `${SIDE_NAMES[side]} score to ${score}`,
    getTag: () => 'Score',
    getPlan: ({ side, score }, { scoreboard: { teams } }) =>
      teams
        ? createSendPlan({ type: 'score.set', params: { teamId: teams[side].id, score } })
        : UNREADABLE_STATE_PLAN,
  }),
};
