import { isEqual } from 'es-toolkit';

import type { Exercise } from '@/src/domain/exercises/exercise';
import { parseEntry } from '@/src/domain/exercises/numberEntry';

/**
 * What the learner answered: the chosen option, the texts of the placed tiles, or for each pair of
 * a match exercise the first meaning tried.
 */
export type ExerciseResponse = string[];

/** A shorter sentence is often valid Chinese too, so an order exercise asks for the full length. */
export function isCompleteResponse(exercise: Exercise, response: ExerciseResponse): boolean {
  return response.length >= (exercise.type === 'order' ? exercise.answer.length : 1);
}

export function isCorrectResponse(exercise: Exercise, response: ExerciseResponse): boolean {
  switch (exercise.type) {
    case 'match':
      return isEqual(exercise.answer, response);
    case 'order':
      return [exercise.answer, ...exercise.alternativeAnswers].some(
        (answer) => answer.join('') === response.join(''),
      );
    case 'number':
      return parseEntry(response.join(''), exercise.format).some((value) =>
        exercise.acceptedValues.includes(value),
      );
    default:
      return exercise.answer === response[0];
  }
}
