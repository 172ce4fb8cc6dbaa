import { useActiveProfile, useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { OfferToasts } from './OfferToasts';

/** The server's name. Offers replace it, since a toast there covers no control at any size. */
export function HeaderTitle() {
  const profile = useActiveProfile();
  const isLocked = useStoreValue('session', (session) => session.isLocked);
  const hasOffers = useStoreValue('feedback', ({ offers }) => offers.length > 0);

  if (isLocked) {
    return (
      <AppText variant="smallLabel" numberOfLines={2} hasLimitedScale style={layoutStyles.fill}>
        Locked. Hold the lock to unlock.
      </AppText>
    );
  }
  if (hasOffers) return <OfferToasts />;
  return (
    <AppText variant="headline" numberOfLines={1} hasLimitedScale style={layoutStyles.fill}>
      {profile?.name}
    </AppText>
  );
}
