import { randomUUID } from 'expo-crypto';
import { createConnection } from '../connection/connection';
import { createSocket } from '../connection/socketFactory';
import type { Services, Unsubscribe } from '../services/services';
import { watchAppLifecycle } from './appLifecycle';
import { createBroadcastReceiver } from './broadcastReceiver';
import { createCardActions } from './cardActions';
import { createCardRunner } from './cardRunner';
import { createClockActions } from './clockActions';
import { createCommandRunner } from './commandRunner';
import { createCommandSender } from './commandSender';
import { createConnectionListener } from './connectionListener';
import { startDiagnosticsUpload } from './diagnosticsUpload';
import { createMatchActions } from './matchActions';
import { createProfileActions } from './profileActions';
import { createRestoreActions } from './restoreActions';
import { createRuntimeCore } from './runtimeCore';
import { createSequenceActions } from './sequenceActions';
import { createServerDiscovery } from './serverDiscovery';
import { createSessionActions } from './sessionActions';
import { createSnapshotRecorder } from './snapshotRecorder';
import { createTransferActions } from './transferActions';
import { createVolumeControl } from './volumeControl';

export type AppRuntime = Awaited<ReturnType<typeof createAppRuntime>>;

/** Loads the stored data and builds everything that outlives a screen. */
export async function createAppRuntime(services: Services) {
  const core = createRuntimeCore(services);
  const { stores, scheduler, notifier, prompts } = core;
  await core.loadStores();
  if (!stores.device.getState().deviceId) stores.device.setState({ deviceId: randomUUID() });

  const profiles = createProfileActions(core);
  const receiver = createBroadcastReceiver(core);
  const listener = createConnectionListener(core, profiles, receiver);
  const connection = createConnection(createSocket, listener);
  const sender = createCommandSender(core, connection);
  const runner = createCommandRunner(core, sender);
  const match = createMatchActions(core, sender, runner, profiles);
  const cards = createCardActions(core, runner);
  const discovery = createServerDiscovery(core);

  startDiagnosticsUpload(core, connection);
  const unsubscribes: Unsubscribe[] = [
    discovery.startDiscovery(),
    watchAppLifecycle(core, connection),
  ];

  // A question concerns the board as it was; it must not be answered on a later connection.
  stores.session.subscribe(({ status }, previous) => {
    if (previous.status !== 'connected' || status === 'connected') return;
    prompts.cancelAll();
  });

  return {
    services,
    stores,
    haptics: core.haptics,
    log: core.log,
    notifier,
    prompts,
    profiles,
    match,
    cards,
    sendCommand: sender.sendCommand,
    submitCommand: sender.submitCommand,
    cancelRun: runner.cancelRun,
    restartScan: discovery.restartScan,
    runCard: createCardRunner(core, sender, runner, match),
    session: createSessionActions(core, connection, profiles, receiver),
    clock: createClockActions(core, sender, runner),
    restore: createRestoreActions(core, runner, match, createSnapshotRecorder(core)),
    volume: createVolumeControl(core, sender),
    sequences: createSequenceActions(core),
    transfer: createTransferActions(core, cards),

    dispose() {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      connection.disconnect();
      scheduler.dispose();
    },
  };
}
