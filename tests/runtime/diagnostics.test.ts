import { SERVER_HOST, TEST_PIN } from '../../dev/server/identity';
import { startServer } from '../support/environment';
import {
  connectRuntime,
  launchConnectedRuntime,
  launchRuntime,
  restartServer,
} from '../support/runtime';
import { waitForDelay, waitUntil } from '../support/waiting';

it('sends each entry once while the switch is on', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  await waitUntil(() => expect(runtime.stores.log.getState().unsentCount).toBe(0));
  const restartedServer = await restartServer(server, [runtime]);
  await waitUntil(() =>
    expect([...server.diagnostics, ...restartedServer.diagnostics]).toEqual(
      runtime.stores.log.getState().entries,
    ),
  );
});

it('sends nothing while the switch is off', async () => {
  (await launchRuntime()).stores.settings.setState({ diagnostics: false });
  const server = await startServer();
  const restartedServer = await restartServer(server, [await connectRuntime(server)]);
  await waitForDelay(300);
  expect([...server.diagnostics, ...restartedServer.diagnostics]).toEqual([]);
});

it('keeps the log, silently, when the server refuses it', async () => {
  const { runtime, server } = await launchConnectedRuntime({
    faults: { refusedTypes: ['diagnostics.send'] },
  });
  await waitUntil(() => expect(server.diagnostics).toHaveLength(1));
  await waitForDelay(100);
  expect([runtime.stores.log.getState().unsentCount, runtime.getToastMessage()]).toEqual([
    1,
    undefined,
  ]);
});

it('keeps the newest 500 entries', async () => {
  const { log, stores } = await launchRuntime();
  for (let durationMs = 1; durationMs <= 510; durationMs += 1)
    log.addEntry('connection.established', durationMs);
  const { entries } = stores.log.getState();
  expect([entries.length, entries[0].durationMs]).toEqual([500, 11]);
});

it('logs no name, host, PIN, token, device id or server text', async () => {
  const { runtime, server } = await launchConnectedRuntime({
    faults: { refusedTypes: ['score.inc'] },
  });
  const secrets = [
    ...runtime.services.tokens.values(),
    runtime.stores.device.getState().deviceId,
    SERVER_HOST,
    TEST_PIN,
    'riverside',
    'Riverside',
    'desktop program',
  ];
  await runtime.sendCommand({ type: 'score.inc', params: { teamId: 'riverside' } });
  server.updateState(({ displays }) => (displays[0].status = 'Riverside FC'));
  server.revokeTokens();
  await runtime.waitForStatus('failed');

  const { entries } = runtime.stores.log.getState();
  expect(entries.map(({ code }) => code)).toEqual([
    'connection.established',
    'score.inc.rejected',
    'state.displays.unusable',
    'connection.unauthorized',
  ]);
  expect(secrets.filter((secret) => JSON.stringify(entries).includes(secret))).toEqual([]);
});
