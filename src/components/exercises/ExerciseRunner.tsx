import { useState } from 'react';

import { ExerciseStep } from '@/src/components/exercises/ExerciseStep';
import type { Exercise } from '@/src/domain/exercises/exercise';
import { type ExerciseResponse, isCorrectResponse } from '@/src/domain/exercises/grading';
import { getExerciseQueue, isRunComplete, type Outcome } from '@/src/domain/exercises/session';
import { useAppDispatch } from '@/src/hooks/useStore';
import { type Answer, recordAnswer } from '@/src/store/actions';

type Props = {
  exercises: Exercise[];
  /** The outcomes so far. The runner starts at the first queue entry that has none. */
  outcomes: Outcome[];
  onOutcomesChange: (outcomes: Outcome[]) => void;
  /** Called with the last outcome, so that closing the app on its feedback loses nothing. */
  onComplete: (outcomes: Outcome[]) => void;
  /** Called when the learner leaves the last exercise. */
  onFinish: () => void;
};

/** Runs the exercises of a lesson or drill, retries each wrong one once, and records the answers. */
export function ExerciseRunner({
  exercises,
  outcomes,
  onOutcomesChange,
  onComplete,
  onFinish,
}: Props) {
  const dispatch = useAppDispatch();
  const [queueIndex, setQueueIndex] = useState(outcomes.length);
  const queue = getExerciseQueue(exercises, outcomes);
  const entry = queue[queueIndex];
  if (!entry) return null;
  const { exercise, isRetry } = entry;

  function addOutcome(outcome: Outcome, answer?: Answer) {
    const nextOutcomes = [...outcomes, outcome];
    onOutcomesChange(nextOutcomes);
    if (answer) dispatch(recordAnswer(answer));
    if (isRunComplete(exercises.length, nextOutcomes)) onComplete(nextOutcomes);
  }

  function submitResponse(response: ExerciseResponse) {
    const correct = isCorrectResponse(exercise, response);
    addOutcome(correct ? 'correct' : 'wrong', {
      exerciseId: exercise.id,
      category: exercise.category,
      wordId: exercise.wordId,
      selectedAnswer: correct || exercise.type === 'match' ? undefined : response.join(' '),
      correct,
      isRetry,
    });
  }

  function advanceQueue() {
    if (queueIndex + 1 < queue.length) setQueueIndex(queueIndex + 1);
    else onFinish();
  }

  function skipExercise() {
    addOutcome('skipped');
    advanceQueue();
  }

  return (
    <ExerciseStep
      key={queueIndex}
      exercise={exercise}
      isRetry={isRetry}
      isRecorded={queueIndex < outcomes.length}
      onSubmit={submitResponse}
      onSkip={skipExercise}
      onContinue={advanceQueue}
    />
  );
}
