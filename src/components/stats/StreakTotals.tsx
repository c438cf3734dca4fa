import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import type { LocalDate } from '@/src/domain/localDate';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectLongestStreak, selectStreak } from '@/src/store/selectors';
import { statsStrings } from '@/src/strings/stats';
import { spacing } from '@/src/theme/tokens';

type Props = { today: LocalDate };

export function StreakTotals({ today }: Props) {
  const streak = useAppSelector((state) => selectStreak(state, today));
  const longestStreak = useAppSelector((state) => selectLongestStreak(state, today));
  const totals = [
    { icon: 'fire', color: 'streak', label: statsStrings.currentStreak, dayCount: streak },
    { icon: 'trophy', color: 'reward', label: statsStrings.longestStreak, dayCount: longestStreak },
  ] as const;

  return (
    <View style={styles.row}>
      {totals.map(({ icon, color, label, dayCount }) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${statsStrings.dayCount(dayCount)}`}
          style={styles.total}
        >
          <Icon name={icon} size={28} color={dayCount > 0 ? color : 'outline'} />
          <View style={styles.texts}>
            <AppText variant="small" color="textMuted">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{statsStrings.dayCount(dayCount)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  total: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
