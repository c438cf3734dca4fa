import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { ColorName } from '@/src/theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

export type ButtonVariant =
  'primary' | 'tonal' | 'inverse' | 'inverseError' | 'success' | 'error' | 'text';

type Props = {
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
};

type ButtonColors = { background?: ColorName; foreground: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', foreground: 'onFill' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  inverse: { background: 'onFill', foreground: 'primary' },
  inverseError: { background: 'onFill', foreground: 'error' },
  success: { background: 'success', foreground: 'onFill' },
  error: { background: 'error', foreground: 'onFill' },
  text: { foreground: 'onPrimaryContainer' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return { background: variant === 'text' ? undefined : 'border', foreground: 'textMuted' };
}

export function Button({
  label,
  onPress,
  onPressIn,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: Props) {
  const colors = useColors();
  const { background, foreground } = getButtonColors(variant, isDisabled);

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={[
        styles.button,
        background && { backgroundColor: colors[background], minHeight: BUTTON_HEIGHT },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
