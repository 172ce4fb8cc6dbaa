import * as fc from 'fast-check';
import { evaluateShootout, getDecidingResult } from './shootout';

// Kick by kick (1 scored, 0 missed), from openfootball/worldcup, CC0: https://github.com/openfootball/worldcup
// The team that kicked first is "home".
const WORLD_CUP_SHOOTOUTS = [
  ['1982 France v West Germany', '111110011101', 4, 5, 'away'],
  ['1994 Italy v Brazil', '001111010', 2, 3, 'away'],
  ['2006 Ukraine v Switzerland', '0010101', 3, 0, 'home'],
  ['2006 Italy v France', '111011111', 5, 3, 'home'],
  ['2018 Colombia v England', '1111100101', 3, 4, 'away'],
  ['2022 France v Argentina', '11010111', 2, 4, 'away'],
];

function createRecord(kicks, regularRounds = 5) {
  return {
    firstSide: 'home',
    regularRounds,
    results: [...kicks].map((kick) => (kick === '1' ? 'scored' : 'missed')),
  };
}

describe.each(WORLD_CUP_SHOOTOUTS)('%s', (_name, kicks, home, away, winningSide) => {
  it('has the real winner and score', () => {
    expect(evaluateShootout(createRecord(kicks))).toMatchObject({
      winningSide,
      scores: { home, away },
    });
  });

  it('is undecided before its last kick', () => {
    const winners = [...kicks].map(
      (_, count) => evaluateShootout(createRecord(kicks.slice(0, count))).winningSide,
    );
    expect(winners.filter(Boolean)).toEqual([]);
  });
});

it('enters sudden death when the regular rounds end level', () => {
  expect(evaluateShootout(createRecord('1111001111'))).toMatchObject({
    isSuddenDeath: true,
    round: 6,
  });
});

it.each([
  ['', null],
  ['11111111111', 'missed'],
  ['11111111110', 'scored'],
])('after the kicks %j the deciding result is %s', (kicks, result) => {
  expect(getDecidingResult(createRecord(kicks))).toBe(result);
});

it('decides a sudden death only on a completed round', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 }),
      fc.nat(10),
      fc.constantFrom('0', '1'),
      (regularRounds, extraRoundCount, kick) => {
        const record = createRecord(
          '11'.repeat(regularRounds + extraRoundCount) + kick,
          regularRounds,
        );
        expect(evaluateShootout(record).winningSide).toBeNull();
      },
    ),
  );
});
