import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsSwipingContext, Tappable } from './Tappable';
import { createStyleHook } from './theme';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals Delete on a swipe. It is hidden from screen readers, so every row has another Delete. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { haptics } = useRuntime();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function deleteRow() {
    swipeable.current?.close();
    onDelete();
  }

  const renderDeleteButton = () => (
    <View aria-hidden>
      <Tappable label="Delete" tabIndex={-1} onPress={deleteRow} style={styles.button}>
        <Icon name="trash-outline" tone="onFill" />
        <AppText variant="smallLabel" tone="onFill" hasLimitedScale>
          Delete
        </AppText>
      </Tappable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={haptics.playPulse}
    >
      <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
    </Swipeable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flex: 1,
    width: 80,
    marginLeft: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: palette.danger,
  },
}));
