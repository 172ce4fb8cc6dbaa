import type { TabName } from '../../lib/stores/settings';
import type { IconName } from '../ui/Icon';

export const TABS: Record<TabName, { title: string; icon: IconName; selectedIcon: IconName }> = {
  game: { title: 'Game', icon: 'football-outline', selectedIcon: 'football' },
  media: { title: 'Media', icon: 'images-outline', selectedIcon: 'images' },
  music: { title: 'Music', icon: 'musical-notes-outline', selectedIcon: 'musical-notes' },
  shortcuts: { title: 'Shortcuts', icon: 'flash-outline', selectedIcon: 'flash' },
  more: { title: 'More', icon: 'ellipsis-horizontal-outline', selectedIcon: 'ellipsis-horizontal' },
};
