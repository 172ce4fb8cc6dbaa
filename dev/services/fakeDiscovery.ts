import type { DiscoveredServer } from '../../lib/domain/profiles';
import type { Discovery, DiscoveryError } from '../../lib/services/services';

function createListenerSet<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A `Discovery` that reports the given servers, or the given error, while it is scanning. */
export function createFakeDiscovery() {
  const found = createListenerSet<DiscoveredServer>();
  const lost = createListenerSet<string>();
  const failed = createListenerSet<DiscoveryError>();
  let servers: DiscoveredServer[] = [];
  let error: DiscoveryError | null = null;
  let isScanning = false;

  function reportResults() {
    if (!isScanning) return;
    if (error) failed.emit(error);
    else servers.forEach(found.emit);
  }

  const discovery: Discovery = {
    start() {
      isScanning = true;
      reportResults();
    },
    stop() {
      isScanning = false;
    },
    onFound: found.subscribe,
    onLost: lost.subscribe,
    onError: failed.subscribe,
  };

  return {
    ...discovery,
    setServers(nextServers: DiscoveredServer[]) {
      if (isScanning) servers.forEach(({ name }) => lost.emit(name));
      servers = nextServers;
      reportResults();
    },
    setError(nextError: DiscoveryError | null) {
      error = nextError;
      reportResults();
    },
  };
}
