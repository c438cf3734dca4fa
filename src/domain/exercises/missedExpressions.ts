import { uniqBy } from 'es-toolkit';

import type { Expression } from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';
import type { Outcome } from '@/src/domain/exercises/session';

/** Returns, once each, the words and sentences of the exercises whose first try was wrong. */
export function getMissedExpressions(exercises: Exercise[], outcomes: Outcome[]): Expression[] {
  const expressions = exercises
    .filter((_, index) => outcomes[index] === 'wrong')
    .flatMap((exercise) =>
      exercise.type === 'match' ? exercise.pairExpressions : [exercise.subject],
    );
  return uniqBy(expressions, ({ hanzi }) => hanzi);
}
