import * as z from 'zod';
import { isSameAddress, type Address } from './address';
import { matchFormatSchema } from './matchFormat';

export const MAX_PROFILE_NAME_LENGTH = 40;

/** A paired server. Its token is in the token store, under `id`. */
export const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The mDNS name, which identifies the server when its address changes. */
  advertisedName: z.string().nullable(),
  host: z.string(),
  port: z.int(),
  version: z.string(),
  lastUsedAt: z.iso.datetime(),
  matchFormat: matchFormatSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export interface DiscoveredServer extends Address {
  name: string;
  /** The advertised hostname, when `host` is an IP address. */
  hostname?: string;
  version: string | null;
}

/** A server that the user selected. `profileId` is null until it has been paired. */
export interface ServerTarget extends Address {
  profileId: string | null;
  name: string;
  advertisedName: string | null;
}

export interface SavedServer {
  profile: Profile;
  isNearby: boolean;
  /** The discovered server that has the profile's advertised name at another address. */
  movedTo: DiscoveredServer | undefined;
}

function isServerAtAddress(server: DiscoveredServer, address: Address): boolean {
  return server.port === address.port && [server.host, server.hostname].includes(address.host);
}

function isProfileOfServer(profile: Profile, server: DiscoveredServer): boolean {
  const isNameCompatible = (profile.advertisedName ?? server.name) === server.name;
  return isNameCompatible && isServerAtAddress(server, profile);
}

function sortByLastUse(profiles: Profile[]): Profile[] {
  return [...profiles].sort(
    (first, second) => Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt),
  );
}

/** Merges `profiles` and `discoveredServers` so that no server appears twice. */
export function listServers(profiles: Profile[], discoveredServers: DiscoveredServer[]) {
  const unmatchedServers = discoveredServers.filter(
    (server) => !profiles.some((profile) => isProfileOfServer(profile, server)),
  );
  const savedServers = sortByLastUse(profiles).map((profile): SavedServer => ({
    profile,
    isNearby: discoveredServers.some((server) => isProfileOfServer(profile, server)),
    movedTo: unmatchedServers.find((server) => server.name === profile.advertisedName),
  }));
  const newServers = unmatchedServers.filter(
    (server) => !savedServers.some(({ movedTo }) => movedTo === server),
  );
  return { savedServers, newServers };
}

/** Returns the name that is advertised at the address of `target`, or else the one it had. */
export function getAdvertisedName(
  target: ServerTarget,
  discoveredServers: DiscoveredServer[],
): string | null {
  const names = discoveredServers
    .filter((server) => isServerAtAddress(server, target))
    .map(({ name }) => name);
  return names.find((name) => name === target.advertisedName) ?? names[0] ?? target.advertisedName;
}

export function createProfileTarget(profile: Profile, address: Address = profile): ServerTarget {
  const { id: profileId, name, advertisedName } = profile;
  return { profileId, name, advertisedName, host: address.host, port: address.port };
}

/** Resolves `address` to its saved profile, unless another server now advertises that address. */
export function createAddressTarget(
  address: Address,
  profiles: Profile[],
  discoveredServers: DiscoveredServer[],
): ServerTarget {
  const server = discoveredServers.find((candidate) => isServerAtAddress(candidate, address));
  const profile = sortByLastUse(profiles).find((candidate) =>
    server ? isProfileOfServer(candidate, server) : isSameAddress(candidate, address),
  );
  if (profile) return createProfileTarget(profile, address);
  return {
    profileId: null,
    name: server?.name ?? address.host,
    advertisedName: server?.name ?? null,
    host: address.host,
    port: address.port,
  };
}
