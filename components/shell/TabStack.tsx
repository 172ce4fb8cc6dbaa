import { Stack } from 'expo-router';
import { View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { layoutStyles } from '../ui/layoutStyles';
import { useWindowLayout } from '../ui/useWindowLayout';
import { SCORE_STRIP_HEIGHT } from './ScoreStrip';

/** A tab's stack. It leaves room for the strip itself, so that changing tab never resizes Game. */
export function TabStack({ hasScoreStrip = true }: { hasScoreStrip?: boolean }) {
  const { isShort } = useWindowLayout();
  const paddingTop = hasScoreStrip && !isShort ? SCORE_STRIP_HEIGHT + SPACE.xs : 0;
  return (
    <View style={[layoutStyles.fill, { paddingTop }]}>
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}
