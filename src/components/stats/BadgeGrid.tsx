import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeCell } from '@/src/components/stats/BadgeCell';
import { BadgeSheet } from '@/src/components/stats/BadgeSheet';
import { StatsCard } from '@/src/components/stats/StatsCard';
import { AppText } from '@/src/components/ui/AppText';
import type { LocalDate } from '@/src/domain/localDate';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectBadgeProgress } from '@/src/store/selectors';
import { statsStrings } from '@/src/strings/stats';

type Props = { today: LocalDate };

/** Every badge: the earned ones first, then the others from the nearest to the furthest. */
export function BadgeGrid({ today }: Props) {
  const badges = useAppSelector((state) => selectBadgeProgress(state, today));
  const [selectedId, setSelectedId] = useState<string>();
  const selectedBadge = badges.find(({ id }) => id === selectedId);
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt).length;

  return (
    <StatsCard
      title={statsStrings.badges}
      trailing={
        <AppText variant="captionStrong" color="textMuted">
          {statsStrings.earnedBadges(earnedCount, badges.length)}
        </AppText>
      }
    >
      <View style={styles.grid}>
        {sortBy(badges, [({ count, threshold }) => -count / threshold]).map((badge) => (
          <BadgeCell key={badge.id} badge={badge} onPress={() => setSelectedId(badge.id)} />
        ))}
      </View>
      {selectedBadge && (
        <BadgeSheet badge={selectedBadge} onClose={() => setSelectedId(undefined)} />
      )}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
