import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { spacing } from '@/src/theme/tokens';

type Props = {
  severity?: keyof typeof SEVERITY_COLORS;
  icon: IconName;
  message: ReactNode;
  action?: ReactNode;
};

const SEVERITY_COLORS = {
  info: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'rewardContainer', foreground: 'onRewardContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} as const;

export function Notice({ severity = 'info', icon, message, action }: Props) {
  const { background, foreground } = SEVERITY_COLORS[severity];
  return (
    <Card background={background} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} color={foreground} size={20} />
        <AppText variant="caption" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
