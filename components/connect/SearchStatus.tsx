import { useEffect, useState } from 'react';
import { SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';
import { Surface } from '../ui/Surface';
import { NO_WIFI_HINT } from './connectText';

const HINT_DELAY_MS = 10_000;
const SEARCH_HINTS = [
  'Check that this phone is on the same Wi-Fi network as the computer.',
  'Check that the desktop program is running.',
  'Some networks hide it. You can enter its address below.',
];

export function SearchStatus({ hasFailed }: { hasFailed: boolean }) {
  const { restartScan } = useRuntime();
  const isOnLocalNetwork = useStoreValue('discovery', (discovery) => discovery.isOnLocalNetwork);
  const [isHintDue, setIsHintDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsHintDue(true), HINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {!hasFailed && (
        <Surface>
          <Row gap={SPACE.md}>
            <Spinner />
            <AppText tone="subdued">Searching the network…</AppText>
          </Row>
        </Surface>
      )}
      {(isHintDue || hasFailed) && (
        <Notice
          tone="warning"
          icon="help-circle"
          title={hasFailed ? 'The search stopped' : 'No scoreboard found yet'}
          message={isOnLocalNetwork ? undefined : NO_WIFI_HINT}
          hints={SEARCH_HINTS}
        >
          <Button title="Search again" variant="outlined" isSmall onPress={restartScan} />
        </Notice>
      )}
    </>
  );
}
