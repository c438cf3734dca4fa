import { ChoiceList } from '@/src/components/exercises/ChoiceList';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { WordPrompt } from '@/src/components/exercises/WordPrompt';
import { AppText } from '@/src/components/ui/AppText';

/** Shows no pinyin and no Vietnamese-style reading, because either would give the answer away. */
export function ReadingExercise(props: ExerciseViewProps<'reading'>) {
  const { subject } = props.exercise;
  return (
    <>
      <WordPrompt word={subject} onAudioUnavailable={props.onAudioUnavailable}>
        <AppText color="textMuted">{subject.meaningVi}</AppText>
      </WordPrompt>
      <ChoiceList {...props} />
    </>
  );
}
