import type { Word } from '@/src/domain/course';
import { takeUnambiguous } from '@/src/domain/exercises/distractors';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { shuffleUnsolved } from '@/src/domain/exercises/shuffleOptions';
import { toExpression } from '@/src/domain/exercises/subject';
import type { Random } from '@/src/domain/random';

const MIN_PAIR_COUNT = 4;
export const MAX_PAIR_COUNT = 5;

/**
 * Creates a match exercise from the first unambiguous `words`.
 * Returns undefined if there are too few.
 */
export function createMatchExercise(
  id: string,
  words: readonly Word[],
  random: Random,
): ExerciseOfType<'match'> | undefined {
  const pairWords = random.shuffle(takeUnambiguous(words, MAX_PAIR_COUNT));
  if (pairWords.length < MIN_PAIR_COUNT) return undefined;
  const answer = pairWords.map((word) => word.meaningVi);
  return {
    id,
    type: 'match',
    category: 'vocab',
    prompt: pairWords.map((word) => word.hanzi).join('、'),
    options: shuffleUnsolved(answer, (meaning) => meaning, [answer], random),
    answer,
    pairs: pairWords.map((word) => [word.hanzi, word.meaningVi]),
    pairExpressions: pairWords.map(toExpression),
  };
}
