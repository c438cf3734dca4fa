import type { Exercise, ExerciseOfType } from '@/src/domain/exercises/exercise';
import type { ExerciseResponse } from '@/src/domain/exercises/grading';

export type ExerciseViewProps<Type extends Exercise['type'] = Exercise['type']> = {
  exercise: ExerciseOfType<Type>;
  response: ExerciseResponse;
  isAnswered: boolean;
  onResponseChange: (response: ExerciseResponse) => void;
  /** Submits without the check button. */
  onSubmit: (response: ExerciseResponse) => void;
  onSkip: () => void;
  onAudioUnavailable: () => void;
};
