import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { SPACE } from '../../constants/dimensions';
import { isDisplayHot, isDisplayOffline } from '../../lib/domain/displayHealth';
import { formatAge } from '../../lib/domain/time';
import type { Display } from '../../lib/protocol/models';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Meter } from '../ui/Meter';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { usePalette } from '../ui/theme';
import { useNow } from '../ui/useNow';

interface ReadingProps {
  label: string;
  text: string;
  percent: number;
  tone: ColorRole;
  isStale: boolean;
}

function Reading({ label, text, percent, tone, isStale }: ReadingProps) {
  const palette = usePalette();
  return (
    <View accessible aria-label={`${label} ${text}`} style={styles.reading}>
      <AppText variant="footnote" tone="subdued">
        {label}
      </AppText>
      <AppText variant="largeTitle" tone={isStale ? 'subdued' : 'text'} hasLimitedScale>
        {text}
      </AppText>
      <Meter percent={percent} color={palette[isStale ? 'subdued' : tone]} />
    </View>
  );
}

export function DisplayCard({ display }: { display: Display }) {
  const { id, name, status, brightness, temperatureC } = display;
  const now = useNow(1000);
  const reportedAt = useStoreValue(
    'scoreboard',
    ({ displayReports }) => displayReports.find(({ displayId }) => displayId === id)?.reportedAt,
  );
  const ageMs = now - (reportedAt ?? now);
  const isOffline = isDisplayOffline(display, ageMs);
  const isHot = isDisplayHot(display);

  return (
    <Surface style={styles.card}>
      <Row wraps>
        <AppText variant="headline" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {isHot && <Badge text="Too hot" tone="warning" icon="warning" />}
        {status === 'error' && <Badge text="Error" tone="danger" icon="alert-circle" />}
        {status === 'warning' && !isHot && <Badge text="Warning" tone="warning" icon="warning" />}
        {isOffline && <Badge text="Offline" tone="subdued" />}
        {!isOffline && status !== 'error' && <Badge text="Online" tone="success" />}
      </Row>
      <Row gap={SPACE.xl} wraps>
        <Reading
          label="Brightness"
          text={`${Math.round(brightness)}%`}
          percent={brightness}
          tone="accent"
          isStale={isOffline}
        />
        <Reading
          label="Temperature"
          // Rounded down, so that 69.6 °C does not read as the 70 °C threshold.
          text={`${Math.floor(temperatureC)} °C`}
          percent={temperatureC}
          tone={isHot ? 'warning' : 'success'}
          isStale={isOffline}
        />
      </Row>
      <AppText variant="footnote" tone="subdued">
        {isOffline ? 'Last update' : 'Updated'} {formatAge(ageMs)}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, marginBottom: SPACE.xs },
  name: { flexGrow: 1 },
  reading: { flexGrow: 1, minWidth: '42%', gap: 2 },
});
