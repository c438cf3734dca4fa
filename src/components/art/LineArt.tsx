import Svg, { Path } from 'react-native-svg';

import { ART_PATHS, type ArtName } from '@/src/components/art/artPaths';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

type Props = { name: ArtName; size: number; color?: ColorName; strokeWidth?: number };

export function LineArt({ name, size, color = 'onPrimaryContainer', strokeWidth = 3 }: Props) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path
        d={ART_PATHS[name].join('')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
