import { StartLessonButton } from '@/src/components/lesson/StartLessonButton';
import { BadgeGrid } from '@/src/components/stats/BadgeGrid';
import { CourseTotals } from '@/src/components/stats/CourseTotals';
import { ErrorRateCard } from '@/src/components/stats/ErrorRateCard';
import { StreakCalendar } from '@/src/components/stats/StreakCalendar';
import { WeekXpCard } from '@/src/components/stats/WeekXpCard';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { TabHeader } from '@/src/components/ui/TabHeader';
import { toLocalDate } from '@/src/domain/localDate';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectAttempts, selectTotalXp } from '@/src/store/selectors';
import { statsStrings } from '@/src/strings/stats';

export function StatsScreen() {
  const nowMs = useNow();
  const today = toLocalDate(nowMs);
  const isFirstUse = useAppSelector(
    (state) => selectTotalXp(state) === 0 && selectAttempts(state).length === 0,
  );

  return (
    <Screen>
      <TabHeader title={statsStrings.title} />
      <ScreenBody>
        {isFirstUse && (
          <HeroCard
            art="chart"
            label={statsStrings.firstUseLabel}
            title={statsStrings.firstUseTitle}
          >
            <StartLessonButton variant="inverse" />
          </HeroCard>
        )}
        <WeekXpCard today={today} />
        <ErrorRateCard nowMs={nowMs} />
        <StreakCalendar today={today} />
        <CourseTotals />
        <BadgeGrid today={today} />
      </ScreenBody>
    </Screen>
  );
}
