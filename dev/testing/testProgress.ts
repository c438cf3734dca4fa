import { range } from 'es-toolkit';

import { getLessonOutlines } from '@/src/data/catalog';
import type { LessonOutline } from '@/src/domain/course';
import type { Category } from '@/src/domain/exercises/exercise';
import { createProgress, type Progress } from '@/src/domain/progress';
import type { Attempt } from '@/src/domain/records';
import { createCard } from '@/src/domain/scheduler';
import { toTimestamp } from '@/src/domain/timestamp';

type AttemptOptions = {
  category: Category;
  timeMs: number;
  correctCount?: number;
  wrongCount?: number;
  wordId?: string;
};

export function createTestAttempts(options: AttemptOptions): Attempt[] {
  const { category, timeMs, correctCount = 0, wrongCount = 0, wordId } = options;
  return range(correctCount + wrongCount).map((index) => ({
    id: [category, wordId, timeMs, index].join('-'),
    exerciseId: `${category}-${index}`,
    category,
    correct: index < correctCount,
    at: toTimestamp(timeMs),
    wordId,
  }));
}

/** Returns the progress of a learner who has finished only `lesson`. */
export function createOneLessonProgress(
  attempts: Attempt[] = [],
  lesson: LessonOutline = getLessonOutlines('basics')[0]!,
): Progress {
  return createProgress({
    attempts,
    cards: lesson.wordIds.map((wordId) => createCard(wordId, 0)),
    lessonProgress: [{ lessonId: lesson.id, status: 'done', bestAccuracy: 0.8 }],
  });
}
