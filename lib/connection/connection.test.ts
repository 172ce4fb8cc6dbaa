import { EventEmitter } from 'node:events';
import { createConnection } from './connection';

const ADDRESS = { host: '127.0.0.1', port: 8765 };
const AUTH_OK = { token: 'token-1', serverVersion: '1.4.0' };
const COMMAND = { type: 'clock.start', params: {} };

/** A socket whose server side the test scripts, so that fake timers can make timings exact. */
function createScriptedSocket(credentials) {
  const inbound = new EventEmitter();
  const sent = [];
  return {
    credentials,
    sent,
    createdAt: Date.now(),
    receive(event, payload) {
      inbound.emit('*');
      inbound.emit(event, payload);
    },
    on: (event, listener) => inbound.on(event, listener),
    onAny: (listener) => inbound.on('*', listener),
    off: () => inbound.removeAllListeners(),
    emit: (_event, command, sendAck) => sent.push({ ...command, sendAck }),
    connect() {},
    disconnect() {},
  };
}

function startConnection(address = ADDRESS) {
  const sockets = [];
  const listener = {
    onReady: jest.fn(),
    onState: jest.fn(),
    onTick: jest.fn(),
    onFailure: jest.fn(),
    onReconnecting: jest.fn(),
  };
  const connection = createConnection((_address, credentials) => {
    sockets.push(createScriptedSocket(credentials));
    return sockets.at(-1);
  }, listener);
  connection.connect(address, { pin: '000000', deviceId: 'device', appVersion: '1.0.0' });
  return { connection, listener, sockets, socket: sockets[0] };
}

function acceptSocket(socket, auth = AUTH_OK) {
  socket.receive('auth:ok', auth);
  socket.receive('state', {});
}

function startReadyConnection() {
  const context = startConnection();
  acceptSocket(context.socket);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('handshake', () => {
  it('completes when state precedes auth:ok', () => {
    const { socket, listener } = startConnection();
    socket.receive('state', 'first');
    socket.receive('auth:ok', AUTH_OK);
    expect(listener.onReady).toHaveBeenCalledWith(AUTH_OK, 'first');
  });

  it('fails within 5 s when auth:ok is not followed by a state', () => {
    const { socket, listener } = startConnection();
    socket.receive('auth:ok', AUTH_OK);
    jest.advanceTimersByTime(4999);
    expect(listener.onFailure).toHaveBeenCalledWith({ reason: 'unreachable' });
  });

  it.each([
    ['auth:error', { code: 401 }, { reason: 'unauthorized' }],
    ['auth:error', { code: '401' }, { reason: 'unauthorized' }],
    [
      'auth:error',
      { code: 'version', minVersion: '2.1.0' },
      { reason: 'version', minVersion: '2.1.0' },
    ],
    ['auth:ok', { serverVersion: '0.10.0' }, { reason: 'version', minVersion: '1.0.0' }],
    ['auth:ok', { serverVersion: 'latest' }, { reason: 'invalidReply' }],
    ['connect_error', { data: { code: 'bad_pin' } }, { reason: 'badPin' }],
  ])('fails on %s %j', (event, payload, failure) => {
    const { socket, listener } = startConnection();
    socket.receive(event, payload);
    expect(listener.onFailure.mock.calls).toEqual([[failure]]);
  });

  it('opens no socket to a malformed address', () => {
    expect(startConnection({ host: 'bad host', port: 8765 }).sockets).toEqual([]);
  });
});

describe('reconnection', () => {
  function measureRetryDelays({ sockets }, retryCount) {
    return Array.from({ length: retryCount }, () => {
      const failedAt = Date.now();
      sockets.at(-1).receive('disconnect');
      jest.advanceTimersToNextTimer();
      return sockets.at(-1).createdAt - failedAt;
    });
  }

  it('waits 1, 2, 4, 8 and then 10 s', () => {
    expect(measureRetryDelays(startReadyConnection(), 7)).toEqual([
      1000, 2000, 4000, 8000, 10_000, 10_000, 10_000,
    ]);
  });

  it('starts again at 1 s after a success', () => {
    const context = startReadyConnection();
    measureRetryDelays(context, 3);
    acceptSocket(context.sockets.at(-1));
    expect(measureRetryDelays(context, 1)).toEqual([1000]);
  });

  it('reports the maximum delay from the fifth retry', () => {
    const context = startReadyConnection();
    measureRetryDelays(context, 5);
    const waits = context.listener.onReconnecting.mock.calls.filter(([{ retryAt }]) => retryAt);
    expect(waits.map(([status]) => status.hasReachedMaxDelay)).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
  });

  it('keeps the token when auth:ok carries none', () => {
    const context = startReadyConnection();
    measureRetryDelays(context, 1);
    acceptSocket(context.sockets.at(-1), { serverVersion: '1.4.0' });
    measureRetryDelays(context, 1);
    expect(context.sockets.at(-1).credentials).toEqual({ token: 'token-1', deviceId: 'device' });
  });

  it('ignores a replaced socket', () => {
    const { connection, socket, listener } = startReadyConnection();
    connection.reconnect();
    socket.receive('state', {});
    expect(listener.onState).not.toHaveBeenCalled();
  });
});

describe('commands', () => {
  it('times out after 2 s', async () => {
    const onResult = jest.fn();
    void startReadyConnection().connection.send(COMMAND).then(onResult);
    await jest.advanceTimersByTimeAsync(1999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ status: 'timeout' }));
  });

  it('treats a malformed ack as an unknown outcome', async () => {
    const { connection, socket } = startReadyConnection();
    const result = connection.send(COMMAND);
    socket.sent.at(-1).sendAck({ ok: 'yes' });
    expect(await result).toEqual({
      status: 'timeout',
      message: expect.stringContaining('could not be read'),
    });
  });

  it('does not queue a command during a handshake', async () => {
    const { connection, socket } = startConnection();
    expect((await connection.send(COMMAND)).status).toBe('offline');
    acceptSocket(socket);
    expect(socket.sent.map(({ type }) => type)).toEqual(['ping']);
  });
});

describe('liveness', () => {
  function answerPings(socket, delayMs) {
    const acknowledge = (sendAck) => setTimeout(() => sendAck({ ok: false }), delayMs);
    socket.sent.forEach(({ sendAck }) => acknowledge(sendAck));
    socket.emit = (_event, _command, sendAck) => acknowledge(sendAck);
  }

  it('reports 4 s of silence', () => {
    const { socket, listener } = startReadyConnection();
    socket.sent[0].sendAck({ ok: true });
    jest.advanceTimersByTime(3999);
    expect(listener.onReconnecting).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(listener.onReconnecting).toHaveBeenCalled();
  });

  it.each([0, 3000, 8000])('stays connected on an idle link whose acks take %i ms', (delayMs) => {
    const { socket, listener } = startReadyConnection();
    answerPings(socket, delayMs);
    jest.advanceTimersByTime(120_000);
    expect(listener.onReconnecting).not.toHaveBeenCalled();
  });

  it('stays connected to a server that never answers ping', () => {
    const { listener } = startReadyConnection();
    jest.advanceTimersByTime(120_000);
    expect(listener.onReconnecting).not.toHaveBeenCalled();
  });
});
