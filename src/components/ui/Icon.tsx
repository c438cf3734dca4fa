import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
