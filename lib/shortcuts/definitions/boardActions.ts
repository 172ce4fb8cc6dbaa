import * as z from 'zod';
import {
  ANIMATION_NAMES,
  formatPlayer,
  sortPlayers,
  type PlayerReference,
} from '../../domain/animations';
import {
  animationKindSchema,
  playerSchema,
  sideSchema,
  type AnimationKind,
  type Player,
} from '../../protocol/models';
import { defineAction, type ActionField } from '../actionDefinition';
import {
  createOptions,
  createSwitchPlan,
  defineSwitchAction,
  describeSwitch,
  MODE_FIELD,
  SIDE_FIELD,
  SIDE_NAMES,
  switchModeSchema,
} from '../actionParams';
import {
  createReferenceOptions,
  createTargetPlan,
  findTarget,
  referenceSchema,
} from '../references';

/** Null stands for "Ask when tapped". */
const playerParamSchema = playerSchema.omit({ id: true }).nullable();
const KIND_OPTIONS = createOptions(animationKindSchema.options, ANIMATION_NAMES);

function describePlayer(player: PlayerReference | null): string {
  return player ? formatPlayer(player) : 'Ask when tapped';
}

function getPlayerFields(kind: AnimationKind | undefined, roster: Player[]) {
  const players = [null, ...sortPlayers(roster).map(({ number, name }) => ({ number, name }))];
  const options = players.map((value) => ({ value, label: describePlayer(value) }));
  const createField = (key: 'player' | 'playerIn', label: string): ActionField<typeof key> => ({
    key,
    label,
    picker: 'list',
    options,
  });
  if (kind === 'offside') return [];
  if (kind !== 'substitution') return [createField('player', 'Player')];
  return [createField('player', 'Player out'), createField('playerIn', 'Player in')];
}

export const BOARD_ACTIONS = {
  'anim.trigger': defineAction({
    title: 'Animation',
    schema: z.object({
      kind: animationKindSchema,
      side: sideSchema,
      player: playerParamSchema,
      playerIn: playerParamSchema,
    }),
    defaults: { kind: 'goal', side: 'home', player: null, playerIn: null },
    getFields: ({ kind, side = 'home' }, { scoreboard }) => [
      { key: 'kind', label: 'Animation', picker: 'list', options: KIND_OPTIONS },
      { ...SIDE_FIELD, dependentKeys: ['player', 'playerIn'] },
      ...getPlayerFields(kind, scoreboard.rosters?.[side] ?? []),
    ],
    getSummary: ({ kind }) => `${ANIMATION_NAMES[kind]} animation`,
    getDetail: ({ kind, side, player, playerIn }) => {
      if (kind === 'offside') return SIDE_NAMES[side];
      const players = kind === 'substitution' ? [player, playerIn] : [player];
      return `${SIDE_NAMES[side]} · ${players.map(describePlayer).join(' → ')}`;
    },
    getTag: ({ kind }) => ANIMATION_NAMES[kind],
    getPlan: ({ kind, side, ...selection }) => ({
      kind: 'animate',
      animationKind: kind,
      side,
      selection,
    }),
  }),
  'banner.set': defineAction({
    title: 'Banner',
    schema: z.object({ banner: referenceSchema, mode: switchModeSchema }),
    defaults: { mode: 'toggle' },
    getFields: (_draft, { scoreboard: { banners } }) => [
      { key: 'banner', label: 'Banner', picker: 'list', options: createReferenceOptions(banners) },
      MODE_FIELD,
    ],
    getSummary: ({ banner, mode }) => describeSwitch(`${banner.name} banner`, mode),
    getTag: () => 'Banner',
    getPlan: ({ banner, mode }, { scoreboard }) =>
      createTargetPlan(scoreboard.banners, banner, (target) =>
        createSwitchPlan(mode, target.visible, (visible) => ({
          type: 'banner.set',
          params: { bannerId: target.id, visible },
        })),
      ),
    needsSettledState: ({ mode }) => mode === 'toggle',
    getLiveState: ({ banner }, { scoreboard }) => findTarget(scoreboard.banners, banner)?.visible,
  }),
  'blackout.set': defineSwitchAction('Blackout', 'blackout.set', ({ blackout }) => blackout),
};
