import { StatTiles } from '@/src/components/session/StatTiles';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCards, selectCompletedLessons, selectTotalXp } from '@/src/store/selectors';
import { statsStrings as strings } from '@/src/strings/stats';

export function CourseTotals() {
  const totalXp = strings.number(useAppSelector(selectTotalXp));
  const wordCount = useAppSelector(selectCards).length;
  const lessonCount = useAppSelector(selectCompletedLessons).length;

  return (
    <StatTiles
      hasLongValues
      stats={[
        { icon: 'lightning-bolt', color: 'reward', value: totalXp, label: strings.totalXp },
        { icon: 'cards', color: 'accent', value: wordCount, label: strings.learnedWords },
        { icon: 'hard-hat', color: 'accent', value: lessonCount, label: strings.completedLessons },
      ]}
    />
  );
}
