import { sortBy } from 'es-toolkit';

import { EAR_DRILL_LENGTH, type NumberLevel } from '@/src/domain/earTraining';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { createRandom } from '@/src/domain/random';
import type { Attempt } from '@/src/domain/records';

const WRONG_RANK = -2;
const UNATTEMPTED_RANK = -1;

/**
 * Selects the exercises whose last attempt was wrong, then unattempted ones, then those answered
 * longest ago, and returns them in the level's order. `attempts` is in chronological order.
 */
export function generateNumberDrill(
  level: NumberLevel,
  attempts: readonly Attempt[],
  seed: string,
): ExerciseOfType<'number'>[] {
  const ranksById = new Map(
    attempts.map(({ exerciseId, correct }, index) => [exerciseId, correct ? index : WRONG_RANK]),
  );
  const selectedExercises = sortBy(createRandom(seed).shuffle(level.exercises), [
    ({ id }) => ranksById.get(id) ?? UNATTEMPTED_RANK,
  ]).slice(0, EAR_DRILL_LENGTH);
  return level.exercises.filter((exercise) => selectedExercises.includes(exercise));
}
