import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles } from './layoutStyles';
import { useSearch } from './useSearch';
import { VirtualList } from './VirtualList';

interface SearchableListProps<Item> {
  items: Item[];
  getText: (item: Item) => string;
  /** `index` is the item's index in `items`, whatever the search shows. */
  renderItem: (item: Item, index: number) => ReactElement;
  emptyMessage: ReactElement;
  header?: ReactElement;
  bottomPadding?: number;
}

/** A virtualised list that gains a search field past 20 rows. */
export function SearchableList<Item>(props: SearchableListProps<Item>) {
  const { items, getText, renderItem, emptyMessage, header, bottomPadding } = props;
  const { matches, searchField, noMatchesMessage } = useSearch(items, getText);
  return (
    <View style={layoutStyles.fill}>
      {searchField}
      <VirtualList
        data={matches}
        // Keyed by index, because a server may list one id twice.
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item: { item, index } }) => renderItem(item, index)}
        ListHeaderComponent={header}
        ListEmptyComponent={noMatchesMessage || emptyMessage}
        bottomPadding={bottomPadding}
      />
    </View>
  );
}
