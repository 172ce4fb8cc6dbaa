import { describeRestore } from '../../lib/domain/restoreOffer';
import type { Snapshot } from '../../lib/domain/snapshot';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useIsConnected, useStoreValue } from '../../lib/runtime/hooks';
import { selectProfileId } from '../../lib/stores/sessionStore';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useNow } from '../ui/useNow';
import { Banner } from './Banner';

const DETAIL = 'The board was reset.';

function RestoreOfferBanner({ snapshot }: { snapshot: Snapshot }) {
  const { restore } = useRuntime();
  const isLocked = useStoreValue('session', (session) => session.isLocked);
  const now = useNow(250);
  useAnnouncement(`${DETAIL} Restore is available.`);
  return (
    <Banner
      icon="refresh-circle-outline"
      tone="accent"
      title={`Restore ${describeRestore(snapshot, now)}?`}
      detail={DETAIL}
      actions={
        <>
          <Button
            title="Restore"
            isSmall
            hasLimitedScale
            sendsCommand
            onPress={restore.restoreMatch}
          />
          <IconButton
            icon="close"
            label="Dismiss"
            tone="subdued"
            disabled={isLocked}
            onPress={restore.dismissOffer}
          />
        </>
      }
    />
  );
}

export function RestoreBanner() {
  const profileId = useStoreValue('session', selectProfileId) ?? '';
  const isConnected = useIsConnected();
  const snapshot = useStoreValue(
    'snapshots',
    ({ matchesByProfileId }) => matchesByProfileId[profileId]?.restoreOffer?.snapshot,
  );
  return isConnected && snapshot && <RestoreOfferBanner snapshot={snapshot} />;
}
