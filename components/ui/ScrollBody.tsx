import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { SPACE } from '../../constants/dimensions';
import { layoutStyles } from './layoutStyles';
import { useBottomClearance } from './useBottomClearance';

export type ScrollRef = AnimatedRef<Animated.ScrollView>;

interface ScrollBodyProps {
  /** Lets a sortable list scroll this view during a drag. */
  scrollRef?: ScrollRef;
  bottomPadding?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's scrolling content. An overlay extends the scroll range and moves nothing. */
export function ScrollBody({ scrollRef, bottomPadding, contentStyle, children }: ScrollBodyProps) {
  const clearance = useBottomClearance();
  const [viewportHeight, setViewportHeight] = useState(0);
  const clearanceStyle = {
    paddingBottom: (bottomPadding ?? SPACE.lg) + clearance,
    minHeight: clearance > 0 ? viewportHeight + clearance : undefined,
  };
  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={layoutStyles.fill}
      contentContainerStyle={[styles.content, contentStyle, clearanceStyle]}
    >
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
