import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/src/domain/pinyin/tone';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

type Props = { tone: Tone; width: number; color?: ColorName };

const CONTOUR_PATHS: Record<Tone, string> = {
  1: 'M4 4h32',
  2: 'M4 19c12 0 22-6 32-15',
  3: 'M4 9c10 14 19 14 32-4',
  4: 'M6 3c12 2 20 8 28 18',
  5: 'M19 14a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
};

/** The pitch movement of a tone, drawn as a stroke. */
export function ToneContour({ tone, width, color = 'accent' }: Props) {
  const colors = useColors();
  return (
    <Svg width={width} height={width * 0.6} viewBox="0 0 40 24" aria-hidden>
      <Path
        d={CONTOUR_PATHS[tone]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
