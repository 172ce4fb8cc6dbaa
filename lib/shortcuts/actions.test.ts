import { createSampleState } from '../../dev/server/sampleData';
import { INITIAL_SEQUENCES } from '../domain/sequences';
import { commandParamsSchemas } from '../protocol/commands';
import { createStateParser } from '../protocol/stateParser';
import {
  ACTION_GROUPS,
  actionSchema,
  createActionDraft,
  getActionFields,
  getActionPlan,
  getActionSummary,
  setDraftField,
} from './actions';

const ACTION_TYPES = ACTION_GROUPS.flatMap(({ types }) => types);
const SPONSOR_BANNER = {
  type: 'banner.set',
  params: { banner: { id: 'sponsor', name: 'Match sponsor' }, mode: 'toggle' },
};

function createContext(mutate = () => {}) {
  const state = createSampleState();
  mutate(state);
  return { scoreboard: createStateParser()(state).sections, sequences: INITIAL_SEQUENCES };
}

/** Picks the last option of every field, as a user could in the editor. */
function completeDraft(type, context) {
  let draft = createActionDraft(type);
  for (let index = 0; index < getActionFields(draft, context).length; index += 1) {
    const field = getActionFields(draft, context)[index];
    if (field.options) draft = setDraftField(draft, field, field.options.at(-1).value);
  }
  return actionSchema.parse(draft);
}

it('lists every operator command in the menu, with Next period and Wait', () => {
  const operatorTypes = Object.keys(commandParamsSchemas).filter(
    (type) => !['ping', 'diagnostics.send'].includes(type),
  );
  expect([...ACTION_TYPES].sort()).toEqual([...operatorTypes, 'match.nextPeriod', 'wait'].sort());
});

describe.each(ACTION_TYPES)('%s', (type) => {
  const context = createContext((state) => {
    state.timer = { sequence: INITIAL_SEQUENCES[0], stepIndex: 0 };
    Object.assign(state.shootout, {
      active: true,
      firstTeamId: 'harbour',
      kicks: [{ teamId: 'harbour', round: 1, result: 'scored' }],
    });
  });
  const action = completeDraft(type, context);

  it('has a summary in plain words', () => {
    expect(getActionSummary(action)).toMatch(/^[A-Z][^{}"]+$/);
  });

  it('resolves to a valid command of its type, or to a step of the runner', () => {
    const runnerKinds = {
      'anim.trigger': 'animate',
      'match.nextPeriod': 'nextPeriod',
      wait: 'wait',
    };
    const { kind, command } = getActionPlan(action, context);
    expect(kind).toBe(runnerKinds[type] ?? 'send');
    if (command)
      expect(command).toEqual({ type, params: commandParamsSchemas[type].parse(command.params) });
  });
});

it('finds a banner whose id has changed', () => {
  const context = createContext(({ media }) => (media.banners[1].id = 'b-2'));
  expect(getActionPlan(SPONSOR_BANNER, context).command.params).toEqual({
    bannerId: 'b-2',
    visible: true,
  });
});

it('does not use another banner that has taken over the id', () => {
  const context = createContext(({ media }) => (media.banners[1].name = 'Evacuate the stand'));
  expect(getActionPlan(SPONSOR_BANNER, context).kind).toBe('missingTarget');
});

it('clears a fixed player when the team changes', () => {
  const context = createContext();
  const draft = completeDraft('anim.trigger', context);
  const sideField = getActionFields(draft, context).find(({ key }) => key === 'side');
  expect(setDraftField(draft, sideField, 'home').params).toMatchObject({
    player: null,
    playerIn: null,
  });
});
