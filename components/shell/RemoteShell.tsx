import { useKeepAwake } from 'expo-keep-awake';
import { useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/dimensions';
import { useStoreValue } from '../../lib/runtime/hooks';
import { layoutStyles } from '../ui/layoutStyles';
import { createStyleHook } from '../ui/theme';
import { OverlayHeightContext } from '../ui/useBottomClearance';
import { useWindowLayout } from '../ui/useWindowLayout';
import { BannerOverlay } from './BannerOverlay';
import { RemoteHeader } from './RemoteHeader';
import { ScoreStrip } from './ScoreStrip';
import { useScoreAnnouncements } from './useScoreAnnouncements';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Renders the header, score strip and banners once, around the tabs. */
export function RemoteShell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const [, tabName = 'game']: string[] = useSegments();
  const isForeground = useStoreValue('session', (session) => session.isForeground);
  const isBlackout = useStoreValue('scoreboard', ({ blackout }) => blackout);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const scoreStrip = tabName !== 'game' && <ScoreStrip />;
  useScoreAnnouncements();

  return (
    <View style={[layoutStyles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {/* Remounting on return to the foreground requests the wake lock again. */}
      {isForeground && <KeepAwake />}
      <RemoteHeader>{isShort && scoreStrip}</RemoteHeader>
      <View style={layoutStyles.fill}>
        <OverlayHeightContext value={overlayHeight}>{children}</OverlayHeightContext>
        <View style={styles.scoreStrip}>{!isShort && scoreStrip}</View>
        <BannerOverlay onHeightChange={setOverlayHeight} />
      </View>
      {isBlackout && <View style={styles.blackoutFrame} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  scoreStrip: { position: 'absolute', top: 0, left: SPACE.lg, right: SPACE.lg },
  blackoutFrame: {
    ...StyleSheet.absoluteFill,
    borderWidth: 5,
    borderColor: palette.danger,
    pointerEvents: 'none',
  },
}));
