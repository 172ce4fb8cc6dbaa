import { router } from 'expo-router';
import { View } from 'react-native';
import { formatCount } from '../../lib/domain/text';
import { useActiveProfile, useStoreValue } from '../../lib/runtime/hooks';
import { describeServer } from '../connect/connectText';
import { useHasDisplayWarning } from '../displays/useHasDisplayWarning';
import { TransferSheet } from '../shortcuts/TransferSheet';
import { Badge } from '../ui/Badge';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { useOpenSheet } from '../ui/SheetStack';

export function MoreScreen() {
  const openSheet = useOpenSheet();
  const profile = useActiveProfile();
  const displayCount = useStoreValue('scoreboard', ({ displays }) => displays?.length);
  const hasWarning = useHasDisplayWarning();

  return (
    <View style={[layoutStyles.fill, layoutStyles.readableColumn]}>
      <ScreenHeader title="More" level="root" />
      <ScrollBody>
        <View style={layoutStyles.list}>
          <ListRow
            icon="tv"
            title="Display"
            subtitle={
              displayCount === undefined ? 'Cannot be read' : formatCount(displayCount, 'display')
            }
            accessory={hasWarning && <Badge text="Warning" tone="warning" icon="warning" />}
            statusLabel={hasWarning ? 'warning' : undefined}
            onPress={() => router.navigate('/more/display')}
          />
          <ListRow
            icon="settings"
            title="Settings"
            subtitle="Haptics, tab order, saved scoreboards"
            onPress={() => router.navigate('/more/settings')}
          />
          <ListRow
            icon="share"
            title="Export and import"
            subtitle="Copy shortcuts and timers to another phone"
            onPress={() => openSheet(<TransferSheet />)}
          />
        </View>
        {profile && (
          <Section title="Scoreboard">
            <ListRow icon="desktop" title={profile.name} subtitle={describeServer(profile)} />
          </Section>
        )}
      </ScrollBody>
    </View>
  );
}
