import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import type { Pane } from './ListDetail';
import type { HeaderLevel } from './ScreenHeader';
import { useWindowLayout } from './useWindowLayout';

interface ListDetailOptions<Item> {
  pane: Pane;
  /** Undefined while the list cannot be read. */
  items: Item[] | undefined;
  selectionKey: 'mediaPlaylistId' | 'musicPlaylistId' | 'sequenceId';
  detailRoute: Href;
  /** Shown when the selected item disappears while it is open. */
  removalNotice?: string;
}

/** Tracks the selected item of a `ListDetail`, and returns to the list when that item is gone. */
export function useListDetail<Item extends { id: string }>(options: ListDetailOptions<Item>) {
  const { pane, items, selectionKey, detailRoute, removalNotice } = options;
  const { stores, notifier } = useRuntime();
  const { isTablet } = useWindowLayout();
  const selectedId = useStoreValue('view', (view) => view[selectionKey]);
  const selectedItem = items?.find(({ id }) => id === selectedId);
  const isDetailShown = isTablet || pane === 'detail';
  const isSelectionGone = isDetailShown && selectedId !== null && !selectedItem;
  const notice = items && removalNotice;

  useFocusEffect(
    useCallback(() => {
      if (!isSelectionGone) return;
      stores.view.setState({ [selectionKey]: null });
      if (notice) notifier.showInfo(notice);
      if (pane === 'detail') router.back();
    }, [isSelectionGone, pane, notice, selectionKey, notifier, stores]),
  );

  // On a tablet the first item is shown until one is selected.
  const detailItem = selectedItem ?? (isTablet ? items?.[0] : undefined);
  const detailLevel: HeaderLevel = isTablet ? 'pane' : 'pushed';
  return {
    detailItem,
    detailLevel,
    /** The row to highlight in the list, when its detail is beside it. */
    highlightedId: isTablet ? detailItem?.id : undefined,
    selectItem(id: string) {
      stores.view.setState({ [selectionKey]: id });
      if (!isDetailShown) router.navigate(detailRoute);
    },
  };
}
