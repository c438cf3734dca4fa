import { ChoiceList } from '@/src/components/exercises/ChoiceList';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { Pronunciation } from '@/src/components/chinese/Pronunciation';
import { WordPrompt } from '@/src/components/exercises/WordPrompt';

export function MeaningExercise(props: ExerciseViewProps<'meaning'>) {
  const { subject } = props.exercise;
  return (
    <>
      <WordPrompt word={subject} onAudioUnavailable={props.onAudioUnavailable}>
        <Pronunciation expression={subject} />
      </WordPrompt>
      <ChoiceList {...props} />
    </>
  );
}
