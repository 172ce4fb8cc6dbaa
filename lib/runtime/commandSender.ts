import type { Connection } from '../connection/connection';
import { OFFLINE_RESULT, type CommandResult } from '../connection/results';
import type { Command } from '../protocol/commands';
import { BROADCAST_DELAY_MS } from '../protocol/limits';
import { createOptimisticScore, isScoreCommand } from './optimisticScore';
import { getCommandConfirmation } from './prompts';
import type { RuntimeCore } from './runtimeCore';

const LOCKED_RESULT: CommandResult = { status: 'rejected', message: 'The controls are locked.' };
/** A successful command is logged only when its ack took longer than this. */
const SLOW_ACK_MS = 500;

export type CommandSender = ReturnType<typeof createCommandSender>;

export function createCommandSender(core: RuntimeCore, connection: Connection) {
  const { stores, scheduler, notifier, prompts, log } = core;
  const optimisticScore = createOptimisticScore(core);
  /** The time of the last ok ack, until a `state` arrives after it. */
  let unsettledAckAt: number | null = null;

  stores.scoreboard.subscribe(() => {
    unsettledAckAt = null;
  });

  /** The only path from a control to the socket. It never throws, queues or resends. */
  async function sendCommand(command: Command): Promise<CommandResult> {
    const { status, isLocked } = stores.session.getState();
    if (status !== 'connected') return OFFLINE_RESULT;
    if (isLocked) return LOCKED_RESULT;

    const sentAt = performance.now();
    const pendingResult = connection.send(command);
    const settleScore = isScoreCommand(command) ? optimisticScore.showCommand(command) : undefined;
    if (/^(clock|timer)\./.test(command.type)) notifier.withdrawOffer('undo');

    const result = await pendingResult;
    const settledAt = performance.now();
    settleScore?.(result);
    if (result.status === 'ok') unsettledAckAt = settledAt;
    if (result.status !== 'ok' || settledAt - sentAt > SLOW_ACK_MS) {
      log.addEntry(`${command.type}.${result.status}`, settledAt - sentAt);
    }
    return result;
  }

  return {
    sendCommand,

    /** Asks for any confirmation, sends `command` and reports a failure. True on an ok ack. */
    async submitCommand(command: Command): Promise<boolean> {
      const confirmation = getCommandConfirmation(command);
      if (confirmation && !(await prompts.requestConfirmation(confirmation))) return false;
      return notifier.reportResult(await sendCommand(command));
    },

    /** Resolves once the scoreboard store reflects every acked command. */
    async waitForSettledState(): Promise<void> {
      if (unsettledAckAt === null) return;
      const remainingMs = unsettledAckAt + BROADCAST_DELAY_MS - performance.now();
      if (remainingMs <= 0) return;
      await scheduler.waitUntil(stores.scoreboard, () => unsettledAckAt === null, remainingMs);
    },
  };
}
