import { sum } from 'es-toolkit';
import { z } from 'zod';

import { getExerciseXp } from '@/src/domain/xp';

/**
 * A run of exercises is fully described by its outcomes, in the order they happened: one per
 * exercise, then one per retry of a wrong exercise.
 */
export const outcomeSchema = z.enum(['correct', 'wrong', 'skipped']);
export type Outcome = z.infer<typeof outcomeSchema>;

type QueueEntry<Item> = { exercise: Item; isRetry: boolean };

/** Returns every exercise, followed by one retry of each whose first try was wrong so far. */
export function getExerciseQueue<Item>(exercises: Item[], outcomes: Outcome[]): QueueEntry<Item>[] {
  const wrongExercises = exercises.filter((_, index) => outcomes[index] === 'wrong');
  return [
    ...exercises.map((exercise) => ({ exercise, isRetry: false })),
    ...wrongExercises.map((exercise) => ({ exercise, isRetry: true })),
  ];
}

/** Returns the share of correct first tries, or null if every exercise was skipped. */
export function calculateAccuracy(exerciseCount: number, outcomes: Outcome[]): number | null {
  const answered = outcomes.slice(0, exerciseCount).filter((outcome) => outcome !== 'skipped');
  if (answered.length === 0) return null;
  return answered.filter((outcome) => outcome === 'correct').length / answered.length;
}

function getQueueLength(exerciseCount: number, outcomes: Outcome[]): number {
  const retryCount = outcomes
    .slice(0, exerciseCount)
    .filter((outcome) => outcome === 'wrong').length;
  return exerciseCount + retryCount;
}

export function isRunComplete(exerciseCount: number, outcomes: Outcome[]): boolean {
  return outcomes.length >= getQueueLength(exerciseCount, outcomes);
}

/** Returns how many exercises need no further try. Unlike a share of the queue, it never falls. */
export function countFinishedExercises(exerciseCount: number, outcomes: Outcome[]): number {
  const remainingCount = getQueueLength(exerciseCount, outcomes) - outcomes.length;
  return exerciseCount - remainingCount;
}

export function calculateRunXp(exerciseCount: number, outcomes: Outcome[]): number {
  return sum(
    outcomes.map((outcome, index) => getExerciseXp(outcome === 'correct', index >= exerciseCount)),
  );
}
