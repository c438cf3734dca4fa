import { StyleSheet, View } from 'react-native';

import { BadgeArt } from '@/src/components/art/BadgeArt';
import { describeBadge } from '@/src/components/stats/describeBadge';
import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import type { BadgeProgress } from '@/src/domain/badges';
import { statsStrings } from '@/src/strings/stats';
import { spacing } from '@/src/theme/tokens';

type Props = { badge: BadgeProgress; onClose: () => void };

export function BadgeSheet({ badge, onClose }: Props) {
  const isEarned = badge.earnedAt !== undefined;
  return (
    <BottomSheet title={badge.titleVi} onClose={onClose}>
      <View style={styles.art}>
        <BadgeArt badge={badge} size={128} isEarned={isEarned} />
      </View>
      <AppText variant="subheading" isCentered>
        {statsStrings.badgeGoals[badge.rule](badge.threshold)}
      </AppText>
      {!isEarned && <ProgressBar ratio={badge.count / badge.threshold} color="reward" />}
      <AppText color="textMuted" isCentered>
        {describeBadge(badge)}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', paddingVertical: spacing.sm },
});
