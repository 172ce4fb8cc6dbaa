import type * as z from 'zod';
import type { AnimationSelection } from '../domain/animations';
import type { Scoreboard } from '../domain/scoreboard';
import type { Command } from '../protocol/commands';
import type { Range } from '../protocol/limits';
import type { AnimationKind, Side, TimerSequence } from '../protocol/models';

export interface ActionContext {
  scoreboard: Scoreboard;
  sequences: TimerSequence[];
}

/** What an action does against the current state. `message` is text for the operator. */
export type ActionPlan =
  | { kind: 'send'; command: Command }
  | { kind: 'animate'; animationKind: AnimationKind; side: Side; selection: AnimationSelection }
  | { kind: 'nextPeriod' }
  | { kind: 'wait'; seconds: number }
  | { kind: 'unavailable' | 'missingTarget'; message: string };

export interface FieldOption {
  value: unknown;
  label: string;
}

export type ActionField<Key = string> = {
  key: Key;
  label: string;
  /** Fields that return to their default when this one changes. */
  dependentKeys?: Key[];
} & (
  | { picker: 'segments' | 'list'; options: FieldOption[] }
  | { picker: 'integer'; range: Range }
  | { picker: 'time' }
);

export interface ActionDefinition<Params> {
  /** The entry in the add-action menu. */
  title: string;
  schema: z.ZodType<Params>;
  /** A parameter without a default must be chosen before the action can be saved. */
  defaults?: Partial<Params>;
  getFields?: (
    draft: Partial<Params>,
    context: ActionContext,
  ) => ActionField<keyof Params & string>[];
  /** The summary in plain words, such as "Home +1". Defaults to `title`. */
  getSummary?: (params: Params) => string;
  getDetail?: (params: Params) => string;
  /** The one-word label on a card. */
  getTag: (params: Params) => string;
  getPlan: (params: Params, context: ActionContext) => ActionPlan;
  /** True when the plan depends on state that the preceding command may have changed. */
  needsSettledState?: (params: Params) => boolean;
  /** The current value of the on/off setting that the action changes. */
  getLiveState?: (params: Params, context: ActionContext) => boolean | undefined;
}

/** Infers `Params` from `definition.schema`. */
export function defineAction<Params>(
  definition: { schema: z.ZodType<Params> } & ActionDefinition<NoInfer<Params>>,
): ActionDefinition<Params> {
  return definition;
}

export function createSendPlan(command: Command): ActionPlan {
  return { kind: 'send', command };
}

export const UNREADABLE_STATE_PLAN = {
  kind: 'unavailable',
  message: 'Touchline cannot read that part of the scoreboard.',
} satisfies ActionPlan;
