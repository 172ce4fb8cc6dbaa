import { useIsConnected, useStoreValue } from '../../lib/runtime/hooks';
import { Badge } from '../ui/Badge';

export function ClockBadge() {
  const isConnected = useIsConnected();
  const isRunning = useStoreValue('scoreboard', ({ clock }) => clock?.running);
  if (!isConnected) return <Badge text="Not live" tone="warning" icon="cloud-offline" />;
  if (isRunning) return <Badge text="Running" tone="success" icon="ellipse" />;
  return <Badge text="Stopped" tone="subdued" icon="pause" />;
}
