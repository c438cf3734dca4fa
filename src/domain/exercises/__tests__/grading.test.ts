import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { isCompleteResponse, isCorrectResponse } from '@/src/domain/exercises/grading';

function createOrderExercise(answer: string[], alternativeAnswers: string[][] = []) {
  return { type: 'order', answer, alternativeAnswers } as ExerciseOfType<'order'>;
}

test('tiles with the same text are graded by that text', () => {
  const exercise = createOrderExercise(['对', '不', '对']);

  expect(isCorrectResponse(exercise, ['对', '不', '对'])).toBe(true);
});

test('a listed alternative order is correct', () => {
  const exercise = createOrderExercise(['今天', '我', '加班'], [['我', '今天', '加班']]);

  expect(isCorrectResponse(exercise, ['我', '今天', '加班'])).toBe(true);
});

test('an order that is not listed is wrong', () => {
  const exercise = createOrderExercise(['今天', '我', '加班']);

  expect(isCorrectResponse(exercise, ['我', '加班', '今天'])).toBe(false);
});

test('other tiles that spell the same sentence are correct', () => {
  const exercise = createOrderExercise(['先', '停机']);

  expect(isCorrectResponse(exercise, ['先', '停', '机'])).toBe(true);
});

test('an order with fewer tiles than the answer is incomplete', () => {
  const exercise = createOrderExercise(['今天', '我', '加班']);

  expect(isCompleteResponse(exercise, ['我', '加班'])).toBe(false);
});
