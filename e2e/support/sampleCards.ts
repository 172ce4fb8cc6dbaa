import { CARD_COLORS } from '../../lib/shortcuts/cards';
import { READY_MADE_CARDS } from '../../lib/shortcuts/readyMadeCards';

export const SAMPLE_CARDS = [
  ...READY_MADE_CARDS,
  {
    title: 'Sponsor',
    colour: CARD_COLORS.Purple,
    icon: 'megaphone',
    actions: [
      {
        type: 'banner.set',
        params: { banner: { id: 'sponsor', name: 'Match sponsor' }, mode: 'toggle' },
      },
    ],
  },
  {
    title: 'Walk-out music',
    colour: CARD_COLORS.Teal,
    icon: 'musical-notes',
    actions: [
      { type: 'music.volume', params: { volume: 80 } },
      { type: 'wait', params: { seconds: 60 } },
      { type: 'music.play', params: { playlist: { id: 'warm-up', name: 'Warm-up' }, track: null } },
    ],
  },
];

export function createNumberedCards(cardCount) {
  const colours = Object.values(CARD_COLORS);
  return Array.from({ length: cardCount }, (_, index) => ({
    ...SAMPLE_CARDS[index % SAMPLE_CARDS.length],
    title: `Shortcut ${index + 1}`,
    colour: colours[index % colours.length],
  }));
}
