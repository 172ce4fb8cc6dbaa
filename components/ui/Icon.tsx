import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorRole } from '../../constants/colors';
import { usePalette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorRole;
  /** Overrides `tone`, for an icon on a team or card colour. */
  color?: string;
}

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}
