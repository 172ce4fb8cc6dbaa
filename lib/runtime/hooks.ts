import { useCallback, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Profile } from '../domain/profiles';
import type { Side } from '../protocol/models';
import type { ActionContext } from '../shortcuts/actionDefinition';
import type { ShortcutCard } from '../shortcuts/cards';
import { selectCanSend, selectProfileId } from '../stores/sessionStore';
import type { Stores } from '../stores/stores';
import { useRuntime } from './AppProvider';

type StoreStates = { [Name in keyof Stores]: ReturnType<Stores[Name]['getState']> };

const NO_CARDS: ShortcutCard[] = [];

/** Subscribes to one store. `selector` must return a primitive or an object held by the store. */
export function useStoreValue<Name extends keyof Stores, Value>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Value,
): Value {
  const stores: { [Key in keyof Stores]: StoreApi<StoreStates[Key]> } = useRuntime().stores;
  return useStore<StoreApi<StoreStates[Name]>, Value>(stores[storeName], selector);
}

export function useIsConnected(): boolean {
  return useStoreValue('session', ({ status }) => status === 'connected');
}

/** False while the app is reconnecting or the controls are locked. */
export function useCanSend(): boolean {
  return useStoreValue('session', selectCanSend);
}

/** Selects from the optimistic score while a change is pending, and otherwise from the server's. */
export function useShownScoreValue<Value>(
  side: Side,
  selector: (score: number | undefined) => Value,
): Value {
  const { optimistic, scoreboard } = useRuntime().stores;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribes = [optimistic.subscribe(onChange), scoreboard.subscribe(onChange)];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [optimistic, scoreboard],
  );
  return useSyncExternalStore(subscribe, () => {
    const { scores } = scoreboard.getState();
    return selector(scores && (optimistic.getState()[side] ?? scores[side]));
  });
}

export function useShownScore(side: Side): number | undefined {
  return useShownScoreValue(side, (score) => score);
}

export function useActiveProfile(): Profile | undefined {
  const profileId = useStoreValue('session', selectProfileId);
  return useStoreValue('profiles', ({ profiles }) => profiles.find(({ id }) => id === profileId));
}

export function useCards(): ShortcutCard[] {
  const profileId = useStoreValue('session', selectProfileId) ?? '';
  return useStoreValue('shortcuts', (state) => state.cardsByProfileId[profileId] ?? NO_CARDS);
}

/** Like `useStoreValue`, for a value derived from the scoreboard and the timer sequences. */
export function useActionContextValue<Value>(selector: (context: ActionContext) => Value): Value {
  const sequences = useStoreValue('sequences', (state) => state.sequences);
  return useStoreValue('scoreboard', (scoreboard) => selector({ scoreboard, sequences }));
}
