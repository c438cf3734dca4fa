import { useNavigation } from '@react-navigation/native';

import { NewBadges } from '@/src/components/session/NewBadges';
import { SessionStats } from '@/src/components/session/SessionStats';
import { SummaryLayout } from '@/src/components/session/SummaryLayout';
import { WordChips } from '@/src/components/session/WordChips';
import { Button } from '@/src/components/ui/Button';
import { getWord } from '@/src/data/packs';
import type { Lesson } from '@/src/domain/course';
import { calculateAccuracy, calculateRunXp, type Outcome } from '@/src/domain/exercises/session';
import { POP_TO_HOME } from '@/src/navigation/routes';
import type { LessonResult } from '@/src/store/actions';
import { commonStrings } from '@/src/strings/common';
import { lessonStrings } from '@/src/strings/lesson';

type Props = { lesson: Lesson; outcomes: Outcome[]; result: LessonResult };

export function LessonSummary({ lesson, outcomes, result }: Props) {
  const navigation = useNavigation();
  const accuracy = calculateAccuracy(lesson.exerciseIds.length, outcomes);
  const xp = calculateRunXp(lesson.exerciseIds.length, outcomes) + result.bonusXp;

  return (
    <SummaryLayout
      art={lesson.trackId}
      title={lessonStrings.summaryTitle}
      subtitle={lesson.titleVi}
      actions={
        <Button label={commonStrings.goHome} onPress={() => navigation.dispatch(POP_TO_HOME)} />
      }
    >
      <SessionStats xp={xp} accuracy={accuracy} />
      <NewBadges badges={result.newBadges} />
      <WordChips
        title={lessonStrings.wordsInDeck(lesson.wordIds.length)}
        words={lesson.wordIds.map(getWord)}
      />
    </SummaryLayout>
  );
}
