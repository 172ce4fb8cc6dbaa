import type { AccessibilityProps } from 'react-native';
import { moveItem } from '../../lib/domain/lists';

/** Returns the Move up and Move down actions with which a screen reader reorders `items`. */
export function getMoveActionProps<Item>(
  items: Item[],
  index: number,
  onReorder: (items: Item[]) => void,
): AccessibilityProps {
  return {
    accessibilityActions: [
      ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
      ...(index < items.length - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onReorder(moveItem(items, index, actionName === 'moveUp' ? index - 1 : index + 1)),
  };
}
