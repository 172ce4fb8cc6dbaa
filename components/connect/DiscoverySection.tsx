import type { DiscoveredServer } from '../../lib/domain/profiles';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { describeServer } from './connectText';
import { SearchStatus } from './SearchStatus';

interface DiscoverySectionProps {
  /** Discovered servers that have no profile. */
  newServers: DiscoveredServer[];
  hasFoundServer: boolean;
}

export function DiscoverySection({ newServers, hasFoundServer }: DiscoverySectionProps) {
  const { session, services } = useRuntime();
  const error = useStoreValue('discovery', (discovery) => discovery.error);
  const isDenied = error === 'permissionDenied';
  if (hasFoundServer && newServers.length === 0 && !isDenied) return null;

  return (
    <Section title="On this network">
      {newServers.map((server) => (
        <ListRow
          key={server.name}
          icon="desktop"
          title={server.name}
          subtitle={describeServer(server)}
          onPress={() => session.selectAddress(server)}
        />
      ))}
      {isDenied && (
        <Notice
          tone="warning"
          icon="wifi"
          title="Local network access is off"
          message="Touchline needs it to find and reach the scoreboard computer on your Wi-Fi."
        >
          <Button
            title="Open Settings"
            variant="outlined"
            isSmall
            onPress={services.openSystemSettings}
          />
        </Notice>
      )}
      {!isDenied && !hasFoundServer && <SearchStatus hasFailed={error === 'scanFailed'} />}
    </Section>
  );
}
