import { useActiveProfile, useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { OfferToast } from './OfferToast';

/** The server's name. An offer replaces it, since a toast there covers no control at any size. */
export function HeaderTitle() {
  const profile = useActiveProfile();
  const isLocked = useStoreValue('session', (session) => session.isLocked);
  const offer = useStoreValue('feedback', ({ offers }) => offers[offers.length - 1]);

  return (
    <Row style={layoutStyles.fill}>
      {isLocked && (
        <AppText variant="smallLabel" numberOfLines={2} hasLimitedScale>
          Locked. Hold the lock to unlock.
        </AppText>
      )}
      {!isLocked && offer && <OfferToast offer={offer} />}
      {!isLocked && !offer && (
        <AppText variant="headline" numberOfLines={1} hasLimitedScale>
          {profile?.name}
        </AppText>
      )}
    </Row>
  );
}
