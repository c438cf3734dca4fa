import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = ViewProps & { background?: ColorName };

export function Card({ background = 'surface', style, ...viewProps }: Props) {
  const colors = useColors();
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors[background] }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg },
});
