import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { createSearchMatcher, toSearchKey } from '../../lib/domain/text';
import { EmptyMessage } from './EmptyMessage';
import { TextField } from './TextField';

const MAX_ROW_COUNT_WITHOUT_SEARCH = 20;

export const getName = ({ name }: { name: string }) => name;
export const getTitle = ({ title }: { title: string }) => title;

/**
 * Filters `items` by a query that ignores case and accents. Each match has its index in `items`.
 * `getText` must keep its identity between renders.
 */
export function useSearch<Item>(items: Item[], getText: (item: Item) => string) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hasSearchField = items.length > MAX_ROW_COUNT_WITHOUT_SEARCH;
  const isFiltering = hasSearchField && deferredQuery.trim() !== '';

  const searchKeys = useMemo(
    () => (isFiltering ? items.map((item) => toSearchKey(getText(item))) : null),
    [isFiltering, items, getText],
  );
  const matches = useMemo(() => {
    const indexedItems = items.map((item, index) => ({ item, index }));
    if (!searchKeys) return indexedItems;
    const isMatch = createSearchMatcher(deferredQuery);
    return indexedItems.filter(({ index }) => isMatch(searchKeys[index] ?? ''));
  }, [items, searchKeys, deferredQuery]);

  const searchField = hasSearchField && (
    <TextField
      label="Search"
      placeholder="Search"
      hidesLabel
      isOnPage
      value={query}
      onChangeText={setQuery}
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      style={styles.field}
    />
  );
  const noMatchesMessage = isFiltering && matches.length === 0 && (
    <EmptyMessage
      icon="search"
      title="Nothing found"
      hint="Check the spelling, or try fewer words."
    />
  );

  return { matches, searchField, noMatchesMessage };
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginVertical: SPACE.xs },
});
