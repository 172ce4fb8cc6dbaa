import { HALF_TIME_SEQUENCE } from '../../lib/domain/sequences';
import { advanceWallClock, createServices, startServer } from '../support/environment';
import { connectRuntime, launchConnectedRuntime, restartServer } from '../support/runtime';
import { waitUntil } from '../support/waiting';

function getRestoreOffer({ stores, profiles }) {
  return stores.snapshots.getState().matchesByProfileId[profiles.getActiveProfile().id]
    .restoreOffer;
}

function setSecondHalf(server) {
  server.setScores(2, 1);
  server.setClock({ period: 2, elapsedMs: 4_032_000, stoppageEnabled: true, stoppageMin: 2 });
}

const launchInSecondHalf = () => launchConnectedRuntime({}, setSecondHalf);

it('sends nothing until Restore is tapped', async () => {
  const { runtime, server } = await launchInSecondHalf();
  const restartedServer = await restartServer(server, [runtime]);
  expect(getRestoreOffer(runtime)).not.toBeNull();
  expect(restartedServer.commands).toEqual([]);
});

it('restores score, clock, stoppage and kicks', async () => {
  const { runtime, server } = await launchConnectedRuntime({}, (started) => {
    setSecondHalf(started);
    started.playShootout('101');
  });
  const restartedServer = await restartServer(server, [runtime]);
  await runtime.restore.restoreMatch();
  const { teams, clock, shootout } = server.state;
  expect(restartedServer.state).toMatchObject({ teams, clock, shootout });
});

it('restores the match clock, not that of a loaded timer', async () => {
  const { runtime, server } = await launchInSecondHalf();
  await runtime.sendCommand({ type: 'timer.run', params: { sequence: HALF_TIME_SEQUENCE } });
  const restartedServer = await restartServer(server, [runtime]);
  await runtime.restore.restoreMatch();
  expect(restartedServer.state.clock).toMatchObject({
    elapsedMs: 4_032_000,
    direction: 'up',
    running: false,
  });
});

it('makes no offer for other teams', async () => {
  const { runtime, server } = await launchInSecondHalf();
  await restartServer(server, [runtime], (started) =>
    started.updateState(({ teams }) => (teams[1].name = 'Hill United')),
  );
  expect(getRestoreOffer(runtime)).toBeNull();
});

it('makes no offer after 30 min', async () => {
  const { runtime, server } = await launchInSecondHalf();
  await restartServer(server, [runtime], () => advanceWallClock(31 * 60_000));
  expect(getRestoreOffer(runtime)).toBeNull();
});

it('does not let a second phone erase a later goal', async () => {
  const { runtime, server } = await launchInSecondHalf();
  const secondRuntime = await connectRuntime(server);
  const restartedServer = await restartServer(server, [runtime, secondRuntime]);
  await runtime.restore.restoreMatch();
  await runtime.sendCommand({ type: 'score.inc', params: { teamId: 'riverside' } });
  await waitUntil(() => expect(secondRuntime.getHomeScore()).toBe(3));
  await secondRuntime.restore.restoreMatch();
  expect(restartedServer.getScores()).toEqual([3, 1]);
});

it('keeps the offer through a partial failure, until it completes', async () => {
  const { runtime, server } = await launchInSecondHalf();
  const restartedServer = await restartServer(server, [runtime]);
  restartedServer.faults.refusedTypes = ['clock.set'];
  await runtime.restore.restoreMatch();
  restartedServer.faults.refusedTypes = [];
  await runtime.restore.restoreMatch();
  expect(restartedServer.state.clock.elapsedMs).toBe(4_032_000);
  expect(getRestoreOffer(runtime)).toBeNull();
});

it('keeps the offer through an app restart and a new PIN entry', async () => {
  const { runtime, server } = await launchInSecondHalf();
  const restartedServer = await restartServer(server, [runtime]);
  runtime.dispose();
  const relaunchedRuntime = await connectRuntime(restartedServer, createServices());
  expect(getRestoreOffer(relaunchedRuntime).snapshot.scores).toEqual({ home: 2, away: 1 });
});

it('makes no offer after New match on this connection', async () => {
  const server = await startServer();
  setSecondHalf(server);
  const runtime = await connectRuntime(server);
  const newMatch = runtime.match.startNewMatch();
  runtime.stores.feedback.getState().prompts[0].resolve(true);
  await newMatch;
  await restartServer(server, [runtime]);
  expect(getRestoreOffer(runtime)).toBeNull();
});
