import * as z from 'zod';
import type { Scoreboard } from '../domain/scoreboard';
import type { Command } from '../protocol/commands';
import { SIDES, type Side } from '../protocol/models';
import {
  createSendPlan,
  defineAction,
  UNREADABLE_STATE_PLAN,
  type ActionPlan,
  type FieldOption,
} from './actionDefinition';

export const noParamsSchema = z.object({});

export const SIDE_NAMES: Record<Side, string> = { home: 'Home', away: 'Away' };

export function createOptions<Value extends string>(
  values: Value[],
  labels: Record<Value, string>,
): FieldOption[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

export const SIDE_FIELD = {
  key: 'side',
  label: 'Team',
  picker: 'segments',
  options: createOptions(SIDES, SIDE_NAMES),
} as const;

export const switchModeSchema = z.enum(['on', 'off', 'toggle']);
type SwitchMode = z.infer<typeof switchModeSchema>;

export const MODE_FIELD = {
  key: 'mode',
  label: 'Switch',
  picker: 'segments',
  options: createOptions(switchModeSchema.options, { on: 'On', off: 'Off', toggle: 'Toggle' }),
} as const;

export function describeSwitch(subject: string, mode: SwitchMode): string {
  return `${subject} ${mode === 'toggle' ? 'on/off' : mode}`;
}

export function createSwitchPlan(
  mode: SwitchMode,
  isOn: boolean | undefined,
  createCommand: (enabled: boolean) => Command,
): ActionPlan {
  if (mode !== 'toggle') return createSendPlan(createCommand(mode === 'on'));
  return isOn === undefined ? UNREADABLE_STATE_PLAN : createSendPlan(createCommand(!isOn));
}

/** Defines an action that always sends `command`. */
export function defineFixedAction(title: string, tag: string, command: Command) {
  return defineAction({
    title,
    schema: noParamsSchema,
    getTag: () => tag,
    getPlan: () => createSendPlan(command),
  });
}

/** Defines an action that switches the setting read by `selectIsOn`. */
export function defineSwitchAction(
  title: string,
  type: 'blackout.set' | 'music.setShuffle' | 'music.setLoop',
  selectIsOn: (scoreboard: Scoreboard) => boolean | undefined,
) {
  return defineAction({
    title,
    schema: z.object({ mode: switchModeSchema }),
    defaults: { mode: 'toggle' },
    getFields: () => [MODE_FIELD],
    getSummary: ({ mode }) => describeSwitch(title, mode),
    getTag: () => title,
    getPlan: ({ mode }, { scoreboard }) =>
      createSwitchPlan(mode, selectIsOn(scoreboard), (enabled) => ({ type, params: { enabled } })),
    needsSettledState: ({ mode }) => mode === 'toggle',
    getLiveState: (_params, { scoreboard }) => selectIsOn(scoreboard),
  });
}
