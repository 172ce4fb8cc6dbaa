import * as fc from 'fast-check';
import { applyCommand } from './applyCommand';
import { createBoard } from './board';
import { createSampleState } from './sampleData';

const TEAM_IDS = ['riverside', 'harbour'];
const resultArbitrary = fc.constantFrom('scored', 'missed');
const shootoutArbitrary = fc.record({
  firstTeamId: fc.constantFrom(...TEAM_IDS),
  regularRounds: fc.integer({ min: 1, max: 10 }),
  attempts: fc.array(fc.record({ teamId: fc.constantFrom(...TEAM_IDS), result: resultArbitrary }), {
    maxLength: 80,
    size: 'max',
  }),
});

/** Tries every kick, for either team, and calls `onAttempt` with the state before it. */
function playShootout({ attempts, ...params }, onAttempt = () => {}) {
  const board = createBoard(createSampleState());
  applyCommand(board, { type: 'shootout.start', params });
  for (const attempt of attempts) {
    const before = JSON.parse(JSON.stringify(board.state.shootout));
    const kick = { type: 'shootout.kick', params: { ...attempt, kickIndex: before.kicks.length } };
    onAttempt({ board, before, kick, ack: applyCommand(board, kick) });
  }
  return board.state.shootout;
}

it('alternates the teams, starting with the first', () => {
  fc.assert(
    fc.property(shootoutArbitrary, (shootout) => {
      playShootout(shootout).kicks.forEach(({ teamId }, index) => {
        expect(teamId === shootout.firstTeamId).toBe(index % 2 === 0);
      });
    }),
  );
});

it('accepts no kick after a decision', () => {
  fc.assert(
    fc.property(shootoutArbitrary, (shootout) => {
      playShootout(shootout, ({ before, ack }) =>
        expect(ack.ok && before.winnerTeamId !== null).toBe(false),
      );
    }),
  );
});

it('reverses any kick with undo, the winning one included', () => {
  fc.assert(
    fc.property(shootoutArbitrary, (shootout) => {
      playShootout(shootout, ({ board, before, kick, ack }) => {
        if (!ack.ok) return;
        applyCommand(board, {
          type: 'shootout.undo',
          params: { kickIndex: kick.params.kickIndex },
        });
        expect(board.state.shootout).toEqual(before);
        applyCommand(board, kick);
      });
    }),
  );
});
