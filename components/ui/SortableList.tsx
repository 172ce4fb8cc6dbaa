import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { MIN_TARGET_SIZE, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Icon } from './Icon';
import { getMoveActionProps } from './moveActions';
import type { ScrollRef } from './ScrollBody';

interface SortableListProps<Item> {
  items: Item[];
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number, dragHandle: ReactElement) => ReactElement;
  onReorder: (items: Item[]) => void;
  scrollRef: ScrollRef;
}

/** Keys each item by its content and its number among equal items, since the items have no ids. */
function toKeyedItems<Item>(items: Item[]) {
  const contents = items.map((item) => JSON.stringify(item));
  return items.map((item, index) => {
    const equalCount = contents.slice(0, index).filter((other) => other === contents[index]).length;
    return { item, key: `${contents[index]}#${equalCount}` };
  });
}

/** A short list whose rows are reordered by their drag handles. */
export function SortableList<Item>(props: SortableListProps<Item>) {
  const { items, getLabel, renderItem, onReorder, scrollRef } = props;
  const { haptics } = useRuntime();

  const renderDragHandle = (item: Item, index: number) => (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${getLabel(item)}`}
        {...getMoveActionProps(items, index, onReorder)}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} tone="subdued" />
      </View>
    </Sortable.Handle>
  );

  return (
    <Sortable.Grid
      data={toKeyedItems(items)}
      keyExtractor={({ key }) => key}
      renderItem={({ item: { item }, index }) =>
        renderItem(item, index, renderDragHandle(item, index))
      }
      rowGap={SPACE.sm}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      // A quick drag moves this far before it activates; the default of 5 would cancel it.
      dragActivationFailOffset={MIN_TARGET_SIZE}
      activeItemScale={1.02}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragStart={haptics.playPulse}
      onOrderChange={haptics.playPulse}
      onDragEnd={({ data }) => onReorder(data.map(({ item }) => item))}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
