import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import type { RunProgress } from '../../lib/stores/stores';
import { Button } from '../ui/Button';
import { useSecondsUntil } from '../ui/useSecondsUntil';
import { Banner } from './Banner';

function WaitingCardBanner({ run }: { run: RunProgress }) {
  const { cancelRun } = useRuntime();
  const remainingSeconds = useSecondsUntil(() => run.waitEndsAt);
  return (
    <Banner
      icon="hourglass-outline"
      tone="accent"
      title={run.title}
      detail={`Step ${run.stepIndex + 1} of ${run.stepCount} · waiting ${remainingSeconds} s`}
      actions={
        <Button
          title="Cancel"
          variant="outlined"
          isSmall
          hasLimitedScale
          onPress={() => cancelRun(run.id)}
        />
      }
    />
  );
}

export function WaitingCardBanners() {
  const runs = useStoreValue('runs', (state) => state.runs);
  return runs
    .filter(({ waitEndsAt }) => waitEndsAt !== null)
    .map((run) => <WaitingCardBanner key={run.id} run={run} />);
}
