import { DISTINCT_WORDS } from '@/src/domain/exercises/__tests__/testWords';
import { createMatchExercise } from '@/src/domain/exercises/matchExercise';
import { createRandom } from '@/src/domain/random';

function createTestMatch(wordCount: number) {
  return createMatchExercise('id', DISTINCT_WORDS.slice(0, wordCount), createRandom('seed'));
}

test.each([
  { wordCount: 4, expectedPairCount: 4 },
  { wordCount: 6, expectedPairCount: 5 },
])('$wordCount words give $expectedPairCount pairs', ({ wordCount, expectedPairCount }) => {
  expect(createTestMatch(wordCount)?.pairs).toHaveLength(expectedPairCount);
});

test('3 words give no exercise', () => {
  expect(createTestMatch(3)).toBeUndefined();
});
