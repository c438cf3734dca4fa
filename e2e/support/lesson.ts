import type { Locator, Page } from '@playwright/test';

import { getAnswerTaps, type Tap } from '@/dev/testing/exerciseTaps';
import { getTestLesson } from '@/dev/testing/testLesson';
import { clickButton } from '@/e2e/support/app';
import type { TrackId } from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';

export function getTapTarget(page: Page, { role, name, testId }: Tap): Locator {
  const scope = testId ? page.getByTestId(testId) : page;
  return scope.getByRole(role, { name, exact: true }).first();
}

/** Answers the exercise on screen and stops at its feedback. */
export async function answerExercise(
  page: Page,
  exercise: Exercise,
  isCorrect = true,
): Promise<void> {
  for (const tap of getAnswerTaps(exercise, isCorrect)) await getTapTarget(page, tap).click();
}

export async function passExercises(page: Page, exercises: Exercise[]): Promise<void> {
  for (const exercise of exercises) {
    await answerExercise(page, exercise);
    await clickButton(page, 'Tiếp tục');
  }
}

/** Plays a track's first lesson from its first card to its summary, with no mistake. */
export async function playFirstLesson(page: Page, trackId: TrackId): Promise<void> {
  const { steps, exercises } = getTestLesson(trackId);
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
    await clickButton(page, /^(Tiếp tục|Câu tiếp|Làm bài tập)$/);
  }
  await passExercises(page, exercises);
}
