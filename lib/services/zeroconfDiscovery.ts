import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';
import { parseAddress } from '../domain/address';
import type { DiscoveredServer } from '../domain/profiles';
import { MDNS_SERVICE, MDNS_VERSION_KEY } from '../protocol/discovery';
import type { Discovery } from './services';

const IOS_POLICY_DENIED_CODE = -65570;
const ANDROID_PERMISSION_DENIED_CODE = 7;
/** react-native-zeroconf 0.17.7 advertises this name prefix while it checks for permission. */
const PERMISSION_PROBE_PREFIX = 'rnzeroconf-';
/** A computer with several interfaces also advertises addresses that a phone cannot reach. */
const LOOPBACK_OR_LINK_LOCAL = /^(127\.|169\.254\.)/;

/** On Android, react-native-zeroconf 0.17.7 omits `host` when the service has no address. */
function toDiscoveredServer(
  service: Omit<Service, 'host'> & { host?: string },
): DiscoveredServer | null {
  if (service.name.startsWith(PERMISSION_PROBE_PREFIX)) return null;

  const hostname = (service.host ?? '').replace(/\.$/, '').toLowerCase();
  const ipv4 = service.ipv4.find((ip) => !LOOPBACK_OR_LINK_LOCAL.test(ip)) ?? service.ipv4[0];
  const result = parseAddress(ipv4 ?? hostname, String(service.port));
  if (!result.ok) return null;

  const version = service.txt[MDNS_VERSION_KEY] || null;
  return { name: service.name, ...result.address, hostname, version };
}

function isPermissionDenied({ domain, code }: ZeroconfError): boolean {
  return (
    (domain === 'DNSSD' && code === IOS_POLICY_DENIED_CODE) ||
    (domain === 'NsdManager' && code === ANDROID_PERMISSION_DENIED_CODE)
  );
}

export function createZeroconfDiscovery(): Discovery {
  const zeroconf = new Zeroconf();
  return {
    start: () => zeroconf.scan(MDNS_SERVICE),
    stop: () => zeroconf.stop(),
    onFound: (listener) =>
      zeroconf.subscribe('resolved', (service) => {
        const server = toDiscoveredServer(service);
        if (server) listener(server);
      }),
    onLost: (listener) => zeroconf.subscribe('remove', listener),
    onError: (listener) =>
      zeroconf.subscribe('error', (error) => {
        if (isPermissionDenied(error)) listener('permissionDenied');
        // An error with a `serviceName` concerns one service, and the scan continues.
        else if (!error.serviceName) listener('scanFailed');
      }),
  };
}
