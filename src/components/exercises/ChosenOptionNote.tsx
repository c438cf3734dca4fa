import { InlineHanzi } from '@/src/components/chinese/InlineHanzi';
import { AppText } from '@/src/components/ui/AppText';
import type { Exercise } from '@/src/domain/exercises/exercise';
import type { ExerciseResponse } from '@/src/domain/exercises/grading';
import { getTone } from '@/src/domain/pinyin/tone';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { exerciseStrings } from '@/src/strings/exercises';

type Props = { exercise: Exercise; response: ExerciseResponse };

/** Says what the wrong option that the learner chose means. */
export function ChosenOptionNote({ exercise, response: [option = ''] }: Props) {
  const { getHanzi } = useHanziScript();

  switch (exercise.type) {
    case 'reading':
    case 'tone': {
      const toneNames = option
        .split(' ')
        .map((syllable) => exerciseStrings.toneNames[getTone(syllable)]);
      return (
        <AppText variant="caption">{exerciseStrings.chosenReading(option, toneNames)}</AppText>
      );
    }
    case 'meaning':
    case 'listening':
    case 'fillBlank': {
      const chosen = exercise.optionExpressions[exercise.options.indexOf(option)];
      if (!chosen) return null;
      return (
        <AppText variant="caption">
          <InlineHanzi
            text={exerciseStrings.chosenOption(getHanzi(chosen), chosen.pinyin, chosen.meaningVi)}
          />
        </AppText>
      );
    }
    default:
      return null;
  }
}
