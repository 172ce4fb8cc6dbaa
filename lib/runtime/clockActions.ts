import { getClockValueAt, type ClockAnchor } from '../domain/clock';
import { clampToRange } from '../domain/numbers';
import { createClockSetCommand, type Command } from '../protocol/commands';
import { BROADCAST_DELAY_MS, CLOCK_MS_RANGE } from '../protocol/limits';
import type { Direction } from '../protocol/models';
import { createCommandStep, type CommandRunner, type Step } from './commandRunner';
import type { CommandSender } from './commandSender';
import type { RuntimeCore } from './runtimeCore';

export interface ClockCorrection {
  seconds?: number;
  period?: number;
  direction?: Direction;
}

interface MatchClock {
  anchor: ClockAnchor;
  period: number;
}

/** Clock changes that offer Undo. */
export function createClockActions(
  core: RuntimeCore,
  sender: CommandSender,
  runner: CommandRunner,
) {
  const { stores, scheduler, notifier } = core;
  /** Counts every change to the clock, period or timer, whichever device made it. */
  let changeCount = 0;
  let changeCountAtOffer = 0;
  /** The clock as the last adjustment set it, until the server's state has caught up. */
  let adjustedAnchor: ClockAnchor | null = null;

  function recordChange() {
    changeCount += 1;
    if (changeCount > changeCountAtOffer) notifier.withdrawOffer('undo');
  }

  stores.clock.subscribe(({ tracker }, previous) => {
    if (tracker?.revision !== previous.tracker?.revision) recordChange();
  });
  stores.scoreboard.subscribe(({ clock, timer }, previous) => {
    if (clock?.period !== previous.clock?.period || timer !== previous.timer) recordChange();
  });

  function getMatchClock(): MatchClock | null {
    const { clock, timer } = stores.scoreboard.getState();
    const anchor = adjustedAnchor ?? stores.clock.getState().tracker?.anchor;
    return anchor && clock && !timer ? { anchor, period: clock.period } : null;
  }

  function undoCommands({ anchor, period }: MatchClock, commands: Command[]) {
    const wasSent = (type: Command['type']) => commands.some((command) => command.type === type);
    const undoStep: Step = {
      label: 'Undo',
      async run({ sendCommand }) {
        if (wasSent('clock.setDirection')) {
          await sendCommand({
            type: 'clock.setDirection',
            params: { direction: anchor.direction },
          });
        }
        if (wasSent('clock.setPeriod')) {
          await sendCommand({ type: 'clock.setPeriod', params: { period } });
        }
        if (commands.every(({ type }) => type === 'clock.setPeriod')) return;
        await sendCommand(createClockSetCommand(getClockValueAt(anchor, performance.now())));
        // The clock also stops by itself when a correction takes it to its end.
        const isStopped = wasSent('clock.stop') || !stores.scoreboard.getState().clock?.running;
        if (anchor.running && isStopped) await sendCommand({ type: 'clock.start', params: {} });
      },
    };
    adjustedAnchor = null;
    void runner.runSteps('clock.undo', 'Undo', [undoStep]);
  }

  /**
   * Each command causes one change, whose broadcast may precede or follow its ack. Any change
   * beyond that number is another one, and withdraws the offer.
   */
  async function sendWithUndo(
    message: string,
    commands: Command[],
    sendCommands: () => Promise<boolean>,
  ): Promise<boolean> {
    const matchClock = getMatchClock();
    const expectedChangeCount = changeCount + commands.length;
    const isSent = await sendCommands();
    if (isSent && matchClock && changeCount <= expectedChangeCount) {
      changeCountAtOffer = expectedChangeCount;
      notifier.showOffer({ kind: 'undo', message, undo: () => undoCommands(matchClock, commands) });
      // A command that changed nothing causes no broadcast; stop expecting one.
      scheduler.scheduleOnce(() => {
        if (changeCountAtOffer === expectedChangeCount) changeCountAtOffer = changeCount;
      }, BROADCAST_DELAY_MS);
    }
    return isSent;
  }

  return {
    startClock: () => sender.submitCommand({ type: 'clock.start', params: {} }),

    stopClock(): Promise<boolean> {
      const command: Command = { type: 'clock.stop', params: {} };
      const sendStop = () => sender.submitCommand(command);
      const isCountUp = getMatchClock()?.anchor.direction === 'up';
      return isCountUp ? sendWithUndo('Clock stopped', [command], sendStop) : sendStop();
    },

    /** Sends one command for each field that `correction` has. */
    correctClock({ seconds, period, direction }: ClockCorrection): Promise<boolean> {
      const commands: Command[] = [];
      if (seconds !== undefined) commands.push(createClockSetCommand(seconds * 1000));
      if (period !== undefined) commands.push({ type: 'clock.setPeriod', params: { period } });
      if (direction) commands.push({ type: 'clock.setDirection', params: { direction } });

      const step = createCommandStep('Setting the clock', ...commands);
      return sendWithUndo('Clock changed', commands, () => {
        adjustedAnchor = null;
        return runner.runSteps('clock.correct', step.label, [step]);
      });
    },

    /** Rapid adjustments add up, since each starts from the previous one's value. */
    async adjustClock(deltaSeconds: number) {
      const matchClock = getMatchClock();
      if (!matchClock) return notifier.showError('Stop the timer before you change the clock.');
      const currentMs = getClockValueAt(matchClock.anchor, performance.now());
      const valueMs = clampToRange(currentMs + deltaSeconds * 1000, CLOCK_MS_RANGE);
      const anchor = { ...matchClock.anchor, valueMs, anchoredAt: performance.now() };
      const command = createClockSetCommand(valueMs);

      const isSent = await sendWithUndo('Clock changed', [command], () => {
        adjustedAnchor = anchor;
        return sender.submitCommand(command);
      });
      if (isSent) await sender.waitForSettledState();
      if (adjustedAnchor === anchor) adjustedAnchor = null;
    },
  };
}
