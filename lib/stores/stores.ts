import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import type { Address } from '../domain/address';
import type { DiscoveredServer } from '../domain/profiles';
import type { DiscoveryError } from '../services/services';
import type { CardContent } from '../shortcuts/cards';
import { createFeedbackStore, type StorageProblem } from './feedbackStore';
import { createPersistedStores } from './persistedStores';
import { createClockStore, createOptimisticStore, createScoreboardStore } from './scoreboardStores';
import { createSessionStore } from './sessionStore';

interface DiscoveryState {
  servers: DiscoveredServer[];
  error: DiscoveryError | null;
  /** False when the phone is offline or on mobile data. Used for hints only. */
  isOnLocalNetwork: boolean;
}

export interface RunProgress {
  id: string;
  title: string;
  stepIndex: number;
  stepCount: number;
  /** The wall-clock time at which the current Wait step ends. */
  waitEndsAt: number | null;
}

/** View state that outlives its screen, so that it survives a rotation or a new PIN entry. */
interface ViewState {
  typedAddress: Address | null;
  mediaPlaylistId: string | null;
  musicPlaylistId: string | null;
  sequenceId: string | null;
  /** Unsaved editor content, by `<profileId>/<cardId or "new">`. */
  cardDrafts: Record<string, CardContent>;
}

export type Stores = ReturnType<typeof createStores>['stores'];

export function createStores() {
  const feedback = createFeedbackStore();

  /** A problem that is already listed is not added again. */
  function reportStorageProblem(problem: StorageProblem) {
    const { storageProblems } = feedback.getState();
    if (storageProblems.some((listed) => isEqual(listed, problem))) return;
    feedback.setState({ storageProblems: [...storageProblems, problem] });
  }

  const persistedStores = createPersistedStores((storeName, fault) =>
    reportStorageProblem({ storeName, fault }),
  );

  const stores = {
    ...persistedStores,
    feedback,
    session: createSessionStore(),
    scoreboard: createScoreboardStore(),
    clock: createClockStore(),
    optimistic: createOptimisticStore(),
    discovery: createStore<DiscoveryState>(() => ({
      servers: [],
      error: null,
      isOnLocalNetwork: true,
    })),
    runs: createStore<{ runs: RunProgress[] }>(() => ({ runs: [] })),
    view: createStore<ViewState>(() => ({
      typedAddress: null,
      mediaPlaylistId: null,
      musicPlaylistId: null,
      sequenceId: null,
      cardDrafts: {},
    })),
  };

  async function loadStores() {
    await Promise.all(Object.values(persistedStores).map((store) => store.persist.rehydrate()));
  }

  return { stores, loadStores, reportStorageProblem };
}
