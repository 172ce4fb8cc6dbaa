import * as z from 'zod';
import { createNameSchema, localIdSchema } from '../domain/storedFields';
import type { ActionContext } from './actionDefinition';
import { actionSchema, getActionLiveState, getActionPlan, type Action } from './actions';

export const MAX_CARD_COUNT = 60;
export const MAX_ACTION_COUNT = 10;
export const MAX_TITLE_LENGTH = 24;

export const CARD_COLORS = {
  Blue: '#1F5FBF',
  Yellow: '#F2C230',
  Green: '#1F7540',
  Terracotta: '#AD4B26',
  Purple: '#6B42B8',
  Teal: '#146C75',
  Red: '#BE1E2A',
  Orange: '#F29A4A',
  Pink: '#B82F74',
  Sky: '#8CC8F0',
  Charcoal: '#45403B',
  White: '#F7F3EC',
} as const;

/** Ionicons glyph names. */
export const cardIconSchema = z.enum([
  'football',
  'play',
  'pause',
  'stop',
  'cafe',
  'megaphone',
  'musical-notes',
  'volume-high',
  'images',
  'videocam',
  'timer',
  'flag',
  'swap-vertical',
  'trophy',
  'star',
  'flash',
  'shirt',
  'eye-off',
]);

/** A card's position in the grid is its index in the profile's list. */
export const cardSchema = z.object({
  id: localIdSchema,
  title: createNameSchema(MAX_TITLE_LENGTH),
  colour: z.string().regex(/^#[\da-f]{6}$/i),
  icon: cardIconSchema,
  actions: z.array(actionSchema).min(1).max(MAX_ACTION_COUNT),
});
export type ShortcutCard = z.infer<typeof cardSchema>;
export type CardContent = Omit<ShortcutCard, 'id'>;

export const BLANK_CARD: CardContent = {
  title: '',
  colour: CARD_COLORS.Blue,
  icon: 'football',
  actions: [],
};

/** Returns the operator's message when the playlist, banner or timer of `action` is gone. */
export function getMissingTargetMessage(action: Action, context: ActionContext) {
  const plan = getActionPlan(action, context);
  return plan.kind === 'missingTarget' ? plan.message : undefined;
}

export function hasMissingTarget({ actions }: CardContent, context: ActionContext): boolean {
  return actions.some((action) => getMissingTargetMessage(action, context) !== undefined);
}

/** Returns the on/off state of a card whose only action is a switch. */
export function getCardLiveState({ actions }: CardContent, context: ActionContext) {
  const [action] = actions;
  return action && actions.length === 1 ? getActionLiveState(action, context) : undefined;
}
