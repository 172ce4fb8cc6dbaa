import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { SERVER_HOST } from '../../dev/server/identity';
import { mutateArbitrarily } from '../support/arbitraries';
import storedFormat1 from '../fixtures/storedFormat1.json';
import { launchConnectedRuntime, launchRuntime } from '../support/runtime';

const SETTINGS_KEY = 'touchline.settings';
const getStorageProblems = ({ stores }) => stores.feedback.getState().storageProblems;
const storeFormat1 = () =>
  AsyncStorage.multiSet(
    Object.entries(storedFormat1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

it('opens every store of format 1 whole', async () => {
  await storeFormat1();
  const { stores } = await launchRuntime();
  for (const [key, { state }] of Object.entries(storedFormat1)) {
    expect(stores[key.replace('touchline.', '')].getState()).toEqual(state);
  }
});

describe.each([
  ['corrupt', '{"version":1,"sta'],
  ['corrupt', '{"version":1,"state":{"haptics":7}}'],
  ['newerVersion', '{"version":2,"state":{}}'],
])('a %s value %s', (fault, storedText) => {
  beforeEach(async () => {
    await storeFormat1();
    await AsyncStorage.setItem(SETTINGS_KEY, storedText);
  });

  it('is reported', async () => {
    expect(getStorageProblems(await launchRuntime())).toEqual([{ storeName: 'settings', fault }]);
  });

  it('is still there after three launches that each save', async () => {
    for (const haptics of ['off', 'light', 'strong'])
      (await launchRuntime()).stores.settings.setState({ haptics });
    expect(await AsyncStorage.getItem(SETTINGS_KEY)).toBe(storedText);
  });

  it('does not stop later changes from being saved', async () => {
    (await launchRuntime()).stores.settings.setState({ haptics: 'strong' });
    expect((await launchRuntime()).stores.settings.getState().haptics).toBe('strong');
  });

  it('leaves the other stores intact', async () => {
    expect((await launchRuntime()).stores.profiles.getState()).toEqual(
      storedFormat1['touchline.profiles'].state,
    );
  });
});

it('writes nothing over a value whose read failed', async () => {
  await storeFormat1();
  const storedText = await AsyncStorage.getItem('touchline.device');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  const runtime = await launchRuntime();
  expect(getStorageProblems(runtime)).toEqual([{ storeName: 'device', fault: 'readFailed' }]);
  expect(await AsyncStorage.getItem('touchline.device')).toBe(storedText);
});

it('keeps a token whose read throws', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  runtime.session.disconnect();
  jest
    .spyOn(runtime.services.tokenStore, 'getToken')
    .mockRejectedValue(new Error('Keychain locked'));
  await runtime.session.selectAddress({ host: SERVER_HOST, port: server.port });
  expect(runtime.stores.session.getState().stage).toBe('pin');
  expect(runtime.services.tokens.size).toBe(1);
});

it('launches with any stored text, and keeps what it reports as unreadable', async () => {
  const entryArbitrary = fc.constantFrom(...Object.keys(storedFormat1)).chain((key) =>
    fc.tuple(
      fc.constant(key),
      fc.oneof(
        fc.string({ minLength: 1 }),
        fc.json(),
        mutateArbitrarily(storedFormat1[key]).map((value) => JSON.stringify(value)),
      ),
    ),
  );
  await fc.assert(
    fc.asyncProperty(entryArbitrary, async ([key, text]) => {
      await AsyncStorage.clear();
      await AsyncStorage.setItem(key, text);
      const runtime = await launchRuntime();
      runtime.stores[key.replace('touchline.', '')].setState({});
      runtime.dispose();
      if (getStorageProblems(runtime).length > 0)
        expect(await AsyncStorage.getItem(key)).toBe(text);
    }),
  );
});
