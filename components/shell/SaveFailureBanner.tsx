import { useState } from 'react';
import { useStoreValue } from '../../lib/runtime/hooks';
import { describeStorageProblem } from '../settings/storageProblemText';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Banner } from './Banner';

/** Reports a failed write at once. Connect and Settings list every storage problem. */
export function SaveFailureBanner() {
  const problems = useStoreValue('feedback', ({ storageProblems }) => storageProblems);
  const [dismissedCount, setDismissedCount] = useState(0);
  const problem = problems.slice(dismissedCount).find(({ fault }) => fault === 'writeFailed');
  const text = problem && describeStorageProblem(problem);
  useAnnouncement(text?.title);
  if (!problem || !text) return null;

  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      title={text.title}
      detail={text.message}
      actions={
        <IconButton
          icon="close"
          label="Dismiss"
          tone="subdued"
          onPress={() => setDismissedCount(problems.indexOf(problem) + 1)}
        />
      }
    />
  );
}
