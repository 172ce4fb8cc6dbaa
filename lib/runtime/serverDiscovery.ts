import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { DiscoveredServer } from '../domain/profiles';
import type { Unsubscribe } from '../services/services';
import type { RuntimeCore } from './runtimeCore';
import type { CancelTimer } from './scheduler';

/** Android's NSD fails a scan that starts straight after the previous one stopped. */
const RESCAN_DELAY_MS = 500;

/** Scans while the app is in the foreground and not connected. */
export function createServerDiscovery({ stores, services, scheduler }: RuntimeCore) {
  const { discovery } = services;
  let isScanning = false;
  let stoppedAt = -Infinity;
  let cancelStart: CancelTimer | undefined;

  function setScanning(shouldScan: boolean) {
    if (shouldScan === isScanning) return;
    isScanning = shouldScan;
    if (shouldScan) {
      stores.discovery.setState({ error: null });
      const delayMs = Math.max(0, stoppedAt + RESCAN_DELAY_MS - performance.now());
      cancelStart = scheduler.scheduleOnce(() => discovery.start(), delayMs);
    } else {
      cancelStart?.();
      discovery.stop();
      stoppedAt = performance.now();
      stores.discovery.setState({ servers: [] });
    }
  }

  function updateScanning() {
    const { isForeground, status } = stores.session.getState();
    setScanning(isForeground && status !== 'connected');
  }

  function restartScan() {
    setScanning(false);
    updateScanning();
  }

  function addServer(server: DiscoveredServer) {
    stores.discovery.setState(({ servers }) => ({
      servers: servers.some(({ name }) => name === server.name)
        ? servers.map((listed) => (listed.name === server.name ? server : listed))
        : [...servers, server],
    }));
  }

  function removeServer(serverName: string) {
    stores.discovery.setState(({ servers }) => ({
      servers: servers.filter(({ name }) => name !== serverName),
    }));
  }

  function storeNetworkState({ type }: NetworkState) {
    const isOnLocalNetwork = type !== NetworkStateType.NONE && type !== NetworkStateType.CELLULAR;
    const hasJoinedNetwork = isOnLocalNetwork && !stores.discovery.getState().isOnLocalNetwork;
    stores.discovery.setState({ isOnLocalNetwork });
    // Android's NSD can stop silently after a network change.
    if (hasJoinedNetwork) restartScan();
  }

  function startDiscovery(): Unsubscribe {
    const networkSubscription = addNetworkStateListener(storeNetworkState);
    // On iOS a scan fails while the permission prompt is open, and answering it only reactivates the app.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && stores.discovery.getState().error) restartScan();
    });
    const unsubscribes = [
      discovery.onFound(addServer),
      discovery.onLost(removeServer),
      discovery.onError((error) => stores.discovery.setState({ error })),
      stores.session.subscribe(updateScanning),
    ];
    // The network type only selects a hint, so a failed query is ignored.
    getNetworkStateAsync().then(storeNetworkState, () => {});
    updateScanning();

    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      setScanning(false);
    };
  }

  return { startDiscovery, restartScan };
}
