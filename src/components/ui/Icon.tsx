/** A decorative icon. The text or the control beside it carries the meaning. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { palette, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'brand' }: IconProps) {
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
