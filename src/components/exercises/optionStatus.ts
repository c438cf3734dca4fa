import type { IconName } from '@/src/components/ui/Icon';
import { exerciseStrings } from '@/src/strings/exercises';
import type { ColorName } from '@/src/theme/colors';

export type OptionStatus = 'idle' | 'selected' | 'correct' | 'wrong';

type OptionColors = { background: ColorName; border: ColorName; text: ColorName };

export const OPTION_COLORS: Record<OptionStatus, OptionColors> = {
  idle: { background: 'surface', border: 'border', text: 'text' },
  selected: { background: 'primaryContainer', border: 'accent', text: 'onPrimaryContainer' },
  correct: { background: 'successContainer', border: 'success', text: 'onSuccessContainer' },
  wrong: { background: 'errorContainer', border: 'error', text: 'onErrorContainer' },
};

export const RESULT_MARKS: Partial<Record<OptionStatus, { icon: IconName; hint: string }>> = {
  correct: { icon: 'check-circle', hint: exerciseStrings.correctOption },
  wrong: { icon: 'close-circle', hint: exerciseStrings.wrongOption },
};

type ChoiceState = { exercise: { answer: string }; response: string[]; isAnswered: boolean };

export function getOptionStatus(
  option: string,
  { exercise, response, isAnswered }: ChoiceState,
): OptionStatus {
  if (isAnswered && option === exercise.answer) return 'correct';
  if (option !== response[0]) return 'idle';
  return isAnswered ? 'wrong' : 'selected';
}
