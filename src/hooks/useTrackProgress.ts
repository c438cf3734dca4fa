import { getLessonOutlines } from '@/src/data/catalog';
import type { TrackId } from '@/src/domain/course';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectLessonProgress } from '@/src/store/selectors';

export function useTrackProgress(trackId: TrackId) {
  const lessonProgress = useAppSelector(selectLessonProgress);
  const lessons = getLessonOutlines(trackId);
  const doneCount = lessons.filter(({ id }) => lessonProgress[id]?.status === 'done').length;
  return { doneCount, lessonCount: lessons.length };
}
