import type { Command } from '../protocol/commands';
import type { AnimationKind, Player, Team } from '../protocol/models';

export const ANIMATION_NAMES: Record<AnimationKind, string> = {
  goal: 'Goal',
  offside: 'Offside',
  yellow: 'Yellow card',
  red: 'Red card',
  substitution: 'Substitution',
};

/** Identifies a player without an id, since the server may give an id to another player. */
export type PlayerReference = Pick<Player, 'number' | 'name'> & { id?: string };

export interface AnimationSelection {
  player: PlayerReference | null;
  playerIn: PlayerReference | null;
}

export function formatPlayer({ number, name }: PlayerReference): string {
  return `${number} ${name}`;
}

export function sortPlayers(players: Player[]): Player[] {
  return [...players].sort((first, second) => first.number - second.number);
}

/** Finds the player with the number and name of `reference`; its `id` only breaks a tie. */
export function findPlayer(
  roster: Player[],
  reference: PlayerReference | null,
): Player | undefined {
  const matches = roster.filter(
    (player) => player.number === reference?.number && player.name === reference.name,
  );
  return matches.find((player) => player.id === reference?.id) ?? matches[0];
}

/** Returns null while `selection` lacks a player that `kind` needs, or names one not in `roster`. */
export function createAnimationCommand(
  kind: AnimationKind,
  team: Team,
  roster: Player[],
  selection: AnimationSelection,
): Command<'anim.trigger'> | null {
  const createCommand = (playerId: string | null, playerInId: string | null) =>
    ({ type: 'anim.trigger', params: { kind, teamId: team.id, playerId, playerInId } }) as const;
  if (kind === 'offside') return createCommand(null, null);

  const player = findPlayer(roster, selection.player);
  if (!player) return null;
  if (kind !== 'substitution') return createCommand(player.id, null);

  const playerIn = findPlayer(roster, selection.playerIn);
  return playerIn && playerIn.id !== player.id ? createCommand(player.id, playerIn.id) : null;
}
