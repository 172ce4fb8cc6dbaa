import { View } from 'react-native';
import { formatDay, formatTimeOfDay, MINUTE_MS, padTwoDigits } from '../../lib/domain/time';
import type { LogEntry } from '../../lib/protocol/commands';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchableList } from '../ui/SearchableList';
import { useNow } from '../ui/useNow';

const getCode = ({ code }: LogEntry) => code;

function describeEntry({ time, durationMs, build }: LogEntry, now: number): string {
  const date = new Date(time);
  const timestamp = `${formatDay(date, new Date(now))}, ${formatTimeOfDay(date)}:${padTwoDigits(date.getSeconds())}`;
  return [timestamp, durationMs !== null && `${durationMs} ms`, `build ${build}`]
    .filter(Boolean)
    .join(' · ');
}

export function LogScreen() {
  const { log } = useRuntime();
  const entries = useStoreValue('log', (state) => state.entries);
  const now = useNow(MINUTE_MS);
  return (
    <View style={[layoutStyles.fill, layoutStyles.readableColumn]}>
      <ScreenHeader title="Diagnostics log">
        <Button
          title="Clear"
          variant="plain"
          isSmall
          hasLimitedScale
          disabled={entries.length === 0}
          onPress={log.clear}
        />
      </ScreenHeader>
      <SearchableList
        items={[...entries].reverse()}
        getText={getCode}
        renderItem={(entry) => <ListRow title={entry.code} subtitle={describeEntry(entry, now)} />}
        emptyMessage={
          <EmptyMessage
            icon="document-text-outline"
            title="The log is empty"
            hint="Connections, and slow or failed commands, are listed here."
          />
        }
      />
    </View>
  );
}
