import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { SLOW_SPEED, useClipPlayer } from '@/src/hooks/useClipPlayer';
import { chineseStrings } from '@/src/strings/chinese';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  audioFile: string;
  label?: string;
  size?: number;
  /** `primary` is a screen's main clip; `slow` plays at the slow speed. */
  variant?: keyof typeof VARIANT_COLORS;
  /** Plays the clip on mount and whenever `audioFile` changes. */
  isAutoPlayed?: boolean;
  onUnavailable?: () => void;
};

const TONAL_COLORS = { color: 'onPrimaryContainer', background: 'primaryContainer' } as const;
const FILLED_COLORS = { color: 'onFill', background: 'primary' } as const;

const VARIANT_COLORS = {
  primary: { idle: FILLED_COLORS, playing: FILLED_COLORS },
  tonal: { idle: TONAL_COLORS, playing: FILLED_COLORS },
  slow: { idle: TONAL_COLORS, playing: FILLED_COLORS },
  plain: { idle: { color: 'textMuted' }, playing: { color: 'accent' } },
} as const;

export function PlayButton({
  audioFile,
  variant = 'tonal',
  label = chineseStrings.play,
  size,
  isAutoPlayed = false,
  onUnavailable,
}: Props) {
  const colors = useColors();
  const { playClip, preloadClip, isPlaying } = useClipPlayer(onUnavailable);
  const startAutoPlay = useEffectEvent((file: string) => void playClip(file));
  const hasHalo = isPlaying && variant === 'primary';

  useEffect(() => {
    if (isAutoPlayed) startAutoPlay(audioFile);
  }, [audioFile, isAutoPlayed]);

  return (
    <View
      collapsable={false}
      style={
        hasHalo && { borderRadius: radius.full, boxShadow: `0 0 0 5px ${colors.primaryContainer}` }
      }
    >
      <IconButton
        icon={variant === 'slow' ? 'tortoise' : 'volume-high'}
        label={label}
        size={size}
        {...VARIANT_COLORS[variant][isPlaying ? 'playing' : 'idle']}
        onPressIn={() => preloadClip(audioFile)}
        onPress={() => void playClip(audioFile, variant === 'slow' ? SLOW_SPEED : undefined)}
      />
    </View>
  );
}
