import { createAnimationCommand, type AnimationSelection } from '../domain/animations';
import { UNREADABLE_STATE_PLAN } from '../shortcuts/actionDefinition';
import {
  getActionPlan,
  getActionSummary,
  needsSettledState,
  type Action,
} from '../shortcuts/actions';
import type { ShortcutCard } from '../shortcuts/cards';
import type { PlayerRequest } from '../stores/feedbackStore';
import { StepError, type CommandRunner, type StepContext } from './commandRunner';
import type { CommandSender } from './commandSender';
import type { MatchActions } from './matchActions';
import { getCommandConfirmation } from './prompts';
import type { RuntimeCore } from './runtimeCore';

/** Returns the function that runs a card. Each action is resolved only when its turn comes. */
export function createCardRunner(
  { stores, prompts }: RuntimeCore,
  sender: CommandSender,
  runner: CommandRunner,
  match: MatchActions,
) {
  function resolveAnimation({ animationKind, side }: PlayerRequest, selection: AnimationSelection) {
    const { teams, rosters } = stores.scoreboard.getState();
    if (!teams) throw new StepError(UNREADABLE_STATE_PLAN.message);
    return createAnimationCommand(animationKind, teams[side], rosters?.[side] ?? [], selection);
  }

  async function triggerAnimation(request: PlayerRequest, context: StepContext) {
    const fixedCommand = resolveAnimation(request, request.selection);
    if (fixedCommand) return context.sendCommand(fixedCommand);

    const answer = await prompts.requestPlayers(request, context.signal);
    if (answer === null) return context.cancelRun();
    if (answer === 'skip') return;
    const command = resolveAnimation(request, answer);
    if (!command) throw new StepError('That player has left the team.');
    return context.sendCommand(command);
  }

  async function runAction(action: Action, context: StepContext) {
    if (needsSettledState(action)) await sender.waitForSettledState();
    const plan = getActionPlan(action, {
      scoreboard: stores.scoreboard.getState(),
      sequences: stores.sequences.getState().sequences,
    });

    switch (plan.kind) {
      case 'send': {
        const confirmation = getCommandConfirmation(plan.command);
        if (confirmation && !(await prompts.requestConfirmation(confirmation, context.signal))) {
          return context.cancelRun();
        }
        return context.sendCommand(plan.command);
      }
      case 'animate':
        return triggerAnimation(plan, context);
      case 'nextPeriod':
        return match.nextPeriodStep.run(context);
      case 'wait':
        return context.waitSeconds(plan.seconds);
      case 'unavailable':
      case 'missingTarget':
        throw new StepError(plan.message);
    }
  }

  return (card: ShortcutCard) =>
    runner.runSteps(
      card.id,
      card.title,
      card.actions.map((action) => ({
        label: getActionSummary(action),
        run: (context) => runAction(action, context),
      })),
    );
}
