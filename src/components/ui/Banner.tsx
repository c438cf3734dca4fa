import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtName } from '@/src/components/art/artPaths';
import { LineArt } from '@/src/components/art/LineArt';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { spacing } from '@/src/theme/tokens';

type Props = {
  art: ArtName;
  title: string;
  message: string;
  isWarning?: boolean;
  /** Rendered below `message`. */
  children?: ReactNode;
};

/** The tinted card at the top of a screen: a title and a message beside line art. */
export function Banner({ art, title, message, isWarning = false, children }: Props) {
  const isCompact = useIsCompact();
  return (
    <Card background={isWarning ? 'rewardContainer' : 'primaryContainer'} style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
      <LineArt
        name={art}
        size={isCompact ? 56 : 80}
        color={isWarning ? 'onRewardContainer' : 'onPrimaryContainer'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
