import { isClockAtEnd } from '../domain/clock';
import { getRestoredClockMs, hasConflictingScore, type RestoreOffer } from '../domain/restoreOffer';
import { createKickCommand } from '../domain/shootout';
import { createClockSetCommand } from '../protocol/commands';
import { SIDES } from '../protocol/models';
import { StepError, type CommandRunner, type Step, type StepContext } from './commandRunner';
import type { MatchActions } from './matchActions';
import type { RuntimeCore } from './runtimeCore';
import type { SnapshotRecorder } from './snapshotRecorder';

export function createRestoreActions(
  { stores }: RuntimeCore,
  runner: CommandRunner,
  match: MatchActions,
  recorder: SnapshotRecorder,
) {
  /** Every step can be repeated, so a restore that failed part-way can be tapped again. */
  function createRestoreSteps(initialOffer: RestoreOffer): Step[] {
    const { snapshot } = initialOffer;
    let offer = initialOffer;

    function getBoard() {
      const { teams, scores, shootout } = stores.scoreboard.getState();
      if (!teams || !scores) throw new StepError('The score could not be read.');
      return { teams, scores, kickCount: shootout?.kicks.length ?? 0 };
    }

    async function restoreScores({ sendCommand }: StepContext) {
      for (const side of SIDES) {
        const { teams, scores } = getBoard();
        if (hasConflictingScore(offer, scores)) throw new StepError('Someone changed the score.');
        const score = snapshot.scores[side];
        if (scores[side] === score) continue;

        offer = { snapshot, sentSides: [...offer.sentSides, side] };
        recorder.setRestoreOffer(offer);
        await sendCommand({ type: 'score.set', params: { teamId: teams[side].id, score } });
      }
    }

    async function restoreClock(context: StepContext) {
      const { sendCommand } = context;
      const { period, stoppage, matchClock } = snapshot;
      await match.unloadTimer(context);
      await sendCommand({ type: 'clock.setPeriod', params: { period } });
      await sendCommand({ type: 'stoppage.set', params: stoppage });
      if (!matchClock) return;
      await sendCommand({
        type: 'clock.setDirection',
        params: { direction: matchClock.direction },
      });
      const valueMs = getRestoredClockMs(snapshot, Date.now()) ?? matchClock.valueMs;
      await sendCommand(createClockSetCommand(valueMs));
      const isRunning = matchClock.running && !isClockAtEnd({ ...matchClock, valueMs });
      await sendCommand({ type: isRunning ? 'clock.start' : 'clock.stop', params: {} });
    }

    async function restoreShootout({ sendCommand }: StepContext) {
      if (!snapshot.shootout) return;
      const { firstSide, regularRounds, results } = snapshot.shootout;
      const { teams, kickCount } = getBoard();
      if (kickCount === 0) {
        const firstTeamId = teams[firstSide].id;
        await sendCommand({ type: 'shootout.start', params: { firstTeamId, regularRounds } });
      }
      for (const [kickIndex, result] of results.entries()) {
        if (kickIndex < kickCount) continue;
        await sendCommand(createKickCommand(teams, firstSide, kickIndex, result));
      }
    }

    return [
      { label: 'Restore score', run: restoreScores },
      { label: 'Restore clock', run: restoreClock },
      ...(snapshot.shootout ? [{ label: 'Restore shootout', run: restoreShootout }] : []),
    ];
  }

  const dismissOffer = () => recorder.setRestoreOffer(null);

  return {
    dismissOffer,
    async restoreMatch() {
      const offer = recorder.getRestoreOffer();
      if (!offer) return;
      if (await runner.runSteps('match.restore', 'Restore', createRestoreSteps(offer)))
        dismissOffer();
    },
  };
}
