import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { useBottomClearance } from './useBottomClearance';

interface VirtualListProps<Item> extends FlatListProps<Item> {
  bottomPadding?: number;
  gap?: number;
}

/** A screen's virtualised list, with the same margins as `ScrollBody`. */
export function VirtualList<Item>({ bottomPadding, gap, ...listProps }: VirtualListProps<Item>) {
  const paddingBottom = (bottomPadding ?? SPACE.lg) + useBottomClearance();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom, gap: gap ?? SPACE.sm }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
