import { createStore } from 'zustand';
import type { RetryStatus } from '../connection/connection';
import type { ConnectionFailure } from '../connection/results';
import type { ServerTarget } from '../domain/profiles';

interface SessionState {
  /** The route group that is shown. */
  stage: 'connect' | 'pin' | 'remote';
  status: 'idle' | 'authenticating' | 'connected' | 'reconnecting' | 'failed';
  target: ServerTarget | null;
  failure: ConnectionFailure | null;
  /** Set while `status` is `reconnecting`. */
  retry: RetryStatus | null;
  isLocked: boolean;
  isForeground: boolean;
}

export const IDLE_SESSION = {
  stage: 'connect',
  status: 'idle',
  target: null,
  failure: null,
  retry: null,
  isLocked: false,
} as const;

export function createSessionStore() {
  return createStore<SessionState>(() => ({ ...IDLE_SESSION, isForeground: true }));
}

export function selectProfileId(session: SessionState): string | null {
  return session.target?.profileId ?? null;
}

export function selectCanSend(session: SessionState): boolean {
  return session.status === 'connected' && !session.isLocked;
}
