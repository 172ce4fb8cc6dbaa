import { formatAddress } from '../../lib/domain/address';
import type { DiscoveredServer } from '../../lib/domain/profiles';
import { Button } from '../ui/Button';

interface MovedServerButtonProps {
  server: DiscoveredServer;
  onPress: () => void;
  disabled?: boolean;
}

export function MovedServerButton({ server, ...controlProps }: MovedServerButtonProps) {
  return (
    <Button
      title={`Moved to ${formatAddress(server)}. Follow it`}
      icon="arrow-redo"
      isSmall
      hasLimitedScale
      ignoresDoubleTap
      {...controlProps}
    />
  );
}
