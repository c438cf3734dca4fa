import type { Exercise, ExerciseOfType } from '@/src/domain/exercises/exercise';
import type { Random } from '@/src/domain/random';

/** Bounds the retries, because every order of some tiles (好 好 好) is a solution. */
const MAX_SHUFFLE_COUNT = 20;

/** Shuffles `items` so that their texts do not start with one of `solutions`. */
export function shuffleUnsolved<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  solutions: readonly string[][],
  random: Random,
): Item[] {
  let shuffled = random.shuffle(items);
  for (let shuffleCount = 1; shuffleCount < MAX_SHUFFLE_COUNT; shuffleCount++) {
    const texts = shuffled.map(getText);
    if (!solutions.some((solution) => solution.every((text, index) => text === texts[index]))) {
      break;
    }
    shuffled = random.shuffle(items);
  }
  return shuffled;
}

export type SentenceExercise = ExerciseOfType<'listening' | 'fillBlank' | 'order'>;

export function isSentenceExercise(exercise: Exercise): exercise is SentenceExercise {
  if (exercise.type === 'listening') return exercise.wordId === undefined;
  return exercise.type === 'fillBlank' || exercise.type === 'order';
}

/** Returns `exercise` with `options` and `optionExpressions` in a new random order. */
export function shuffleOptions(exercise: SentenceExercise, random: Random): SentenceExercise {
  const textField = exercise.type === 'listening' ? 'meaningVi' : 'hanzi';
  const solutions =
    exercise.type === 'order' ? [exercise.answer, ...exercise.alternativeAnswers] : [];
  const optionExpressions = shuffleUnsolved(
    exercise.optionExpressions,
    (option) => option[textField],
    solutions,
    random,
  );
  const options = optionExpressions.map((option) => option[textField]);
  return { ...exercise, options, optionExpressions };
}
