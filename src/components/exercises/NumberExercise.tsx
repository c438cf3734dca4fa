import { InlineHanzi } from '@/src/components/chinese/InlineHanzi';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { Keypad } from '@/src/components/exercises/Keypad';
import { NumberField } from '@/src/components/exercises/NumberField';
import { NumberPrompt } from '@/src/components/exercises/NumberPrompt';
import type { OptionStatus } from '@/src/components/exercises/optionStatus';
import { SkipListening } from '@/src/components/exercises/SkipListening';
import { Notice } from '@/src/components/ui/Notice';
import { isCorrectResponse } from '@/src/domain/exercises/grading';
import { appendKey } from '@/src/domain/exercises/numberEntry';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useServices } from '@/src/hooks/useServices';

type Props = ExerciseViewProps<'number'>;

function getEntryStatus({ exercise, response, isAnswered }: Props): OptionStatus {
  if (isAnswered) return isCorrectResponse(exercise, response) ? 'correct' : 'wrong';
  return response.length > 0 ? 'selected' : 'idle';
}

export function NumberExercise(props: Props) {
  const { exercise, response, isAnswered, onResponseChange } = props;
  const { haptics } = useServices();
  const isCompact = useIsCompact();
  // The feedback repeats the prompt, and a compact screen needs its space for the note.
  const isPromptShown = !(isCompact && isAnswered);
  const [entry = ''] = response;

  function changeEntry(nextEntry: string) {
    if (nextEntry === entry) return;
    haptics.play('selection');
    onResponseChange(nextEntry ? [nextEntry] : []);
  }

  return (
    <>
      {isPromptShown && (
        <NumberPrompt exercise={exercise} onAudioUnavailable={props.onAudioUnavailable} />
      )}
      <NumberField
        exercise={exercise}
        entry={entry}
        status={getEntryStatus(props)}
        onDelete={() => changeEntry(entry.slice(0, -1))}
      />
      {!isAnswered && (
        <>
          <Keypad
            format={exercise.format}
            onKeyPress={(key) => changeEntry(appendKey(entry, key, exercise.format))}
          />
          <SkipListening onSkip={props.onSkip} />
        </>
      )}
      {isAnswered && exercise.noteVi && (
        <Notice
          severity="warning"
          icon="lightbulb-on-outline"
          message={
            <InlineHanzi text={exercise.noteVi} traditionalText={exercise.noteViTraditional} />
          }
        />
      )}
    </>
  );
}
