import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server, type Socket } from 'socket.io';
import type { Command, CommandType } from '../lib/protocol/commands';
import { AUTH_ERROR_CODES, EVENTS, type Ack } from '../lib/protocol/events';
import type { WireState } from '../lib/protocol/models';
import { advanceBoard, applyCommand, parseCommand } from './server/applyCommand';
import { authenticateDevice } from './server/authentication';
import { createBoard } from './server/board';
import { createBoardPageHandler } from './server/boardPage';
import { SERVER_HOST } from './server/identity';
import { SCENARIOS, type ScenarioName } from './server/scenarios';

const SIMULATION_INTERVAL_MS = 100;
const TICK_INTERVAL_MS = 1000;
const DISPLAY_REPORT_INTERVAL_MS = 10_000;
const AUTHENTICATED_ROOM = 'authenticated';
const UNBROADCAST_COMMAND_TYPES: CommandType[] = ['ping', 'diagnostics.send'];

/** Network and server faults. They can be changed while the server runs. */
interface Faults {
  /** The delay before a command is applied and acknowledged. */
  ackDelayMs: number;
  /** Above 0, `state` follows the ack by this long; otherwise it precedes the ack. */
  stateDelayMs: number;
  refusedTypes: string[];
  /** Sockets stay open, but nothing is sent or answered. */
  isDroppingTraffic: boolean;
  /** Displays that have stopped reporting. */
  silentDisplayIds: string[];
}

interface FakeServerOptions {
  /** 0 selects a free port. */
  port?: number;
  host?: string;
  scenario?: ScenarioName;
  faults?: Partial<Faults>;
  /** Called with each command payload that arrives, before it is validated. */
  onCommand?: (payload: unknown, socketId: string) => void;
}

/** Starts a Socket.IO server that stands in for the desktop program. */
export async function startFakeServer(options: FakeServerOptions = {}) {
  const { port = 0, host = SERVER_HOST, scenario = 'default', onCommand } = options;
  const { createState, version } = SCENARIOS[scenario];
  const board = createBoard(createState());
  const faults: Faults = {
    ackDelayMs: 0,
    stateDelayMs: 0,
    refusedTypes: [],
    isDroppingTraffic: false,
    silentDisplayIds: [],
    ...options.faults,
  };
  const httpServer = createServer(createBoardPageHandler(board));
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  const timers = new Set<NodeJS.Timeout>();
  let tokenGeneration = 0;
  let advancedAt = Date.now();

  function runAfter(delayMs: number, callback: () => void) {
    if (delayMs <= 0) return callback();
    const timer = setTimeout(() => {
      timers.delete(timer);
      callback();
    }, delayMs);
    timers.add(timer);
  }

  function broadcastEvent(event: string, payload: unknown) {
    if (!faults.isDroppingTraffic) io.to(AUTHENTICATED_ROOM).emit(event, payload);
  }

  function advanceToNow() {
    const now = Date.now();
    const hasChanged = advanceBoard(board, now - advancedAt);
    advancedAt = now;
    if (hasChanged) broadcastEvent(EVENTS.state, getState());
  }

  function getState(): WireState {
    return { ...board.state, serverTime: new Date().toISOString() };
  }

  function broadcastState() {
    advanceToNow();
    broadcastEvent(EVENTS.state, getState());
  }

  function executeCommand(command: Command): Ack {
    advanceToNow();
    const ack = applyCommand(board, command);
    if (ack.ok && !UNBROADCAST_COMMAND_TYPES.includes(command.type)) {
      runAfter(faults.stateDelayMs, broadcastState);
    }
    return ack;
  }

  function answerCommand(payload: unknown): Ack {
    const command = parseCommand(payload);
    if (!command) return { ok: false, error: 'The desktop program does not know that command.' };
    if (faults.refusedTypes.includes(command.type)) {
      return { ok: false, error: 'The desktop program refused that command.' };
    }
    return executeCommand(command);
  }

  function handleConnection(socket: Socket) {
    if (faults.isDroppingTraffic) return;
    const { ok, reply } = authenticateDevice(socket.handshake.auth, version, tokenGeneration);
    socket.emit(ok ? EVENTS.authOk : EVENTS.authError, reply);
    if (!ok) return void socket.disconnect();

    advanceToNow();
    void socket.join(AUTHENTICATED_ROOM);
    socket.emit(EVENTS.state, getState());
    socket.on(EVENTS.command, (payload: unknown, sendAck: unknown) => {
      if (faults.isDroppingTraffic) return;
      onCommand?.(payload, socket.id);
      runAfter(faults.ackDelayMs, () => {
        const ack = answerCommand(payload);
        if (typeof sendAck === 'function' && !faults.isDroppingTraffic) sendAck(ack);
      });
    });
  }

  function broadcastTick() {
    advanceToNow();
    if (board.state.clock.running) broadcastEvent(EVENTS.tick, board.state.clock);
  }

  function reportDisplays() {
    const displays = board.state.displays.filter(({ id }) => !faults.silentDisplayIds.includes(id));
    displays.forEach((display) => (display.updatedAt = new Date().toISOString()));
    if (displays.length > 0) broadcastState();
  }

  io.on('connection', handleConnection);
  await once(httpServer.listen(port, host), 'listening');
  timers.add(setInterval(advanceToNow, SIMULATION_INTERVAL_MS));
  timers.add(setInterval(broadcastTick, TICK_INTERVAL_MS));
  timers.add(setInterval(reportDisplays, DISPLAY_REPORT_INTERVAL_MS));

  return {
    port: (httpServer.address() as AddressInfo).port,
    version,
    board,
    faults,
    io,
    broadcastEvent,
    /** Applies a command as another device would. */
    executeCommand,

    /** Changes the state as someone at the desktop would. */
    updateState(mutate: (state: WireState) => void) {
      advanceToNow();
      mutate(board.state);
      broadcastState();
    },

    revokeTokens() {
      tokenGeneration += 1;
      broadcastEvent(EVENTS.authError, { code: AUTH_ERROR_CODES.unauthorized });
      io.disconnectSockets();
    },

    async close() {
      timers.forEach((timer) => clearTimeout(timer));
      const closed = io.close();
      httpServer.closeAllConnections();
      await closed;
    },
  };
}
