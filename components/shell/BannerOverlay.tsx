import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { CREATE_BUTTON_CLEARANCE } from '../ui/CreateButton';
import { ReconnectingBanner } from './ReconnectingBanner';
import { RestoreBanner } from './RestoreBanner';
import { SaveFailureBanner } from './SaveFailureBanner';
import { useTabBarHeight } from './TabBar';
import { WaitingCardBanners } from './WaitingCardBanners';

const ROUTES_WITH_CREATE_BUTTON = ['/shortcuts', '/game/timer'];

/** Floats the banners above the tab bar, so that one appearing moves no control. */
export function BannerOverlay({ onHeightChange }: { onHeightChange: (height: number) => void }) {
  const hasCreateButton = ROUTES_WITH_CREATE_BUTTON.includes(usePathname());
  const bottom = useTabBarHeight() + (hasCreateButton ? CREATE_BUTTON_CLEARANCE : SPACE.sm);
  return (
    <View style={[styles.overlay, { bottom }]}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={styles.banners}
      >
        <SaveFailureBanner />
        <RestoreBanner />
        <WaitingCardBanners />
        <ReconnectingBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banners: { width: '100%', maxWidth: 520, gap: SPACE.sm },
});
