import type { RetryStatus } from '../../lib/connection/connection';
import { listServers } from '../../lib/domain/profiles';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { selectProfileId } from '../../lib/stores/sessionStore';
import { MovedServerButton } from '../connect/MovedServerButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useSecondsUntil } from '../ui/useSecondsUntil';
import { Banner } from './Banner';

function RetryBanner({ retry }: { retry: RetryStatus }) {
  const { session } = useRuntime();
  const profileId = useStoreValue('session', selectProfileId);
  const isLocked = useStoreValue('session', (state) => state.isLocked);
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const servers = useStoreValue('discovery', (discovery) => discovery.servers);
  const { savedServers } = listServers(profiles, servers);
  const movedTo = savedServers.find(({ profile }) => profile.id === profileId)?.movedTo;
  const secondsToRetry = useSecondsUntil(() => retry.retryAt);
  useAnnouncement('Reconnecting');

  return (
    <Banner
      icon="sync"
      tone={retry.hasReachedMaxDelay ? 'danger' : 'warning'}
      title="Reconnecting…"
      detail={secondsToRetry > 0 ? `Next try in ${secondsToRetry} s` : 'Trying now'}
      actions={
        <>
          <Button
            title="Try now"
            variant="outlined"
            isSmall
            hasLimitedScale
            onPress={session.retryNow}
          />
          <IconButton
            icon="log-out-outline"
            label="Disconnect"
            tone="subdued"
            disabled={isLocked}
            onPress={session.disconnect}
          />
        </>
      }
    >
      {movedTo && (
        <MovedServerButton
          server={movedTo}
          disabled={isLocked}
          onPress={() => session.moveToAddress(movedTo)}
        />
      )}
    </Banner>
  );
}

export function ReconnectingBanner() {
  const retry = useStoreValue('session', (session) => session.retry);
  return retry && <RetryBanner retry={retry} />;
}
