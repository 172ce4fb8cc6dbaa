import { useEffect } from 'react';
import { useStoreValue } from '../../lib/runtime/hooks';
import type { Prompt } from '../../lib/stores/feedbackStore';
import { PlayerPromptSheet } from '../animations/PlayerPromptSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useOpenSheet } from '../ui/SheetStack';

function renderPromptSheet(prompt: Prompt) {
  if (prompt.kind === 'player')
    return <PlayerPromptSheet request={prompt.request} onAnswer={prompt.resolve} />;
  return (
    <ConfirmSheet
      confirmation={prompt.confirmation}
      onConfirm={() => prompt.resolve(true)}
      onCancel={() => prompt.resolve(null)}
    />
  );
}

/** Keeps a sheet open for the runtime's first unanswered prompt. */
export function PromptPresenter() {
  const openSheet = useOpenSheet();
  const prompt = useStoreValue('feedback', ({ prompts }) => prompts[0]);
  useEffect(() => prompt && openSheet(renderPromptSheet(prompt)), [prompt, openSheet]);
  return null;
}
