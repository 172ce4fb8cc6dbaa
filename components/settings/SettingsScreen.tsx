import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { SPACE } from '../../constants/dimensions';
import { APP_BUILD } from '../../lib/runtime/appInfo';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import type { HapticStrength } from '../../lib/stores/settings';
import { ProfileRow } from '../connect/ProfileRow';
import { TABS } from '../shell/tabs';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SortableList } from '../ui/SortableList';
import { Surface } from '../ui/Surface';
import { Switch } from '../ui/Switch';
import { StorageNotices } from './StorageNotices';

const HAPTIC_OPTIONS: { value: HapticStrength; label: string }[] = [
  { value: 'off', label: 'Off' },
  { value: 'light', label: 'Light' },
  { value: 'medium', label: 'Medium' },
  { value: 'strong', label: 'Strong' },
];

export function SettingsScreen() {
  const { stores, session } = useRuntime();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { haptics, tabOrder, diagnostics } = useStoreValue('settings', (settings) => settings);
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const isLocked = useStoreValue('session', (state) => state.isLocked);
  const updateSettings = stores.settings.setState;

  return (
    <View style={[layoutStyles.fill, layoutStyles.readableColumn]}>
      <ScreenHeader title="Settings" />
      <ScrollBody scrollRef={scrollRef} contentStyle={styles.content}>
        <StorageNotices />
        <Section title="Haptics">
          <Surface style={styles.haptics}>
            <SegmentedControl
              label="Haptics"
              options={HAPTIC_OPTIONS}
              value={haptics}
              onChange={(value) => updateSettings({ haptics: value })}
            />
          </Surface>
        </Section>
        <Section title="Tab order">
          <SortableList
            items={tabOrder}
            getLabel={(name) => TABS[name].title}
            renderItem={(name, _index, dragHandle) => (
              <ListRow icon={TABS[name].icon} title={TABS[name].title} actions={dragHandle} />
            )}
            onReorder={(order) => updateSettings({ tabOrder: order })}
            scrollRef={scrollRef}
          />
        </Section>
        <Section title="Saved scoreboards">
          {profiles.map((profile) => (
            <ProfileRow key={profile.id} profile={profile} />
          ))}
          <Button
            title="Disconnect"
            icon="log-out-outline"
            variant="outlined"
            tone="danger"
            isSmall
            disabled={isLocked}
            onPress={session.disconnect}
          />
        </Section>
        <Section title="Diagnostics">
          <ListRow
            icon="pulse"
            title="Share diagnostics"
            subtitle="Sends event codes and timings to the desktop program. Never names or addresses."
            actions={
              <Switch
                label="Share diagnostics"
                isOn={diagnostics}
                onChange={(isOn) => updateSettings({ diagnostics: isOn })}
              />
            }
          />
          <ListRow
            icon="document-text"
            title="Diagnostics log"
            onPress={() => router.navigate('/more/log')}
          />
        </Section>
        <AppText variant="footnote" tone="subdued" isCentered>
          Touchline {APP_BUILD}
        </AppText>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.xl }, haptics: { padding: SPACE.sm } });
