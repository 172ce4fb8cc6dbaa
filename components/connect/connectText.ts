import { formatAddress, type Address } from '../../lib/domain/address';
import type { Profile } from '../../lib/domain/profiles';
import { formatDay, formatTimeOfDay } from '../../lib/domain/time';

export const NO_WIFI_HINT = 'This phone does not seem to be on Wi-Fi.';

export function describeServer(server: Address & { version: string | null }): string {
  const version = server.version ? ` · v${server.version.replace(/^v/, '')}` : '';
  return formatAddress(server) + version;
}

export function describeProfile(profile: Profile, now: number): string {
  const date = new Date(profile.lastUsedAt);
  const day = formatDay(date, new Date(now));
  return `${describeServer(profile)}\nLast used ${day}, ${formatTimeOfDay(date)}`;
}
