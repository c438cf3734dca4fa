import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import type { Expression } from '@/src/domain/course';
import { useViReading } from '@/src/hooks/useViReading';
import { chineseStrings } from '@/src/strings/chinese';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { expression: Expression };

export function ViReadingChip({ expression }: Props) {
  const colors = useColors();
  const viReading = useViReading(expression);
  if (!viReading) return null;

  return (
    <View
      accessible
      aria-label={chineseStrings.viReading(viReading)}
      style={[styles.chip, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name="account-voice" size={20} color="onPrimaryContainer" />
      <AppText variant="subheading" color="onPrimaryContainer" style={styles.text}>
        {viReading}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
