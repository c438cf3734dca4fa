import { createAttempts, createDrillAnswers } from '@/dev/testing/earAttempts';
import { calculateLevelScore, getNextLevelIndex } from '@/src/domain/earTraining';

function scoreDrills(...correctCounts: number[]) {
  const answers = correctCounts.flatMap((count) => createDrillAnswers('number', 'ones', count));
  return calculateLevelScore('number', 'ones', createAttempts(answers));
}

test('eight correct answers pass a level', () => {
  expect(scoreDrills(8).isPassed).toBe(true);
});

test('seven correct answers do not pass a level', () => {
  expect(scoreDrills(7).isPassed).toBe(false);
});

test('only the last ten attempts count', () => {
  expect(scoreDrills(2, 9)).toMatchObject({ attemptCount: 10, correctCount: 9 });
});

test('a level ignores the attempts of a level whose ID starts with its own', () => {
  const attempts = createAttempts(createDrillAnswers('tone', 'oneFourPairs', 10));
  expect(calculateLevelScore('tone', 'oneFour', attempts).attemptCount).toBe(0);
});

test('the next level is the first that is not passed', () => {
  expect(getNextLevelIndex([scoreDrills(9), scoreDrills(6), scoreDrills()])).toBe(1);
});

test('when all levels are passed, the next level has the lowest score', () => {
  expect(getNextLevelIndex([scoreDrills(10), scoreDrills(8), scoreDrills(9)])).toBe(1);
});
