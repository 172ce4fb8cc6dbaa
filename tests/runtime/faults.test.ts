import * as fc from 'fast-check';
import { startFakeServer } from '../../dev/fakeServer';
import { registerCleanup, setAppState } from '../support/environment';
import { connectRuntime } from '../support/runtime';
import { waitForDelay, waitUntil } from '../support/waiting';

const COMMAND_COUNT = Number(process.env.FAULT_COMMAND_COUNT ?? 600);
const COMMANDS_PER_FAULT = 20;

const teamId = fc.constantFrom('riverside', 'harbour');
const defineCommand = (type, params = {}) =>
  fc.record({ type: fc.constant(type), params: fc.record(params) });
const commandArbitrary = fc.oneof(
  { weight: 4, arbitrary: defineCommand('score.inc', { teamId }) },
  { weight: 2, arbitrary: defineCommand('score.dec', { teamId }) },
  defineCommand('clock.start'),
  defineCommand('clock.stop'),
  defineCommand('clock.set', { elapsedMs: fc.nat(6_000_000) }),
  defineCommand('shootout.start', { firstTeamId: teamId, regularRounds: fc.constant(3) }),
  defineCommand('shootout.kick', {
    teamId,
    result: fc.constantFrom('scored', 'missed'),
    kickIndex: fc.nat(2),
  }),
  defineCommand('music.volume', { volume: fc.nat(100) }),
  defineCommand('blackout.set', { enabled: fc.boolean() }),
);
const stepArbitrary = fc.record({
  command: commandArbitrary,
  clientIndex: fc.nat(2),
  delayMs: fc.nat(40),
  fault: fc.constantFrom(
    'none',
    'ackDelay',
    'stateDelay',
    'drop',
    'disconnect',
    'background',
    'restart',
  ),
});

it(`three clients converge through faults, and none of ${COMMAND_COUNT} commands arrives twice or on a later connection`, async () => {
  const arrivals = [];
  const onCommand = ({ serialNumber }, socketId) =>
    serialNumber !== undefined && arrivals.push({ serialNumber, socketId });
  /** For each socket, the number of commands that had been issued when it connected. */
  const issuedCountBySocketId = new Map();
  let issuedCount = 0;

  async function startServer(port) {
    const started = await startFakeServer({ port, onCommand });
    started.io.on('connection', ({ id }) => issuedCountBySocketId.set(id, issuedCount));
    return started;
  }

  let server = await startServer();
  registerCleanup(() => server.close());
  const clients = [
    await connectRuntime(server),
    await connectRuntime(server),
    await connectRuntime(server),
  ];
  const retryDisconnectedClients = () =>
    clients
      .filter(({ stores }) => stores.session.getState().retry?.retryAt)
      .forEach(({ session }) => session.retryNow());

  async function injectFault({ fault, delayMs, clientIndex }) {
    // Dropped traffic is lost for good, so as with TCP the connection does not outlive it.
    if (server.faults.isDroppingTraffic) server.io.disconnectSockets(true);
    Object.assign(server.faults, {
      ackDelayMs: fault === 'ackDelay' ? delayMs : 0,
      stateDelayMs: fault === 'stateDelay' ? delayMs : 0,
      isDroppingTraffic: fault === 'drop',
    });
    if (fault === 'disconnect') [...server.io.sockets.sockets.values()][clientIndex]?.conn.close();
    if (fault === 'background') ['background', 'active'].forEach(setAppState);
    if (fault === 'restart') {
      await server.close();
      server = await startServer(server.port);
    }
  }

  const results = [];
  for (const step of fc.sample(stepArbitrary, COMMAND_COUNT)) {
    if (issuedCount % COMMANDS_PER_FAULT === 0) await injectFault(step);
    results.push(
      clients[step.clientIndex].sendCommand({ ...step.command, serialNumber: issuedCount }),
    );
    issuedCount += 1;
    await waitForDelay(step.delayMs / 5);
    retryDisconnectedClients();
  }
  await injectFault({ fault: 'none' });
  const statuses = (await Promise.all(results)).map(({ status }) => status);
  server.executeCommand({ type: 'clock.stop', params: {} });

  expect(new Set(statuses)).toEqual(new Set(['ok', 'rejected', 'timeout', 'offline']));
  expect(new Set(arrivals.map(({ serialNumber }) => serialNumber)).size).toBe(arrivals.length);
  expect(
    arrivals.filter(
      ({ serialNumber, socketId }) => serialNumber < issuedCountBySocketId.get(socketId),
    ),
  ).toEqual([]);
  await waitUntil(() => {
    retryDisconnectedClients();
    const { teams, shootout, music, blackout, clock } = server.board.state;
    for (const { stores, getHomeScore } of clients) {
      expect(getHomeScore()).toBe(teams[0].score);
      expect(stores.clock.getState().tracker.anchor).toMatchObject({
        running: false,
        valueMs: clock.elapsedMs,
      });
      expect(stores.scoreboard.getState()).toMatchObject({
        scores: { away: teams[1].score },
        shootout,
        playback: music.playback,
        blackout,
      });
    }
  }, 20_000);
}, 900_000);
