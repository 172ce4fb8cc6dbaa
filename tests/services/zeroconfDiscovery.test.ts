import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is replaced: its events pass through the library's own JavaScript.
NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };
const { createZeroconfDiscovery } = jest.requireActual('../../lib/services/zeroconfDiscovery');

/** The fields that the library's iOS and Android serializers emit. */
const RESOLVED_SERVICE = {
  name: 'Main Stand',
  fullName: 'Main Stand._scoreboard._tcp.local.',
  host: 'Score-PC.local.',
  port: 8765,
  addresses: ['fe80::1c2d:3e4f:5a6b:7c8d', '169.254.10.3', '192.168.1.20'],
  txt: { version: '1.4.0' },
};

function startScan() {
  const discovery = createZeroconfDiscovery();
  const listeners = { onFound: jest.fn(), onLost: jest.fn(), onError: jest.fn() };
  Object.entries(listeners).forEach(([name, listener]) => discovery[name](listener));
  discovery.start();
  const [scanId] = NativeModules.RNZeroconf.scan.mock.lastCall;
  return {
    ...listeners,
    emit: (event, payload) => DeviceEventEmitter.emit(`RNZeroconf${event}`, { ...payload, scanId }),
  };
}

it('scans for the service type without underscores', () => {
  startScan();
  expect(NativeModules.RNZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual([
    'scoreboard',
    'tcp',
    'local.',
  ]);
});

it.each([
  ['its routable IPv4 address', {}, { host: '192.168.1.20', port: 8765, version: '1.4.0' }],
  ['its hostname when it has no IPv4 address', { addresses: [] }, { host: 'score-pc.local' }],
  ['no version when the text record is empty', { txt: {} }, { version: null }],
])('reports a service with %s', (_name, changes, expected) => {
  const { emit, onFound } = startScan();
  emit('Resolved', { ...RESOLVED_SERVICE, ...changes });
  expect(onFound.mock.calls).toMatchObject([[{ name: 'Main Stand', ...expected }]]);
});

it.each([
  ['the permission probe', { name: 'rnzeroconf-4F2A' }],
  ['an invalid port', { port: 0 }],
  ['an IPv6-only host', { host: 'fe80::1', addresses: ['fe80::1'] }],
  ['a service without a host', { host: undefined, addresses: [] }],
])('leaves out %s', (_name, changes) => {
  const { emit, onFound } = startScan();
  emit('Resolved', { ...RESOLVED_SERVICE, ...changes });
  expect(onFound).not.toHaveBeenCalled();
});

it('reports a removed service by name', () => {
  const { emit, onLost } = startScan();
  emit('Remove', { name: 'Main Stand' });
  expect(onLost).toHaveBeenCalledWith('Main Stand');
});

it.each([
  [{ domain: 'DNSSD', code: -65570 }, [['permissionDenied']]],
  [{ domain: 'NsdManager', code: 7 }, [['permissionDenied']]],
  [{ domain: 'NsdManager', code: 0 }, [['scanFailed']]],
  [{ domain: 'RNZeroconf', code: 'TIMEOUT', serviceName: 'Main Stand' }, []],
])('maps the error %j to %j', (error, expectedCalls) => {
  const { emit, onError } = startScan();
  emit('Error', { message: 'Failed', ...error });
  expect(onError.mock.calls).toEqual(expectedCalls);
});
