import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { SERVER_HOST, SERVER_NAME, SERVER_VERSION } from '../../dev/server/identity';
import { createFakeDiscovery } from '../../dev/services/fakeDiscovery';
import { createFakeTokenStore } from '../../dev/services/fakeTokenStore';
import { startRecordingServer } from './recordingServer';

const cleanups = [];
const appStateListeners = new Set();

export function registerCleanup(cleanup) {
  cleanups.unshift(cleanup);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

export function setAppState(appState) {
  appStateListeners.forEach((listener) => listener(appState));
}

/** Moves the wall clock forward by `offsetMs` for the rest of the test. Timers are unaffected. */
export function advanceWallClock(offsetMs) {
  const getNow = Date.now;
  Date.now = () => getNow() + offsetMs;
  registerCleanup(() => (Date.now = getNow));
}

export async function startServer(options) {
  const server = await startRecordingServer(options);
  registerCleanup(() => server.close());
  return server;
}

export function createServices() {
  const tokens = new Map();
  const discovery = createFakeDiscovery();
  return {
    tokens,
    discovery,
    advertiseServer: (server) =>
      discovery.setServers([
        { name: SERVER_NAME, host: SERVER_HOST, version: SERVER_VERSION, port: server.port },
      ]),
    tokenStore: createFakeTokenStore({
      getItem: (key) => tokens.get(key) ?? null,
      setItem: (key, token) => tokens.set(key, token),
      removeItem: (key) => tokens.delete(key),
    }),
    fileTransfer: { shareFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    openSystemSettings: jest.fn(),
  };
}
