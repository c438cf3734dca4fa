import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { FillBlankExercise } from '@/src/components/exercises/FillBlankExercise';
import { ListeningExercise } from '@/src/components/exercises/ListeningExercise';
import { MatchExercise } from '@/src/components/exercises/MatchExercise';
import { MeaningExercise } from '@/src/components/exercises/MeaningExercise';
import { NumberExercise } from '@/src/components/exercises/NumberExercise';
import { OrderExercise } from '@/src/components/exercises/OrderExercise';
import { ReadingExercise } from '@/src/components/exercises/ReadingExercise';
import { ToneExercise } from '@/src/components/exercises/ToneExercise';

export function ExerciseView({ exercise, ...props }: ExerciseViewProps) {
  switch (exercise.type) {
    case 'meaning':
      return <MeaningExercise exercise={exercise} {...props} />;
    case 'listening':
      return <ListeningExercise exercise={exercise} {...props} />;
    case 'reading':
      return <ReadingExercise exercise={exercise} {...props} />;
    case 'fillBlank':
      return <FillBlankExercise exercise={exercise} {...props} />;
    case 'match':
      return <MatchExercise exercise={exercise} {...props} />;
    case 'order':
      return <OrderExercise exercise={exercise} {...props} />;
    case 'tone':
      return <ToneExercise exercise={exercise} {...props} />;
    case 'number':
      return <NumberExercise exercise={exercise} {...props} />;
  }
}
