import { evaluateShootout, toShootoutRecord } from '../../lib/domain/shootout';
import {
  getTeam,
  Refusal,
  type Board,
  type CommandHandlers,
  type CommandTypeWithPrefix,
} from './board';
import { createInactiveShootout } from './sampleData';

function evaluateBoardShootout({ state }: Board) {
  const teams = { home: state.teams[0], away: state.teams[1] };
  const record = toShootoutRecord(state.shootout, teams);
  if (!record) throw new Refusal('No shootout is running.');
  const { round, isSuddenDeath, kickingSide, winningSide } = evaluateShootout(record);
  return {
    round,
    suddenDeath: isSuddenDeath,
    kickingTeamId: kickingSide && teams[kickingSide].id,
    winnerTeamId: winningSide && teams[winningSide].id,
  };
}

function updateOutcome(board: Board) {
  const { suddenDeath, winnerTeamId } = evaluateBoardShootout(board);
  Object.assign(board.state.shootout, { suddenDeath, winnerTeamId });
}

export const SHOOTOUT_HANDLERS: CommandHandlers<CommandTypeWithPrefix<'shootout'>> = {
  'shootout.start'(board, { firstTeamId, regularRounds }) {
    if (board.state.shootout.kicks.length > 0) throw new Refusal('The shootout has already begun.');
    board.state.shootout = {
      ...createInactiveShootout(),
      active: true,
      firstTeamId: getTeam(board, firstTeamId).id,
      regularRounds,
    };
  },
  'shootout.kick'(board, { teamId, result, kickIndex }) {
    const { kicks } = board.state.shootout;
    const { round, kickingTeamId } = evaluateBoardShootout(board);
    if (kickIndex !== kicks.length) throw new Refusal('That kick has already been recorded.');
    if (!kickingTeamId) throw new Refusal('The shootout is already decided.');
    if (teamId !== kickingTeamId) throw new Refusal('It is the other team’s kick.');
    kicks.push({ teamId, round, result });
    updateOutcome(board);
  },
  'shootout.undo'(board, { kickIndex }) {
    const { kicks } = board.state.shootout;
    if (kickIndex !== kicks.length - 1) throw new Refusal('That is no longer the last kick.');
    kicks.pop();
    updateOutcome(board);
  },
  'shootout.end'({ state }) {
    state.shootout = createInactiveShootout();
  },
};
