import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { spacing } from '@/src/theme/tokens';

type Props = AccessibilityProps & {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  description,
  leading,
  trailing,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDisabled ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={description ? `${title}, ${description}` : title}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing ?? <Icon name="chevron-right" color="textMuted" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
