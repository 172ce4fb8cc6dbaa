import { HALF_TIME_SEQUENCE } from '../domain/sequences';
import type { Side } from '../protocol/models';
import { SIDE_NAMES } from './actionParams';
import { CARD_COLORS, type CardContent } from './cards';

function createGoalCard(side: Side, colour: string): CardContent {
  return {
    title: `${SIDE_NAMES[side]} goal`,
    colour,
    icon: 'football',
    actions: [
      { type: 'score.inc', params: { side } },
      { type: 'anim.trigger', params: { kind: 'goal', side, player: null, playerIn: null } },
    ],
  };
}

export const READY_MADE_CARDS: CardContent[] = [
  createGoalCard('home', CARD_COLORS.Blue),
  createGoalCard('away', CARD_COLORS.Yellow),
  {
    title: 'Kick-off',
    colour: CARD_COLORS.Green,
    icon: 'play',
    actions: [
      { type: 'media.stop', params: {} },
      { type: 'timer.stop', params: {} },
      { type: 'clock.start', params: {} },
    ],
  },
  {
    title: 'Half-time',
    colour: CARD_COLORS.Terracotta,
    icon: 'cafe',
    actions: [
      { type: 'match.nextPeriod', params: {} },
      {
        type: 'timer.run',
        params: { sequence: { id: HALF_TIME_SEQUENCE.id, name: HALF_TIME_SEQUENCE.name } },
      },
    ],
  },
];
