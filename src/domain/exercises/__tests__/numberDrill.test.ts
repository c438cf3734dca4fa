import { createAttempts } from '@/dev/testing/earAttempts';
import { getNumberLevels } from '@/src/data/supplements';
import type { Exercise } from '@/src/domain/exercises/exercise';
import { generateNumberDrill } from '@/src/domain/exercises/numberDrill';

const level = getNumberLevels()[0]!;
const { exercises } = level;

function createAnswers(answeredExercises: Exercise[], correct: boolean) {
  return answeredExercises.map(({ id, category }) => ({ exerciseId: id, category, correct }));
}

test('a drill has ten exercises', () => {
  expect(generateNumberDrill(level, [], 'seed')).toHaveLength(10);
});

test("a drill keeps the level's order", () => {
  const indexes = generateNumberDrill(level, [], 'seed').map((item) => exercises.indexOf(item));

  expect(indexes).toEqual([...new Set(indexes)].sort((first, second) => first - second));
});

test('unattempted exercises come before correctly answered ones', () => {
  const attempts = createAttempts(createAnswers(exercises.slice(0, -10), true));

  expect(generateNumberDrill(level, attempts, 'seed')).toEqual(exercises.slice(-10));
});

test('wrongly answered exercises come before unattempted ones', () => {
  const attempts = createAttempts(createAnswers(exercises.slice(0, 10), false));

  expect(generateNumberDrill(level, attempts, 'seed')).toEqual(exercises.slice(0, 10));
});

test('when all are answered correctly, the oldest answers are repeated', () => {
  const attempts = createAttempts(createAnswers([...exercises].reverse(), true));

  expect(generateNumberDrill(level, attempts, 'seed')).toEqual(exercises.slice(-10));
});
