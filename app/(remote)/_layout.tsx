import { Tabs } from 'expo-router/js-tabs';
import { RemoteShell } from '../../components/shell/RemoteShell';
import { TabBar } from '../../components/shell/TabBar';
import { TAB_NAMES } from '../../lib/stores/settings';

/** The tabs are declared in a fixed order, so that connecting opens Game whatever the tab bar's. */
export default function RemoteLayout() {
  return (
    <RemoteShell>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </RemoteShell>
  );
}
