import * as z from 'zod';
import type { OperatorCommandType } from '../protocol/commands';
import type { ActionContext, ActionDefinition, ActionField, ActionPlan } from './actionDefinition';
import { BOARD_ACTIONS } from './definitions/boardActions';
import { CLOCK_ACTIONS } from './definitions/clockActions';
import { MEDIA_ACTIONS } from './definitions/mediaActions';
import { MUSIC_ACTIONS } from './definitions/musicActions';
import { SCORE_ACTIONS } from './definitions/scoreActions';
import { SHOOTOUT_ACTIONS } from './definitions/shootoutActions';
import { TIMER_ACTIONS } from './definitions/timerActions';

const DEFINITIONS_BY_TYPE = {
  ...SCORE_ACTIONS,
  ...BOARD_ACTIONS,
  ...CLOCK_ACTIONS,
  ...TIMER_ACTIONS,
  ...SHOOTOUT_ACTIONS,
  ...MEDIA_ACTIONS,
  ...MUSIC_ACTIONS,
};

export type ActionType = OperatorCommandType | 'match.nextPeriod' | 'wait';

/** Fails to compile when an operator command has no definition. */
type ActionParams = {
  [Type in ActionType]: z.output<(typeof DEFINITIONS_BY_TYPE)[Type]['schema']>;
};

export type Action<Type extends ActionType = ActionType> = {
  [Key in Type]: { type: Key; params: ActionParams[Key] };
}[Type];

/** An action in the editor, where a parameter may not have been chosen yet. */
export interface ActionDraft<Type extends ActionType = ActionType> {
  type: Type;
  params: Record<string, unknown>;
}

const DEFINITIONS: { [Type in ActionType]: ActionDefinition<ActionParams[Type]> } =
  DEFINITIONS_BY_TYPE;

function listActionTypes(definitions: Partial<typeof DEFINITIONS_BY_TYPE>): ActionType[] {
  return Object.keys(definitions) as ActionType[];
}

export const ACTION_GROUPS = [
  { title: 'Score', icon: 'football-outline', types: listActionTypes(SCORE_ACTIONS) },
  { title: 'Board', icon: 'sparkles-outline', types: listActionTypes(BOARD_ACTIONS) },
  { title: 'Clock', icon: 'time-outline', types: listActionTypes(CLOCK_ACTIONS) },
  { title: 'Timer', icon: 'timer-outline', types: listActionTypes(TIMER_ACTIONS) },
  { title: 'Shootout', icon: 'disc-outline', types: listActionTypes(SHOOTOUT_ACTIONS) },
  { title: 'Media', icon: 'images-outline', types: listActionTypes(MEDIA_ACTIONS) },
  { title: 'Music', icon: 'musical-notes-outline', types: listActionTypes(MUSIC_ACTIONS) },
] as const;

export const actionSchema = z
  .object({ type: z.enum(listActionTypes(DEFINITIONS)), params: z.unknown() })
  .transform(({ type, params }, context) => {
    const result = DEFINITIONS[type].schema.safeParse(params);
    if (result.success) return { type, params: result.data } as Action;
    context.addIssue({ code: 'custom', message: `Invalid params for action type "${type}"` });
    return z.NEVER;
  });

export function getActionTitle(type: ActionType): string {
  return DEFINITIONS[type].title;
}

export function hasActionFields(type: ActionType): boolean {
  return DEFINITIONS[type].getFields !== undefined;
}

export function createActionDraft(type: ActionType): ActionDraft {
  return { type, params: { ...DEFINITIONS[type].defaults } };
}

export function getActionFields<Type extends ActionType>(
  { type, params }: ActionDraft<Type>,
  context: ActionContext,
): ActionField[] {
  // A draft holds only defaults and values from the definition's own fields.
  return DEFINITIONS[type].getFields?.(params as Partial<ActionParams[Type]>, context) ?? [];
}

export function setDraftField(draft: ActionDraft, field: ActionField, value: unknown): ActionDraft {
  const defaults = createActionDraft(draft.type).params;
  const params = { ...draft.params, [field.key]: value };
  for (const key of field.dependentKeys ?? []) params[key] = defaults[key];
  return { type: draft.type, params };
}

export function getActionSummary<Type extends ActionType>({ type, params }: Action<Type>): string {
  return DEFINITIONS[type].getSummary?.(params) ?? DEFINITIONS[type].title;
}

export function getActionDetail<Type extends ActionType>({ type, params }: Action<Type>) {
  return DEFINITIONS[type].getDetail?.(params);
}

export function getActionTag<Type extends ActionType>({ type, params }: Action<Type>): string {
  return DEFINITIONS[type].getTag(params);
}

export function getActionPlan<Type extends ActionType>(
  { type, params }: Action<Type>,
  context: ActionContext,
): ActionPlan {
  return DEFINITIONS[type].getPlan(params, context);
}

export function needsSettledState<Type extends ActionType>({ type, params }: Action<Type>) {
  return DEFINITIONS[type].needsSettledState?.(params) ?? false;
}

export function getActionLiveState<Type extends ActionType>(
  { type, params }: Action<Type>,
  context: ActionContext,
): boolean | undefined {
  return DEFINITIONS[type].getLiveState?.(params, context);
}
