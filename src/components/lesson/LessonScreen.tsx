import { LessonPlayer } from '@/src/components/lesson/LessonPlayer';
import { getLesson } from '@/src/data/packs';
import type { ScreenProps } from '@/src/navigation/routes';
import { TrackContext } from '@/src/theme/useColors';

export function LessonScreen({ route }: ScreenProps<'Lesson'>) {
  const lesson = getLesson(route.params.lessonId);
  return (
    <TrackContext value={lesson.trackId}>
      <LessonPlayer key={lesson.id} lesson={lesson} />
    </TrackContext>
  );
}
