import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/dimensions';
import { useStoreValue } from '../../lib/runtime/hooks';
import { useHasDisplayWarning } from '../displays/useHasDisplayWarning';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { createStyleHook, selectStyles } from '../ui/theme';
import { useWindowLayout } from '../ui/useWindowLayout';
import { TABS } from './tabs';

/** VoiceOver does not announce the `tab` role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function useTabBarHeight(): number {
  const { isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return (isShort ? MIN_TARGET_SIZE + 1 : 54) + insets.bottom;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const height = useTabBarHeight();
  const tabOrder = useStoreValue('settings', (settings) => settings.tabOrder);
  const hasDisplayWarning = useHasDisplayWarning();
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string) {
    // On `tabPress` the selected tab's stack returns to its first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, !isShort && styles.filledBar, { height, paddingBottom: insets.bottom }]}
    >
      {tabOrder.map((name) => {
        const { title, icon, selectedIcon } = TABS[name];
        const isSelected = name === selectedName;
        const hasBadge = name === 'more' && hasDisplayWarning;
        const tone = isSelected ? 'accent' : 'subdued';
        return (
          <Tappable
            key={name}
            role={TAB_ROLE}
            label={title}
            aria-selected={isSelected}
            aria-valuetext={hasBadge ? 'Display warning' : undefined}
            onPress={() => selectTab(name)}
            style={selectStyles(styles, 'tab', { isShort })}
          >
            <View>
              <Icon name={isSelected ? selectedIcon : icon} size={24} tone={tone} />
              {hasBadge && (
                <View style={styles.badge}>
                  <Icon name="alert" size={12} tone="onFill" />
                </View>
              )}
            </View>
            <AppText variant="caption" tone={tone} numberOfLines={1} hasLimitedScale>
              {title}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.border },
  // In landscape the bar stops at the safe area, where a fill would show its edges.
  filledBar: { backgroundColor: palette.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  isShort: { flexDirection: 'row', gap: SPACE.md },
  badge: {
    position: 'absolute',
    top: -3,
    right: -10,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.danger,
  },
}));
