import { sumBy } from 'es-toolkit';

import { StatsCard } from '@/src/components/stats/StatsCard';
import { WeekdayLabels } from '@/src/components/stats/WeekdayLabels';
import { WeekXpChart } from '@/src/components/stats/WeekXpChart';
import { AppText } from '@/src/components/ui/AppText';
import { DAYS_PER_WEEK, getWeekXp } from '@/src/domain/calendar';
import { addDays, type LocalDate } from '@/src/domain/localDate';
import { getDailyGoalXp } from '@/src/domain/xp';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSettings, selectXpByDay } from '@/src/store/selectors';
import { statsStrings as strings } from '@/src/strings/stats';

type Props = { today: LocalDate };

export function WeekXpCard({ today }: Props) {
  const xpByDay = useAppSelector(selectXpByDay);
  const { dailyGoalMin } = useAppSelector(selectSettings);
  const days = getWeekXp(xpByDay, today);
  const weekXp = sumBy(days, ({ xp }) => xp);
  const previousXp = sumBy(getWeekXp(xpByDay, addDays(today, -DAYS_PER_WEEK)), ({ xp }) => xp);

  return (
    <StatsCard
      title={strings.weekXp}
      subtitle={previousXp > 0 ? strings.previousWeekXp(strings.number(previousXp)) : undefined}
      trailing={<AppText variant="heading">{strings.number(weekXp)}</AppText>}
    >
      <WeekXpChart days={days} today={today} goalXp={getDailyGoalXp(dailyGoalMin)} />
      <WeekdayLabels />
    </StatsCard>
  );
}
