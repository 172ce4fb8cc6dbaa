import type { Command, CommandParams, CommandType } from '../../lib/protocol/commands';
import type { WireClock, WireState, WireTeam } from '../../lib/protocol/models';

/** The broadcast state, with what the desktop program keeps to itself. */
export interface Board {
  state: WireState;
  /** The match clock while a timer is loaded. */
  savedClock: Pick<WireClock, 'elapsedMs' | 'direction'> | null;
  /** The playlist on the board, playing or paused. */
  mediaPlaylistId: string | null;
  mediaElapsedMs: number;
  trackElapsedMs: number;
  /** Track ids in play order. */
  trackQueue: string[];
  animationQueue: { text: string; remainingMs: number }[];
}

/** Refuses a command. `message` becomes the ack's `error`. */
export class Refusal extends Error {}

export type CommandHandlers<Type extends CommandType = CommandType> = {
  [Key in Type]: (board: Board, params: CommandParams[Key]) => void;
};

export type CommandTypeWithPrefix<Prefix extends string> = Extract<
  Command['type'],
  `${Prefix}.${string}`
>;

export function createBoard(state: WireState): Board {
  return {
    state,
    savedClock: null,
    mediaPlaylistId: null,
    mediaElapsedMs: 0,
    trackElapsedMs: 0,
    trackQueue: [],
    animationQueue: [],
  };
}

export function getById<Entity extends { id: string }>(
  entities: Entity[],
  id: string | null,
  noun: string,
): Entity {
  const entity = entities.find((candidate) => candidate.id === id);
  if (!entity) throw new Refusal(`That ${noun} is no longer in the desktop program.`);
  return entity;
}

export function getTeam({ state }: Board, teamId: string): WireTeam {
  return getById(state.teams, teamId, 'team');
}
