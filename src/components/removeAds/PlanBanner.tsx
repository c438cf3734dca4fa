import { StyleSheet, View } from 'react-native';

import { LineArt } from '@/src/components/art/LineArt';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { removeAdsStrings } from '@/src/strings/removeAds';
import { spacing } from '@/src/theme/tokens';

type Props = { isOwned: boolean };

export function PlanBanner({ isOwned }: Props) {
  const isCompact = useIsCompact();
  const { title, message } = isOwned ? removeAdsStrings.owned : removeAdsStrings.offer;

  return (
    <Card background="primary" style={styles.card}>
      <LineArt name={isOwned ? 'star' : 'openLock'} size={isCompact ? 56 : 96} color="onFill" />
      <View accessible style={styles.texts}>
        <AppText variant={isCompact ? 'heading' : 'title'} color="onFill" isCentered>
          {title}
        </AppText>
        <AppText color="onFill" isCentered>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  texts: { gap: spacing.xs },
});
