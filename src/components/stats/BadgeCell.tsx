import { StyleSheet, View } from 'react-native';

import { BadgeArt } from '@/src/components/art/BadgeArt';
import { describeBadge } from '@/src/components/stats/describeBadge';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import type { BadgeProgress } from '@/src/domain/badges';
import { statsStrings } from '@/src/strings/stats';
import { spacing } from '@/src/theme/tokens';

type Props = { badge: BadgeProgress; onPress: () => void };

const ART_SIZE = 64;

export function BadgeCell({ badge, onPress }: Props) {
  const isEarned = badge.earnedAt !== undefined;
  return (
    <PressableScale
      aria-label={`${badge.titleVi}, ${describeBadge(badge)}`}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <BadgeArt badge={badge} size={ART_SIZE} isEarned={isEarned} />
      <AppText variant="smallStrong" color={isEarned ? 'text' : 'textMuted'} isCentered>
        {badge.titleVi}
      </AppText>
      {!isEarned && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar ratio={badge.count / badge.threshold} height={4} color="reward" />
          <AppText variant="small" color="textMuted" isCentered>
            {statsStrings.fraction(badge.count, badge.threshold)}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
  },
  progress: { minWidth: ART_SIZE, gap: spacing.xs, marginTop: 'auto' },
});
