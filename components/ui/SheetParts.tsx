import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SCRIM_COLOR } from '../../constants/colors';
import { RADIUS } from '../../constants/dimensions';
import { layoutStyles } from './layoutStyles';
import { Tappable } from './Tappable';
import { createStyleHook } from './theme';

// These replace the library's own parts, which screen readers announce as adjustable controls.

export const SHEET_HANDLE_HEIGHT = 28;

interface SheetBackdropProps {
  /** From -1 (closed) to 0 (open). */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <>
      <Animated.View style={[styles.scrim, opacityStyle]} />
      <Tappable label="Close" onPress={onPress} style={layoutStyles.fill} />
    </>
  );
}

export function SheetBackground() {
  return <View testID="sheet-background" style={useStyles().background} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: SCRIM_COLOR },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: palette.surface,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 5, borderRadius: RADIUS.full, backgroundColor: palette.subdued },
}));
