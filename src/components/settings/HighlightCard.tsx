import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtName } from '@/src/components/art/artPaths';
import { LineArt } from '@/src/components/art/LineArt';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { spacing } from '@/src/theme/tokens';

type Props = { label: string; value: string; art: ArtName; children: ReactNode };

/** The result of a choice in large type, above the options that change it. */
export function HighlightCard({ label, value, art, children }: Props) {
  const isCompact = useIsCompact();
  return (
    <Card background="primaryContainer" style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="onPrimaryContainer">
          {label}
        </AppText>
        <AppText variant="title" style={!isCompact && styles.largeValue}>
          {value}
        </AppText>
        <View style={styles.row}>{children}</View>
      </View>
      <LineArt name={art} size={isCompact ? 64 : 88} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  largeValue: { fontSize: 44, lineHeight: 58 },
});
