import { createPeriodCommands, DEFAULT_MATCH_FORMAT, hasPeriod } from '../domain/matchFormat';
import type { ClockStatus } from '../domain/scoreboard';
import { SIDES, type TimerSequence } from '../protocol/models';
import {
  createCommandStep,
  StepError,
  type CommandRunner,
  type Step,
  type StepContext,
} from './commandRunner';
import type { CommandSender } from './commandSender';
import type { ProfileActions } from './profileActions';
import type { RuntimeCore } from './runtimeCore';

const TIMER_UNLOAD_TIMEOUT_MS = 2000;

export type MatchActions = ReturnType<typeof createMatchActions>;

export function createMatchActions(
  { stores, scheduler, prompts }: RuntimeCore,
  sender: CommandSender,
  runner: CommandRunner,
  profiles: ProfileActions,
) {
  const getMatchFormat = () => profiles.getActiveProfile()?.matchFormat ?? DEFAULT_MATCH_FORMAT;

  /** Stops any timer and returns the match clock, whose direction a loaded timer hides. */
  async function unloadTimer({ sendCommand }: StepContext): Promise<ClockStatus> {
    if (stores.scoreboard.getState().timer !== null) {
      await sendCommand({ type: 'timer.stop', params: {} });
      await scheduler.waitUntil(
        stores.scoreboard,
        ({ timer }) => timer === null,
        TIMER_UNLOAD_TIMEOUT_MS,
      );
    }
    const { clock, timer } = stores.scoreboard.getState();
    if (!clock || timer !== null) throw new StepError('The match clock could not be read.');
    return clock;
  }

  async function startPeriod(context: StepContext, period: number) {
    const { direction } = await unloadTimer(context);
    for (const command of createPeriodCommands(getMatchFormat(), period, direction)) {
      await context.sendCommand(command);
    }
  }

  const nextPeriodStep: Step = {
    label: 'Next period',
    async run(context) {
      await sender.waitForSettledState();
      const { clock } = stores.scoreboard.getState();
      if (!clock) throw new StepError('The match clock could not be read.');
      if (!hasPeriod(getMatchFormat(), clock.period + 1)) {
        throw new StepError(`Period ${clock.period} is the last in this match format.`);
      }
      await startPeriod(context, clock.period + 1);
    },
  };

  const resetScoreStep: Step = {
    label: 'Reset score',
    async run({ sendCommand }) {
      const { teams } = stores.scoreboard.getState();
      if (!teams) throw new StepError('The teams could not be read.');
      for (const side of SIDES) {
        await sendCommand({ type: 'score.set', params: { teamId: teams[side].id, score: 0 } });
      }
    },
  };

  return {
    unloadTimer,
    nextPeriodStep,
    startNextPeriod: () => runner.runSteps('match.nextPeriod', 'Next period', [nextPeriodStep]),

    async startNewMatch() {
      const isConfirmed = await prompts.requestConfirmation({
        title: 'Start a new match?',
        message: 'The score, clock, period, stoppage time, timer and shootout are all reset.',
        confirmLabel: 'Reset the board',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return runner.runSteps('match.new', 'New match', [
        { label: 'Reset clock', run: (context) => startPeriod(context, 1) },
        resetScoreStep,
        createCommandStep('Clear shootout', { type: 'shootout.end', params: {} }),
      ]);
    },

    startMatchClock: () =>
      runner.runSteps('match.startClock', 'Start match clock', [
        createCommandStep('Stop timer', { type: 'timer.stop', params: {} }),
        createCommandStep('Start clock', { type: 'clock.start', params: {} }),
      ]),

    stopTimer: () => sender.submitCommand({ type: 'timer.stop', params: {} }),

    async runTimer(sequence: TimerSequence) {
      const { clock, timer } = stores.scoreboard.getState();
      if (clock?.running && !timer) {
        const isConfirmed = await prompts.requestConfirmation({
          title: 'The match clock is running',
          message: `“${sequence.name}” stops the match clock and takes its place on the board.`,
          confirmLabel: 'Run timer',
          isDestructive: false,
        });
        if (!isConfirmed) return;
      }
      await sender.submitCommand({ type: 'timer.run', params: { sequence } });
    },
  };
}
