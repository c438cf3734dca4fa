import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtName } from '@/src/components/art/artPaths';
import { LineArt } from '@/src/components/art/LineArt';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { spacing } from '@/src/theme/tokens';

type Props = { art: ArtName; label: string; title: string; children: ReactNode };

/** A screen's full-colour lead card. It grows into the free height of a `ScreenBody`. */
export function HeroCard({ art, label, title, children }: Props) {
  const isCompact = useIsCompact();
  return (
    <Card background="primary" style={[styles.card, !isCompact && styles.wideCard]}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <AppText variant="label" color="onFill">
            {label}
          </AppText>
          <AppText variant={isCompact ? 'heading' : 'title'} color="onFill">
            {title}
          </AppText>
        </View>
        <LineArt name={art} size={isCompact ? 68 : 96} color="onFill" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  wideCard: { gap: spacing.lg, padding: spacing.xl },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
