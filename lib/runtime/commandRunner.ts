import { removeById, upsertById } from '../domain/lists';
import type { Command } from '../protocol/commands';
import type { RunProgress } from '../stores/stores';
import type { CommandSender } from './commandSender';
import type { RuntimeCore } from './runtimeCore';

/** Fails the current step. `message` is text for the operator. */
export class StepError extends Error {}

export interface StepContext {
  signal: AbortSignal;
  /** Resolves on an ok ack, and otherwise throws a `StepError`. */
  sendCommand: (command: Command) => Promise<void>;
  waitSeconds: (seconds: number) => Promise<void>;
  /** Stops the run as the user's own choice. */
  cancelRun: () => never;
}

export interface Step {
  label: string;
  run: (context: StepContext) => Promise<void>;
}

export type CommandRunner = ReturnType<typeof createCommandRunner>;

const CONNECTION_LOST_MESSAGE = 'The connection was lost.';

function throwIfAborted(signal: AbortSignal) {
  if (signal.aborted) throw new StepError(CONNECTION_LOST_MESSAGE);
}

export function createCommandStep(label: string, ...commands: Command[]): Step {
  return {
    label,
    async run({ sendCommand }) {
      for (const command of commands) await sendCommand(command);
    },
  };
}

function describeCompletedSteps(steps: Step[], stepIndex: number): string {
  const labels = steps.slice(0, stepIndex).map(({ label }) => label);
  return labels.length > 0 ? `${labels.join(', ')} done. ` : '';
}

/** Names what ran and what did not, so that the operator does not repeat a completed step. */
function describeFailure(steps: Step[], stepIndex: number, reason: string): string {
  const label = steps[stepIndex]?.label;
  if (steps.length === 1) return `${label} failed: ${reason}`;
  const completed = describeCompletedSteps(steps, stepIndex);
  const sentence = /[.!?]$/.test(reason) ? reason : `${reason}.`;
  const remainder = stepIndex < steps.length - 1 ? ' The rest did not run.' : '';
  return `${completed}Step ${stepIndex + 1}, ${label}, failed: ${sentence}${remainder}`;
}

/** Runs every multi-command sequence: each step after the previous ack, until the first failure. */
export function createCommandRunner(core: RuntimeCore, sender: CommandSender) {
  const { stores, scheduler, notifier } = core;
  const activeRuns = new Map<string, { controller: AbortController; isCancelled: boolean }>();

  // A run belongs to one connection, and never continues on the next.
  stores.session.subscribe(({ status }) => {
    if (status !== 'connected') activeRuns.forEach(({ controller }) => controller.abort());
  });

  function publishProgress(progress: RunProgress) {
    stores.runs.setState(({ runs }) => ({ runs: upsertById(runs, progress) }));
  }

  function cancelRun(runId: string) {
    const run = activeRuns.get(runId);
    if (!run || run.controller.signal.aborted) return;
    run.isCancelled = true;
    run.controller.abort();
  }

  function createStepContext(progress: RunProgress, signal: AbortSignal): StepContext {
    return {
      signal,
      async sendCommand(command) {
        throwIfAborted(signal);
        const result = await sender.sendCommand(command);
        if (result.status !== 'ok') throw new StepError(result.message);
      },
      async waitSeconds(seconds) {
        throwIfAborted(signal);
        publishProgress({ ...progress, waitEndsAt: Date.now() + seconds * 1000 });
        await new Promise<void>((resolve) => {
          scheduler.scheduleOnce(resolve, seconds * 1000);
          signal.addEventListener('abort', () => resolve());
        });
        throwIfAborted(signal);
      },
      cancelRun() {
        cancelRun(progress.id);
        throw new StepError(CONNECTION_LOST_MESSAGE);
      },
    };
  }

  /** Resolves to true when every step ran. A call is ignored while a run with `id` is active. */
  async function runSteps(id: string, title: string, steps: Step[]): Promise<boolean> {
    if (activeRuns.has(id)) return false;
    const run = { controller: new AbortController(), isCancelled: false };
    activeRuns.set(id, run);

    let stepIndex = 0;
    try {
      for (const step of steps) {
        throwIfAborted(run.controller.signal);
        const progress = { id, title, stepIndex, stepCount: steps.length, waitEndsAt: null };
        publishProgress(progress);
        await step.run(createStepContext(progress, run.controller.signal));
        stepIndex += 1;
      }
      return true;
    } catch (error) {
      if (!(error instanceof StepError)) throw error;
      if (!run.isCancelled) notifier.showError(describeFailure(steps, stepIndex, error.message));
      else if (stepIndex > 0) {
        notifier.showInfo(`${describeCompletedSteps(steps, stepIndex)}The rest was cancelled.`);
      }
      return false;
    } finally {
      activeRuns.delete(id);
      stores.runs.setState(({ runs }) => ({ runs: removeById(runs, id) }));
    }
  }

  return { runSteps, cancelRun };
}
