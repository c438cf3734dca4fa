import { StatTiles } from '@/src/components/session/StatTiles';
import { toLocalDate } from '@/src/domain/localDate';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCards, selectCompletedLessons, selectStreak } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

const strings = accountStrings.stats;

/** The totals by which a learner recognises their progress on another phone. */
export function ProgressTiles() {
  const today = toLocalDate(useNow());
  const lessonCount = useAppSelector((state) => selectCompletedLessons(state).length);
  const cardCount = useAppSelector((state) => selectCards(state).length);
  const streak = useAppSelector((state) => selectStreak(state, today));

  return (
    <StatTiles
      stats={[
        { icon: 'book-check', color: 'accent', value: lessonCount, label: strings.lessons },
        { icon: 'cards', color: 'accent', value: cardCount, label: strings.cards },
        { icon: 'fire', color: 'streak', value: streak, label: strings.streak },
      ]}
    />
  );
}
