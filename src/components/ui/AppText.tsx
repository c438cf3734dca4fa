import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { type TextVariant, typography } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
