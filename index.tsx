import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { App } from './App';
import { nativeFileTransfer } from './lib/services/nativeFileTransfer';
import { secureTokenStore } from './lib/services/secureTokenStore';
import type { Services } from './lib/services/services';
import { createZeroconfDiscovery } from './lib/services/zeroconfDiscovery';

const services: Services = {
  discovery: createZeroconfDiscovery(),
  tokenStore: secureTokenStore,
  fileTransfer: nativeFileTransfer,
  openSystemSettings: () => Linking.openSettings(),
};

registerRootComponent(() => <App services={services} />);
