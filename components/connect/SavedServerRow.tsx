import { createProfileTarget, type SavedServer } from '../../lib/domain/profiles';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { selectProfileId } from '../../lib/stores/sessionStore';
import { Badge } from '../ui/Badge';
import { Spinner } from '../ui/Spinner';
import { FailureNotice } from './FailureNotice';
import { MovedServerButton } from './MovedServerButton';
import { ProfileRow } from './ProfileRow';

export function SavedServerRow({ savedServer }: { savedServer: SavedServer }) {
  const { profile, isNearby, movedTo } = savedServer;
  const { session } = useRuntime();
  const status = useStoreValue('session', (state) =>
    selectProfileId(state) === profile.id ? state.status : 'idle',
  );
  const isConnecting = status === 'authenticating';
  const nearbyLabel = isNearby ? 'Nearby' : undefined;

  return (
    <>
      <ProfileRow
        profile={profile}
        statusLabel={isConnecting ? 'Connecting' : nearbyLabel}
        accessory={
          isConnecting ? <Spinner /> : nearbyLabel && <Badge text={nearbyLabel} tone="success" />
        }
        onConnect={() => session.selectServer(createProfileTarget(profile))}
      />
      {movedTo && (
        <MovedServerButton
          server={movedTo}
          onPress={() => session.selectServer(createProfileTarget(profile, movedTo))}
        />
      )}
      {status === 'failed' && <FailureNotice />}
    </>
  );
}
