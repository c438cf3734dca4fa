import { useNavigation } from '@react-navigation/native';

import { Button } from '@/src/components/ui/Button';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { getLessonOutlines } from '@/src/data/catalog';
import { TRACK_IDS } from '@/src/domain/course';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectLessonProgress, selectNextLesson, selectSettings } from '@/src/store/selectors';
import { homeStrings } from '@/src/strings/home';
import { lessonStrings } from '@/src/strings/lesson';

type Props = { onSwitchTrack: () => void };

export function NextLessonCard({ onSwitchTrack }: Props) {
  const navigation = useNavigation();
  const { activeTrackId } = useAppSelector(selectSettings);
  const lessonProgress = useAppSelector(selectLessonProgress);
  const lesson = useAppSelector(selectNextLesson);

  if (lesson) {
    const isInProgress = lessonProgress[lesson.id]?.status === 'inProgress';
    return (
      <HeroCard
        art={lesson.trackId}
        label={homeStrings.lessonLabel(lesson.order, lesson.estMinutes)}
        title={lesson.titleVi}
      >
        <Button
          variant="inverse"
          icon="play"
          label={isInProgress ? lessonStrings.resume : lessonStrings.start}
          onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        />
      </HeroCard>
    );
  }

  const courseLessons = TRACK_IDS.flatMap(getLessonOutlines);
  if (courseLessons.every(({ id }) => lessonProgress[id]?.status === 'done')) {
    return (
      <HeroCard
        art="trophy"
        label={homeStrings.trackDoneLabel(courseLessons.length)}
        title={homeStrings.courseDoneTitle}
      >
        <Button
          variant="inverse"
          icon="cards"
          label={homeStrings.review}
          onPress={() => navigation.navigate('Review')}
        />
      </HeroCard>
    );
  }

  return (
    <HeroCard
      art="trophy"
      label={homeStrings.trackDoneLabel(getLessonOutlines(activeTrackId).length)}
      title={homeStrings.trackDoneTitle}
    >
      <Button
        variant="inverse"
        icon="swap-horizontal"
        label={homeStrings.chooseAnotherTrack}
        onPress={onSwitchTrack}
      />
    </HeroCard>
  );
}
