import { createStore } from 'zustand';
import type { AnimationSelection } from '../domain/animations';
import type { AnimationKind, Side } from '../protocol/models';
import type { PersistedStoreName } from './persistedStores';
import type { StorageFault } from './validatedStorage';

export interface Toast {
  kind: 'error' | 'info';
  message: string;
}

/** A follow-up that the header shows for a few seconds. */
export type Offer =
  { kind: 'scorer'; side: Side } | { kind: 'undo'; message: string; undo: () => void };

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive: boolean;
}

export interface PlayerRequest {
  animationKind: AnimationKind;
  side: Side;
  selection: AnimationSelection;
}

/** A question that waits for the user. `resolve(null)` cancels it. */
export type Prompt =
  | { kind: 'confirm'; confirmation: Confirmation; resolve: (answer: true | null) => void }
  | {
      kind: 'player';
      request: PlayerRequest;
      resolve: (answer: AnimationSelection | 'skip' | null) => void;
    };

export interface StorageProblem {
  storeName: PersistedStoreName | 'tokens';
  fault: StorageFault;
}

interface FeedbackState {
  toast: Toast | null;
  /** At most one of each kind. */
  offers: Offer[];
  /** The first one is shown. */
  prompts: Prompt[];
  storageProblems: StorageProblem[];
}

export function createFeedbackStore() {
  return createStore<FeedbackState>(() => ({
    toast: null,
    offers: [],
    prompts: [],
    storageProblems: [],
  }));
}
