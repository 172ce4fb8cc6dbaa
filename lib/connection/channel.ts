import type { Socket } from 'socket.io-client';
import type { Command } from '../protocol/commands';
import { authOkSchema, EVENTS, type AuthOk } from '../protocol/events';
import { startLivenessMonitor, type LivenessMonitor } from './livenessMonitor';
import {
  checkServerVersion,
  OFFLINE_RESULT,
  parseAck,
  parseAuthError,
  TIMEOUT_RESULT,
  type CommandResult,
  type ConnectionFailure,
} from './results';

/** Covers the transport, `auth:ok` and the first `state`. */
const HANDSHAKE_TIMEOUT_MS = 4500;
const ACK_TIMEOUT_MS = 2000;
const PING_COMMAND: Command = { type: 'ping', params: {} };

export interface ChannelListener {
  onReady: (auth: AuthOk, statePayload: unknown) => void;
  onState: (payload: unknown) => void;
  onTick: (payload: unknown) => void;
  /** Called at most once, and not after `close`. */
  onFailure: (failure: ConnectionFailure) => void;
}

export interface Channel {
  send: (command: Command) => Promise<CommandResult>;
  close: () => void;
}

/** Runs one connection attempt on `socket`: the handshake, then commands until it fails. */
export function openChannel(socket: Socket, listener: ChannelListener): Channel {
  let phase: 'handshake' | 'ready' | 'closed' = 'handshake';
  let auth: AuthOk | null = null;
  let firstState: { payload: unknown } | null = null;
  let livenessMonitor: LivenessMonitor | null = null;
  const pendingCommands = new Set<(result: CommandResult) => void>();
  const handshakeTimer = setTimeout(
    () => failChannel({ reason: 'unreachable' }),
    HANDSHAKE_TIMEOUT_MS,
  );

  function closeChannel() {
    phase = 'closed';
    clearTimeout(handshakeTimer);
    livenessMonitor?.stop();
    socket.off();
    socket.disconnect();
    pendingCommands.forEach((settleCommand) => settleCommand(TIMEOUT_RESULT));
  }

  function failChannel(failure: ConnectionFailure) {
    if (phase === 'closed') return;
    closeChannel();
    listener.onFailure(failure);
  }

  // `auth:ok` and the first `state` arrive in either order.
  function completeHandshake() {
    if (phase !== 'handshake' || !auth || !firstState) return;
    phase = 'ready';
    clearTimeout(handshakeTimer);
    livenessMonitor = startLivenessMonitor(
      (onAck) => socket.emit(EVENTS.command, PING_COMMAND, onAck),
      () => failChannel({ reason: 'unreachable' }),
    );
    listener.onReady(auth, firstState.payload);
    firstState = null;
  }

  function handleAuthOk(payload: unknown) {
    const reply = authOkSchema.safeParse(payload).data;
    if (!reply) return failChannel({ reason: 'invalidReply' });
    const versionFailure = checkServerVersion(reply.serverVersion);
    if (versionFailure) return failChannel(versionFailure);
    auth = reply;
    completeHandshake();
  }

  function handleState(payload: unknown) {
    if (phase === 'ready') return listener.onState(payload);
    firstState = { payload };
    completeHandshake();
  }

  function sendCommand(command: Command): Promise<CommandResult> {
    if (phase !== 'ready') return Promise.resolve(OFFLINE_RESULT);
    return new Promise((resolve) => {
      const ackTimer = setTimeout(() => settleCommand(TIMEOUT_RESULT), ACK_TIMEOUT_MS);
      function settleCommand(result: CommandResult) {
        clearTimeout(ackTimer);
        pendingCommands.delete(settleCommand);
        resolve(result);
      }
      pendingCommands.add(settleCommand);
      socket.emit(EVENTS.command, command, (payload: unknown) => {
        livenessMonitor?.recordInboundMessage();
        settleCommand(parseAck(payload));
      });
    });
  }

  socket.onAny(() => livenessMonitor?.recordInboundMessage());
  socket.on(EVENTS.authOk, handleAuthOk);
  socket.on(EVENTS.authError, (payload: unknown) => failChannel(parseAuthError(payload)));
  socket.on(EVENTS.state, handleState);
  socket.on(EVENTS.tick, (payload: unknown) => {
    if (phase === 'ready') listener.onTick(payload);
  });
  // A server that rejects the handshake in middleware puts its `auth:error` payload in `data`.
  socket.on('connect_error', (error: Error & { data?: unknown }) =>
    failChannel(error.data === undefined ? { reason: 'unreachable' } : parseAuthError(error.data)),
  );
  socket.on('disconnect', () => failChannel({ reason: 'unreachable' }));
  socket.connect();

  return { send: sendCommand, close: closeChannel };
}
