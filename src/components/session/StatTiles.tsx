import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import type { ColorName } from '@/src/theme/colors';
import { spacing } from '@/src/theme/tokens';

export type Stat = { icon: IconName; color: ColorName; value: ReactNode; label: string };

type Props = { stats: Stat[]; hasLongValues?: boolean };

export function StatTiles({ stats, hasLongValues = false }: Props) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {stats.map(({ icon, color, value, label }) => (
        <Card key={label} accessible style={styles.tile}>
          <Icon name={icon} color={color} />
          <AppText variant={isCompact || hasLongValues ? 'heading' : 'title'}>{value}</AppText>
          <AppText variant={isCompact ? 'small' : 'caption'} color="textMuted" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
