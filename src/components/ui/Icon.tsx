import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorRole } from '@/lib/palettes';
import { usePalette } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
