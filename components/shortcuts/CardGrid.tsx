import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { useCards } from '../../lib/runtime/hooks';
import { VirtualList } from '../ui/VirtualList';
import { RunnableCard } from './RunnableCard';

export const CARD_GAP = SPACE.md;

interface CardGridProps {
  columnCount: number;
  emptyMessage: ReactElement;
  bottomPadding?: number;
}

export function CardGrid({ columnCount, emptyMessage, bottomPadding }: CardGridProps) {
  const cards = useCards();
  return (
    <VirtualList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      data={cards}
      numColumns={columnCount}
      initialNumToRender={5}
      renderItem={({ item }) => (
        <View style={[styles.cell, { maxWidth: `${100 / columnCount}%` }]}>
          <RunnableCard card={item} />
        </View>
      )}
      columnWrapperStyle={styles.row}
      gap={CARD_GAP}
      ListEmptyComponent={emptyMessage}
      bottomPadding={bottomPadding}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -CARD_GAP / 2 },
  cell: { flex: 1, paddingHorizontal: CARD_GAP / 2 },
});
