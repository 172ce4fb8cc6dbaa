import type { Command } from '../protocol/commands';
import type { BySide, KickResult, Shootout, Side, Team } from '../protocol/models';
import { findSide, getOppositeSide } from './scoreboard';

/** A shootout without team ids, which change between matches and across server restarts. */
export interface ShootoutRecord {
  firstSide: Side;
  regularRounds: number;
  results: KickResult[];
}

export interface ShootoutStatus {
  resultsBySide: BySide<KickResult[]>;
  scores: BySide<number>;
  /** The round of the next kick, or of the deciding kick once there is a winner. */
  round: number;
  isSuddenDeath: boolean;
  /** Null once there is a winner. */
  kickingSide: Side | null;
  winningSide: Side | null;
}

/** Returns the side that takes the kick at `kickIndex`. */
export function getKickSide(firstSide: Side, kickIndex: number): Side {
  return kickIndex % 2 === 0 ? firstSide : getOppositeSide(firstSide);
}

/** Returns null unless `shootout` is active and its kicks alternate between the two `teams`. */
export function toShootoutRecord(shootout: Shootout, teams: BySide<Team>): ShootoutRecord | null {
  const firstSide = findSide(teams, shootout.firstTeamId);
  if (!shootout.active || !firstSide) return null;
  const isAlternating = shootout.kicks.every(
    (kick, kickIndex) => kick.teamId === teams[getKickSide(firstSide, kickIndex)].id,
  );
  if (!isAlternating) return null;
  const results = shootout.kicks.map((kick) => kick.result);
  return { firstSide, regularRounds: shootout.regularRounds, results };
}

export function evaluateShootout(record: ShootoutRecord): ShootoutStatus {
  const { firstSide, regularRounds, results } = record;
  const resultsBySide: BySide<KickResult[]> = { home: [], away: [] };
  const scores = { home: 0, away: 0 };
  results.forEach((result, kickIndex) => {
    const side = getKickSide(firstSide, kickIndex);
    resultsBySide[side].push(result);
    if (result === 'scored') scores[side] += 1;
  });

  // In sudden death each team is entitled to one kick per round that has begun.
  const startedRoundCount = Math.ceil(results.length / 2);
  const entitledKickCount = Math.max(regularRounds, startedRoundCount);
  const getMaxScore = (side: Side) => scores[side] + entitledKickCount - resultsBySide[side].length;

  let winningSide: Side | null = null;
  if (scores.home > getMaxScore('away')) winningSide = 'home';
  if (scores.away > getMaxScore('home')) winningSide = 'away';

  const round = winningSide ? startedRoundCount : Math.floor(results.length / 2) + 1;
  return {
    resultsBySide,
    scores,
    round,
    isSuddenDeath: round > regularRounds,
    kickingSide: winningSide ? null : getKickSide(firstSide, results.length),
    winningSide,
  };
}

/** Like `evaluateShootout`, but a winner or sudden death that the server declares takes precedence. */
export function getShownStatus(
  record: ShootoutRecord,
  shootout: Shootout,
  teams: BySide<Team>,
): ShootoutStatus {
  const status = evaluateShootout(record);
  const winningSide = findSide(teams, shootout.winnerTeamId) ?? status.winningSide;
  return {
    ...status,
    winningSide,
    kickingSide: winningSide ? null : status.kickingSide,
    isSuddenDeath: shootout.suddenDeath || status.isSuddenDeath,
  };
}

/** Returns the result with which the next kick would decide the shootout, or null. */
export function getDecidingResult(record: ShootoutRecord): KickResult | null {
  const isDecidedBy = (result: KickResult) =>
    evaluateShootout({ ...record, results: [...record.results, result] }).winningSide !== null;
  if (isDecidedBy('scored')) return 'scored';
  return isDecidedBy('missed') ? 'missed' : null;
}

export function createKickCommand(
  teams: BySide<Team>,
  firstSide: Side,
  kickIndex: number,
  result: KickResult,
): Command<'shootout.kick'> {
  const teamId = teams[getKickSide(firstSide, kickIndex)].id;
  return { type: 'shootout.kick', params: { teamId, result, kickIndex } };
}
