import type { Expression } from '@/src/domain/course';
import type { Exercise, ExerciseOfType } from '@/src/domain/exercises/exercise';
import { getTone } from '@/src/domain/pinyin/tone';

/** A control to tap, by role and accessible name, optionally inside the view with `testId`. */
export type Tap = { role: 'button' | 'radio'; name: string; testId?: string };

const CHECK_TAP: Tap = { role: 'button', name: 'Kiểm tra' };

const KEY_NAMES: Record<string, string> = { ',': 'Dấu phẩy', '.': 'Dấu chấm', ':': 'Dấu hai chấm' };

/** Returns the accessible names of the keypad keys that type `entry`. */
export function getKeyNames(entry: string): string[] {
  return [...entry].map((key) => KEY_NAMES[key] ?? key);
}

export function getTileName(expressions: Expression[], hanzi: string): string {
  return `${hanzi}, ${expressions.find((expression) => expression.hanzi === hanzi)?.pinyin}`;
}

function getOption({ options, answer }: { options: string[]; answer: string }, isCorrect: boolean) {
  return options.find((option) => (option === answer) === isCorrect) ?? answer;
}

function getMatchTaps(exercise: ExerciseOfType<'match'>, isCorrect: boolean): Tap[] {
  return exercise.pairs.flatMap(([hanzi, answer], index) => {
    const wrongMeaning = getOption({ options: exercise.options, answer }, false);
    const meanings = isCorrect || index > 0 ? [answer] : [wrongMeaning, answer];
    return meanings.flatMap((meaning): Tap[] => [
      { role: 'button', name: getTileName(exercise.pairExpressions, hanzi) },
      { role: 'button', name: meaning },
    ]);
  });
}

/** Returns the taps that answer `exercise`. Jest and Playwright both play them. */
export function getAnswerTaps(exercise: Exercise, isCorrect: boolean): Tap[] {
  switch (exercise.type) {
    case 'match':
      return getMatchTaps(exercise, isCorrect);
    case 'order': {
      const tiles = isCorrect ? exercise.answer : [...exercise.answer].reverse();
      const names = tiles.map((hanzi) => getTileName(exercise.optionExpressions, hanzi));
      return [
        ...names.map((name): Tap => ({ role: 'button', name, testId: 'bank-tiles' })),
        CHECK_TAP,
      ];
    }
    case 'fillBlank': {
      const name = getTileName(exercise.optionExpressions, getOption(exercise, isCorrect));
      return [{ role: 'radio', name }, CHECK_TAP];
    }
    case 'number': {
      const names = getKeyNames(isCorrect ? exercise.answer : '0');
      return [...names.map((name): Tap => ({ role: 'button', name })), CHECK_TAP];
    }
    case 'tone': {
      const tones = getOption(exercise, isCorrect).split(' ').map(getTone);
      return [{ role: 'radio', name: `Thanh ${tones.join(' + ')}` }, CHECK_TAP];
    }
    default:
      return [{ role: 'radio', name: getOption(exercise, isCorrect) }, CHECK_TAP];
  }
}
