import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { BadgeArt } from '@/src/components/art/BadgeArt';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import type { Badge } from '@/src/domain/badges';
import { sessionStrings } from '@/src/strings/session';
import { durationMs, spacing } from '@/src/theme/tokens';

type Props = { badges: Badge[] };

export function NewBadges({ badges }: Props) {
  if (badges.length === 0) return null;
  return (
    <Card background="rewardContainer" style={styles.card}>
      {badges.map((badge, index) => (
        <View key={badge.id} accessible style={styles.row}>
          <Animated.View
            entering={ZoomIn.duration(durationMs.long).delay((index + 1) * durationMs.short)}
          >
            <BadgeArt badge={badge} size={56} isEarned />
          </Animated.View>
          <View style={styles.texts}>
            <AppText variant="label" color="onRewardContainer">
              {sessionStrings.newBadge}
            </AppText>
            <AppText variant="heading">{badge.titleVi}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
