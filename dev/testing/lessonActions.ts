import { screen, within } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import { getAnswerTaps } from '@/dev/testing/exerciseTaps';
import { pressButton, pressElement, renderApp } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import type { TestServices } from '@/dev/testing/testServices';
import type { TrackId } from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';

/** Starts the app with `seed` and opens Home's next lesson. */
export async function openNextLesson(seed: Seed, services?: TestServices): Promise<TestServices> {
  const appServices = await renderApp(seed, services);
  await pressButton('Vào học');
  return appServices;
}

/** Answers the exercise on screen and stops at its feedback. */
export async function answerExercise(exercise: Exercise, isCorrect = true): Promise<void> {
  for (const { role, name, testId } of getAnswerTaps(exercise, isCorrect)) {
    const scope = testId ? within(screen.getByTestId(testId)) : screen;
    await pressElement(scope.getAllByRole(role, { name })[0]!);
  }
}

export async function passExercises(exercises: Exercise[]): Promise<void> {
  for (const exercise of exercises) {
    await answerExercise(exercise);
    await pressButton('Tiếp tục');
  }
}

/** Plays a track's first lesson from its first card to its summary, with no mistake. */
export async function playFirstLesson(trackId: TrackId): Promise<void> {
  const { steps, exercises } = getTestLesson(trackId);
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
    await pressButton(/^(Tiếp tục|Câu tiếp|Làm bài tập)$/);
  }
  await passExercises(exercises);
}
