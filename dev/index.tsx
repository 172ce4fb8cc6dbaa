import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { DEFAULT_PORT } from '../lib/protocol/discovery';
import type { Services } from '../lib/services/services';
import { browserFileTransfer } from './services/browserFileTransfer';
import { createFakeDiscovery } from './services/fakeDiscovery';
import { createFakeTokenStore } from './services/fakeTokenStore';
import { SERVER_HOST, SERVER_NAME, SERVER_VERSION } from './server/identity';

const discovery = createFakeDiscovery();

// `?discovery=empty` lists no server, and `?discovery=denied` simulates a denied permission.
const discoveryMode = new URLSearchParams(location.search).get('discovery');
if (discoveryMode === 'denied') discovery.setError('permissionDenied');
if (discoveryMode === null) {
  discovery.setServers([
    { name: SERVER_NAME, host: SERVER_HOST, port: DEFAULT_PORT, version: SERVER_VERSION },
  ]);
}
// Lets the browser console and the end-to-end tests change what is discovered.
Object.assign(globalThis, { fakeDiscovery: discovery });

const services: Services = {
  discovery,
  tokenStore: createFakeTokenStore(localStorage),
  fileTransfer: browserFileTransfer,
  openSystemSettings: async () => {
    discovery.setError(null);
    alert('A phone opens its system settings here. Local network access is now allowed.');
  },
};

registerRootComponent(() => <App services={services} />);
