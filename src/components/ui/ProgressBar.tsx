import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { commonStrings } from '@/src/strings/common';
import type { ColorName } from '@/src/theme/colors';
import { durationMs, radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  /** From 0 to 1. */
  ratio: number;
  height?: number;
  color?: ColorName;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  ratio,
  height = 10,
  color = 'accent',
  background = 'border',
  style,
}: Props) {
  const colors = useColors();
  const percent = Math.round(ratio * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationMs.long }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonStrings.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { height, backgroundColor: colors[background] }, style]}
    >
      <Animated.View style={[styles.bar, { height, backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.full, overflow: 'hidden' },
});
