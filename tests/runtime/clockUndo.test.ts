import { HALF_TIME_SEQUENCE } from '../../lib/domain/sequences';
import { launchConnectedRuntime } from '../support/runtime';
import { waitForDelay, waitUntil } from '../support/waiting';

const getUndoOffer = ({ stores }) =>
  stores.feedback.getState().offers.find(({ kind }) => kind === 'undo');

describe.each([
  ['precedes', {}],
  ['follows', { stateDelayMs: 100 }],
])('when state %s the ack', (_order, faults) => {
  const launchWithClock = (clock) =>
    launchConnectedRuntime({ faults }, (server) => server.setClock(clock));

  it('Undo of a Stop resumes where the clock would be now', async () => {
    const { runtime, server } = await launchWithClock({ running: true, elapsedMs: 60_000 });
    await runtime.clock.stopClock();
    const stoppedMs = server.state.clock.elapsedMs;
    await waitForDelay(1200);
    getUndoOffer(runtime).undo();
    await waitUntil(() => expect(server.state.clock.running).toBe(true));
    expect(server.state.clock.elapsedMs).toBeGreaterThan(stoppedMs + 1000);
  });

  it('Undo reverses time, period and direction together', async () => {
    const { runtime, server } = await launchWithClock({ elapsedMs: 60_000 });
    await runtime.clock.correctClock({ seconds: 5, period: 3, direction: 'down' });
    await waitForDelay(700);
    getUndoOffer(runtime).undo();
    await waitUntil(() =>
      expect(server.state.clock).toMatchObject({ elapsedMs: 60_000, period: 1, direction: 'up' }),
    );
  });

  it.each([
    ['clock.set', { elapsedMs: 5000 }],
    ['timer.run', { sequence: HALF_TIME_SEQUENCE }],
  ])('%s from another phone withdraws Undo', async (type, params) => {
    const { runtime, server } = await launchWithClock({ running: true });
    await runtime.clock.stopClock();
    await waitForDelay(250);
    expect(getUndoOffer(runtime)).toBeDefined();
    server.applyCommand(type, params);
    await waitUntil(() => expect(getUndoOffer(runtime)).toBeUndefined(), 3000);
  });

  it('rapid adjustments add up', async () => {
    const { runtime, server } = await launchWithClock({ elapsedMs: 60_000 });
    await Promise.all([1, 1, 10].map(runtime.clock.adjustClock));
    expect(server.state.clock.elapsedMs).toBe(72_000);
  });
});

it('offers no Undo for a Stop of a countdown', async () => {
  const { runtime } = await launchConnectedRuntime({}, (server) =>
    server.setClock({ running: true, direction: 'down', elapsedMs: 60_000 }),
  );
  await runtime.clock.stopClock();
  expect(getUndoOffer(runtime)).toBeUndefined();
});
