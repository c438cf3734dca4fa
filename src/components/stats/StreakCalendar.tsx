import dayjs from 'dayjs';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { CalendarDay } from '@/src/components/stats/CalendarDay';
import { StatsCard } from '@/src/components/stats/StatsCard';
import { StreakTotals } from '@/src/components/stats/StreakTotals';
import { WeekdayLabels } from '@/src/components/stats/WeekdayLabels';
import { Divider } from '@/src/components/ui/Divider';
import { IconButton } from '@/src/components/ui/IconButton';
import { getMonthStart, getMonthWeeks } from '@/src/domain/calendar';
import type { LocalDate } from '@/src/domain/localDate';
import { STREAK_MIN_XP } from '@/src/domain/streak';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectXpByDay } from '@/src/store/selectors';
import { statsStrings } from '@/src/strings/stats';
import { spacing } from '@/src/theme/tokens';

type Props = { today: LocalDate };

function formatMonth(monthStart: LocalDate): string {
  return dayjs(monthStart).format(statsStrings.monthFormat);
}

export function StreakCalendar({ today }: Props) {
  const xpByDay = useAppSelector(selectXpByDay);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const hasEarlierXp = Object.keys(xpByDay).some((date) => date < monthStart);

  function showMonth(nextOffset: number) {
    setMonthOffset(nextOffset);
    AccessibilityInfo.announceForAccessibility(formatMonth(getMonthStart(today, nextOffset)));
  }

  const monthButtons = (
    <View style={styles.monthButtons}>
      <IconButton
        icon="chevron-left"
        label={statsStrings.previousMonth}
        isDisabled={!hasEarlierXp}
        onPress={() => showMonth(monthOffset - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={statsStrings.nextMonth}
        isDisabled={monthOffset === 0}
        onPress={() => showMonth(monthOffset + 1)}
      />
    </View>
  );

  return (
    <StatsCard title={formatMonth(monthStart)} trailing={monthButtons}>
      <WeekdayLabels />
      <View style={styles.month}>
        {getMonthWeeks(monthStart).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, weekdayIndex) => (
              <View key={weekdayIndex} style={styles.cell}>
                {date && (
                  <CalendarDay
                    date={date}
                    isActive={date <= today && (xpByDay[date] ?? 0) >= STREAK_MIN_XP}
                    isToday={date === today}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Divider />
      <StreakTotals today={today} />
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  monthButtons: { flexDirection: 'row', marginVertical: -spacing.sm, marginRight: -spacing.md },
  month: { paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
