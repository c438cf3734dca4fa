import type { Page } from '@playwright/test';

import { clickButton } from '@/e2e/support/app';
import { answerExercise, passExercises } from '@/e2e/support/lesson';
import type { Exercise } from '@/src/domain/exercises/exercise';

/** Plays a drill to its summary. The first `wrongCount` exercises pass only at their retry. */
export async function playDrill(
  page: Page,
  exercises: Exercise[],
  wrongCount: number,
): Promise<void> {
  const wrongExercises = exercises.slice(0, wrongCount);
  for (const exercise of wrongExercises) {
    await answerExercise(page, exercise, false);
    await clickButton(page, 'Đã hiểu');
  }
  await passExercises(page, [...exercises.slice(wrongCount), ...wrongExercises]);
}
