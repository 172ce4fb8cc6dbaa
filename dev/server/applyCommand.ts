import * as z from 'zod';
import { ANIMATION_NAMES } from '../../lib/domain/animations';
import { isInRange } from '../../lib/domain/numbers';
import {
  commandParamsSchemas,
  type Command,
  type CommandParams,
  type CommandType,
} from '../../lib/protocol/commands';
import type { Ack } from '../../lib/protocol/events';
import { SCORE_RANGE } from '../../lib/protocol/limits';
import { getById, getTeam, Refusal, type Board, type CommandHandlers } from './board';
import { advanceBoardClock, CLOCK_HANDLERS } from './clockCommands';
import { advanceMedia, MEDIA_HANDLERS } from './mediaCommands';
import { advanceMusic, MUSIC_HANDLERS } from './musicCommands';
import { SHOOTOUT_HANDLERS } from './shootoutCommands';

const ANIMATION_DURATION_MS = 4000;

const envelopeSchema = z.object({
  type: z.keyof(z.object(commandParamsSchemas)),
  params: z.unknown().default({}),
});

function changeScore(board: Board, teamId: string, delta: number) {
  const team = getTeam(board, teamId);
  if (!isInRange(team.score + delta, SCORE_RANGE)) {
    throw new Refusal(`A score stays between ${SCORE_RANGE.min} and ${SCORE_RANGE.max}.`);
  }
  team.score += delta;
}

function queueAnimation(board: Board, params: CommandParams['anim.trigger']) {
  const { kind, teamId, playerId, playerInId } = params;
  const team = getTeam(board, teamId);
  const playerIds = kind === 'substitution' ? [playerId, playerInId] : [playerId];
  const playerNames =
    kind === 'offside' ? [] : playerIds.map((id) => getById(team.players, id, 'player').name);
  const text = [ANIMATION_NAMES[kind], team.name, ...playerNames].join(' · ');
  board.animationQueue.push({ text, remainingMs: ANIMATION_DURATION_MS });
}

const HANDLERS: CommandHandlers = {
  ...CLOCK_HANDLERS,
  ...SHOOTOUT_HANDLERS,
  ...MEDIA_HANDLERS,
  ...MUSIC_HANDLERS,
  'score.inc': (board, { teamId }) => changeScore(board, teamId, 1),
  'score.dec': (board, { teamId }) => changeScore(board, teamId, -1),
  'score.set'(board, { teamId, score }) {
    getTeam(board, teamId).score = score;
  },
  'anim.trigger': queueAnimation,
  'blackout.set'({ state }, { enabled }) {
    state.blackout = enabled;
  },
  ping() {},
  'diagnostics.send'() {},
};

export function parseCommand(payload: unknown): Command | null {
  const envelope = envelopeSchema.safeParse(payload).data;
  const params = envelope && commandParamsSchemas[envelope.type].safeParse(envelope.params).data;
  return params ? ({ type: envelope.type, params } as Command) : null;
}

export function applyCommand<Type extends CommandType>(board: Board, command: Command<Type>): Ack {
  try {
    HANDLERS[command.type](board, command.params);
    return { ok: true };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, error: error.message };
    throw error;
  }
}

/** Moves the board forward by `durationMs`. Returns true when that needs a `state` broadcast. */
export function advanceBoard(board: Board, durationMs: number): boolean {
  const [animation] = board.animationQueue;
  if (animation) animation.remainingMs -= durationMs;
  if (animation && animation.remainingMs <= 0) board.animationQueue.shift();

  const changes = [advanceBoardClock, advanceMedia, advanceMusic].map((advance) =>
    advance(board, durationMs),
  );
  return changes.includes(true);
}
