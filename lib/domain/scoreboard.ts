import { SIDES, type BySide, type Clock, type Side, type Team } from '../protocol/models';
import type { Sections } from '../protocol/stateParser';

/** The clock without its value, which changes on every tick and is tracked separately. */
export type ClockStatus = Omit<Clock, 'valueMs'>;

/** The validated server state. A section is `undefined` while it is unusable. */
export type Scoreboard = Omit<Sections, 'clock'> & { clock: ClockStatus | undefined };

export function findSide(teams: BySide<Team>, teamId: string | null | undefined): Side | undefined {
  return SIDES.find((side) => teams[side].id === teamId);
}

export function getOppositeSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}
