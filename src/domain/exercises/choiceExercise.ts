import { iterateBySimilarity, takeUnambiguous } from '@/src/domain/exercises/distractors';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import type { Candidate } from '@/src/domain/exercises/optionConflicts';
import { getSubjectFields, toExpression } from '@/src/domain/exercises/subject';
import type { Random } from '@/src/domain/random';

const OPTION_COUNT = 4;

type ChoiceParameters = {
  id: string;
  type: 'meaning' | 'listening';
  subject: Candidate;
  distractorPool: readonly Candidate[];
};

/**
 * Creates an exercise that asks for the meaning of a written or spoken `subject`.
 * Returns undefined if `distractorPool` has too few unambiguous distractors.
 */
export function createChoiceExercise(
  { id, type, subject, distractorPool }: ChoiceParameters,
  random: Random,
): ExerciseOfType<'meaning' | 'listening'> | undefined {
  const candidates = iterateBySimilarity(subject, distractorPool, random);
  const options = random.shuffle(takeUnambiguous(candidates, OPTION_COUNT));
  if (options.length < OPTION_COUNT) return undefined;
  return {
    id,
    type,
    category: type === 'meaning' ? 'vocab' : 'listening',
    wordId: subject.id,
    prompt: subject.hanzi,
    options: options.map((option) => option.meaningVi),
    answer: subject.meaningVi,
    optionExpressions: options.map(toExpression),
    ...getSubjectFields(subject),
  };
}
