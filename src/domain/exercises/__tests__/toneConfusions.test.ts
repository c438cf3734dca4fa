import { createAttempts, TONE_FOUR_AS_ONE } from '@/dev/testing/earAttempts';
import { findWord } from '@/src/data/packs';
import {
  CONFUSION_WINDOW_SIZE,
  findMainConfusion,
  getToneConfusions,
} from '@/src/domain/exercises/toneConfusions';

const FOUR_AS_ONE = { expectedTone: 4, selectedTone: 1 } as const;
const TWO_AS_THREE = { expectedTone: 2, selectedTone: 3 } as const;

function getConfusions(...answers: (typeof TONE_FOUR_AS_ONE)[]) {
  return getToneConfusions(createAttempts(answers), findWord);
}

test('a wrong answer gives the expected and the selected tone', () => {
  expect(getConfusions(TONE_FOUR_AS_ONE)).toEqual([FOUR_AS_ONE]);
});

test('only the wrong syllable of a pair counts', () => {
  expect(getConfusions({ ...TONE_FOUR_AS_ONE, wordId: '停机', selectedAnswer: 'tǐng jī' })).toEqual(
    [TWO_AS_THREE],
  );
});

test('an attempt of another category is ignored', () => {
  expect(getConfusions({ ...TONE_FOUR_AS_ONE, category: 'vocab', selectedAnswer: 'tám' })).toEqual(
    [],
  );
});

test('an attempt on an unknown word is ignored', () => {
  expect(getConfusions({ ...TONE_FOUR_AS_ONE, wordId: 'unknown' })).toEqual([]);
});

test('a confusion expires after enough correct answers', () => {
  const correctAnswer = { ...TONE_FOUR_AS_ONE, correct: true, selectedAnswer: undefined };

  expect(
    getConfusions(TONE_FOUR_AS_ONE, ...Array(CONFUSION_WINDOW_SIZE).fill(correctAnswer)),
  ).toEqual([]);
});

test('the main confusion is the most frequent one', () => {
  expect(findMainConfusion([FOUR_AS_ONE, TWO_AS_THREE, TWO_AS_THREE])).toEqual(TWO_AS_THREE);
});

test('a single mistake is not a main confusion', () => {
  expect(findMainConfusion([FOUR_AS_ONE, TWO_AS_THREE])).toBeUndefined();
});
