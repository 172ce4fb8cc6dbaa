import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { removeById } from '../../lib/domain/lists';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { layoutStyles } from './layoutStyles';
import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

interface SheetEntry {
  id: string;
  element: ReactElement;
  isClosing: boolean;
  close: () => void;
  remove: () => void;
}

/** Opens `element`, which renders a `Sheet`. Returns the function that closes it. */
type OpenSheet = (element: ReactElement) => () => void;

const OpenSheetContext = createContext<OpenSheet | null>(null);
const SheetEntryContext = createContext<SheetEntry | null>(null);

function createSheetStack() {
  const store = createStore<SheetEntry[]>(() => []);
  const updateEntries = (update: (entries: SheetEntry[]) => SheetEntry[]) =>
    store.setState(update, true);
  let openedCount = 0;

  const openSheet: OpenSheet = (element) => {
    // Two taps can land before the first one's sheet has rendered.
    const [topEntry] = store.getState().slice(-1);
    if (topEntry?.element.type === element.type && !topEntry.isClosing) return topEntry.close;

    openedCount += 1;
    const id = String(openedCount);
    const close = () =>
      updateEntries((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
      );
    const remove = () => updateEntries((entries) => removeById(entries, id));
    Keyboard.dismiss();
    updateEntries((entries) => [...entries, { id, element, isClosing: false, close, remove }]);
    return close;
  };

  return { store, openSheet, removeAll: () => updateEntries(() => []) };
}

function SheetLayer({ entry, isCovered }: { entry: SheetEntry; isCovered: boolean }) {
  const { isClosing, remove } = entry;

  // The layer outlasts the closing animation, so that a second tap reaches nothing beneath it.
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(remove, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isClosing, remove]);

  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <SheetEntryContext value={entry}>{entry.element}</SheetEntryContext>
    </View>
  );
}

/** Hosts every sheet above the router, so that a rotation or resize keeps it open and intact. */
export function SheetStack({ children }: { children: ReactNode }) {
  const { stores } = useRuntime();
  const [stack] = useState(createSheetStack);
  const entries = useStore(stack.store);
  const [topEntry] = entries.filter(({ isClosing }) => !isClosing).slice(-1);

  useEffect(
    () =>
      stores.session.subscribe(({ stage }, previous) => {
        if (stage !== previous.stage) stack.removeAll();
      }),
    [stores, stack],
  );

  return (
    <OpenSheetContext value={stack.openSheet}>
      <View aria-hidden={!!topEntry} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer key={entry.id} entry={entry} isCovered={entry !== topEntry} />
      ))}
    </OpenSheetContext>
  );
}

export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires an ancestor SheetStack');
  return openSheet;
}

/** Returns the sheet that the calling component is part of. */
export function useSheet(): Pick<SheetEntry, 'close' | 'isClosing'> {
  const entry = use(SheetEntryContext);
  if (!entry) throw new Error('useSheet requires an element passed to openSheet');
  return entry;
}
