import { View } from 'react-native';
import { REFEREE_CARD_COLORS, type ColorRole } from '../../constants/colors';
import type { AnimationKind } from '../../lib/protocol/models';
import { Icon } from '../ui/Icon';

export const ANIMATION_TONES: Record<AnimationKind, ColorRole> = {
  goal: 'success',
  offside: 'accent',
  yellow: 'warning',
  red: 'danger',
  substitution: 'subdued',
};

const ICON_NAMES = { goal: 'football', offside: 'flag', substitution: 'swap-vertical' } as const;

export function AnimationIcon({ kind, size }: { kind: AnimationKind; size: number }) {
  if (kind !== 'yellow' && kind !== 'red')
    return <Icon name={ICON_NAMES[kind]} size={size} tone={ANIMATION_TONES[kind]} />;
  return (
    <View
      style={{
        width: size * 0.68,
        height: size * 0.92,
        borderRadius: 3,
        backgroundColor: REFEREE_CARD_COLORS[kind],
        transform: [{ rotate: '8deg' }],
      }}
    />
  );
}
