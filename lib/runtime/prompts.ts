import type { AnimationSelection } from '../domain/animations';
import type { Command } from '../protocol/commands';
import type { Confirmation, PlayerRequest, Prompt } from '../stores/feedbackStore';
import type { Stores } from '../stores/stores';

/** Returns the question that precedes `command` wherever the user sends it, or null. */
export function getCommandConfirmation(command: Command): Confirmation | null {
  if (command.type === 'blackout.set' && command.params.enabled) {
    return {
      title: 'Black out the board?',
      message: 'The crowd will see a dark board until you turn blackout off.',
      confirmLabel: 'Turn on blackout',
      isDestructive: true,
    };
  }
  if (command.type === 'shootout.end') {
    return {
      title: 'End the shootout?',
      message: 'Every kick and the winner are cleared from the board.',
      confirmLabel: 'End and clear',
      isDestructive: true,
    };
  }
  return null;
}

export function createPrompts({ stores }: { stores: Stores }) {
  /** Queues a prompt. Resolves to null when the user cancels it or `signal` aborts. */
  function enqueuePrompt<Answer>(
    createPrompt: (resolve: (answer: Answer | null) => void) => Prompt,
    signal?: AbortSignal,
  ): Promise<Answer | null> {
    if (signal?.aborted) return Promise.resolve(null);
    return new Promise((resolve) => {
      const prompt = createPrompt((answer) => {
        stores.feedback.setState(({ prompts }) => ({
          prompts: prompts.filter((queued) => queued !== prompt),
        }));
        resolve(answer);
      });
      signal?.addEventListener('abort', () => prompt.resolve(null));
      stores.feedback.setState(({ prompts }) => ({ prompts: [...prompts, prompt] }));
    });
  }

  async function requestConfirmation(confirmation: Confirmation, signal?: AbortSignal) {
    const answer = await enqueuePrompt<true>(
      (resolve) => ({ kind: 'confirm', confirmation, resolve }),
      signal,
    );
    return answer === true;
  }

  return {
    requestConfirmation,

    confirmDeletion: (name: string, message: string) =>
      requestConfirmation({
        title: `Delete “${name}”?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }),

    requestPlayers: (request: PlayerRequest, signal: AbortSignal) =>
      enqueuePrompt<AnimationSelection | 'skip'>(
        (resolve) => ({ kind: 'player', request, resolve }),
        signal,
      ),

    cancelAll: () => stores.feedback.getState().prompts.forEach(({ resolve }) => resolve(null)),
  };
}
