import type { CommandResult } from '../connection/results';
import { clampToRange } from '../domain/numbers';
import { findSide } from '../domain/scoreboard';
import type { Command } from '../protocol/commands';
import { BROADCAST_DELAY_MS, SCORE_RANGE } from '../protocol/limits';
import { SIDES, type BySide } from '../protocol/models';
import type { RuntimeCore } from './runtimeCore';

type ScoreCommand = Command<'score.inc' | 'score.dec' | 'score.set'>;

export function isScoreCommand(command: Command): command is ScoreCommand {
  return command.type.startsWith('score.');
}

function getTargetScore(command: ScoreCommand, shownScore: number): number {
  if (command.type === 'score.set') return command.params.score;
  return clampToRange(shownScore + (command.type === 'score.inc' ? 1 : -1), SCORE_RANGE);
}

/**
 * Shows a score command's outcome before the server confirms it. Each command sets an absolute
 * target and retains it until it fails, or until `BROADCAST_DELAY_MS` after its ack. Adding pending
 * deltas to the server's score flickers when `state` precedes the ack, and releasing the target on
 * the ack flickers when it follows.
 */
export function createOptimisticScore({ stores, scheduler }: RuntimeCore) {
  const pendingCommands: BySide<Set<ScoreCommand>> = { home: new Set(), away: new Set() };

  function clearTargets() {
    SIDES.forEach((side) => pendingCommands[side].clear());
    stores.optimistic.setState({ home: null, away: null });
  }

  stores.session.subscribe(({ status }, previous) => {
    if (status !== previous.status) clearTargets();
  });
  stores.scoreboard.subscribe(({ teams }, previous) => {
    if (teams !== previous.teams) clearTargets();
  });

  /** Shows the outcome of `command`, and returns the function to call with its result. */
  function showCommand(scoreCommand: ScoreCommand): ((result: CommandResult) => void) | undefined {
    const { teams, scores } = stores.scoreboard.getState();
    const side = teams && findSide(teams, scoreCommand.params.teamId);
    if (!side || !scores) return undefined;

    // A copy, because a caller may send one command object several times.
    const command = { ...scoreCommand };
    const shownScore = stores.optimistic.getState()[side] ?? scores[side];
    const target = getTargetScore(command, shownScore);
    pendingCommands[side].add(command);
    stores.optimistic.setState({ [side]: target });

    const releaseTarget = (correction: number) => {
      const currentTarget = stores.optimistic.getState()[side];
      if (!pendingCommands[side].delete(command) || currentTarget === null) return;
      const isRetained = pendingCommands[side].size > 0;
      stores.optimistic.setState({
        [side]: isRetained ? clampToRange(currentTarget + correction, SCORE_RANGE) : null,
      });
    };

    return ({ status }) => {
      if (status === 'ok') scheduler.scheduleOnce(() => releaseTarget(0), BROADCAST_DELAY_MS);
      // After a timeout the server may still apply the command, so its delta is not subtracted.
      else releaseTarget(status === 'timeout' ? 0 : shownScore - target);
    };
  }

  return { showCommand };
}
