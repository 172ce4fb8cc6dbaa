import { useNavigationContainerRef } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import type { TabName } from '../../lib/stores/settings';

/** Opens a tab at its first screen. `router.navigate` would push a second copy of that screen. */
export function useOpenTab() {
  const navigation = useNavigationContainerRef();
  return (name: TabName) =>
    navigation.dispatch(CommonActions.navigate(name, { screen: 'index', pop: true }));
}
