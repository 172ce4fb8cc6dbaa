import { isValidAddress, type Address } from '../domain/address';
import type { Command } from '../protocol/commands';
import type { AuthOk, Credentials } from '../protocol/events';
import { openChannel, type Channel, type ChannelListener } from './channel';
import { OFFLINE_RESULT, type CommandResult, type ConnectionFailure } from './results';
import type { SocketFactory } from './socketFactory';

const INITIAL_RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const STEADY_RETRY_DELAY_MS = 10_000;

export interface RetryStatus {
  /** The wall-clock time of the next attempt; null while an attempt is in progress. */
  retryAt: number | null;
  hasReachedMaxDelay: boolean;
}

export interface ConnectionListener extends ChannelListener {
  onReconnecting: (status: RetryStatus) => void;
}

export type Connection = ReturnType<typeof createConnection>;

/**
 * Keeps one server connected. A first attempt that fails is reported through `onFailure`. After a
 * success it reconnects with backoff until the server refuses the token or `disconnect` is called.
 */
export function createConnection(createSocket: SocketFactory, listener: ConnectionListener) {
  let server: { address: Address; credentials: Credentials } | null = null;
  let channel: Channel | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasConnected = false;
  let retryCount = 0;

  function closeChannel() {
    clearTimeout(retryTimer);
    channel?.close();
    channel = null;
  }

  function disconnect() {
    closeChannel();
    server = null;
    hasConnected = false;
    retryCount = 0;
  }

  function stopWithFailure(failure: ConnectionFailure) {
    disconnect();
    listener.onFailure(failure);
  }

  function reportReconnecting(retryAt: number | null) {
    const hasReachedMaxDelay = retryCount > INITIAL_RETRY_DELAYS_MS.length;
    listener.onReconnecting({ retryAt, hasReachedMaxDelay });
  }

  function handleReady(auth: AuthOk, statePayload: unknown) {
    hasConnected = true;
    retryCount = 0;
    if (server && auth.token) {
      server.credentials = { token: auth.token, deviceId: server.credentials.deviceId };
    }
    listener.onReady(auth, statePayload);
  }

  function handleFailure(failure: ConnectionFailure) {
    const isTransient = failure.reason === 'unreachable' || failure.reason === 'invalidReply';
    if (!hasConnected || !isTransient) return stopWithFailure(failure);

    const delayMs = INITIAL_RETRY_DELAYS_MS[retryCount] ?? STEADY_RETRY_DELAY_MS;
    retryCount += 1;
    retryTimer = setTimeout(startAttempt, delayMs);
    reportReconnecting(Date.now() + delayMs);
  }

  function startAttempt() {
    if (!server) return;
    closeChannel();
    // On Android a malformed address throws outside the JS thread and crashes the app.
    if (!isValidAddress(server.address)) return stopWithFailure({ reason: 'invalidAddress' });
    if (hasConnected) reportReconnecting(null);
    channel = openChannel(createSocket(server.address, server.credentials), {
      onReady: handleReady,
      onState: listener.onState,
      onTick: listener.onTick,
      onFailure: handleFailure,
    });
  }

  return {
    connect(address: Address, credentials: Credentials) {
      disconnect();
      server = { address, credentials };
      startAttempt();
    },
    disconnect,
    /** Replaces the socket at once, at `address` if one is given. */
    reconnect(address?: Address) {
      if (!server || !hasConnected) return;
      server.address = address ?? server.address;
      startAttempt();
    },
    /** Closes the socket and stops retrying until `reconnect` is called. */
    suspend() {
      if (!hasConnected) return;
      closeChannel();
      retryCount = 0;
      reportReconnecting(null);
    },
    send(command: Command): Promise<CommandResult> {
      return channel?.send(command) ?? Promise.resolve(OFFLINE_RESULT);
    },
  };
}
