import { getNumberLevels, getPhraseGroups } from '@/src/data/supplements';
import { EAR_DRILL_LENGTH } from '@/src/domain/earTraining';
import { isCorrectResponse } from '@/src/domain/exercises/grading';
import { appendKey } from '@/src/domain/exercises/numberEntry';

const phrases = getPhraseGroups().flatMap((group) => group.phrases);
const exercises = getNumberLevels().flatMap((level) => level.exercises);

test('there are at least 60 urgent phrases', () => {
  expect(phrases.length).toBeGreaterThanOrEqual(60);
});

test('every urgent phrase has a Vietnamese-style reading', () => {
  expect(phrases.filter((phrase) => !phrase.viReading)).toEqual([]);
});

test('there are at least 150 number exercises', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(150);
});

test('every number level fills a drill', () => {
  expect(getNumberLevels().filter((level) => level.exercises.length < EAR_DRILL_LENGTH)).toEqual(
    [],
  );
});

test('every displayed answer is correct when it is typed on the keypad', () => {
  const failingExercises = exercises.filter((exercise) => {
    const entry = [...exercise.answer].reduce(
      (text, key) => appendKey(text, key, exercise.format),
      '',
    );
    return !isCorrectResponse(exercise, [entry]);
  });
  expect(failingExercises).toEqual([]);
});

test.each(['两', '幺', '万', '十四', '四十', '一千五'])(
  'an exercise has %s and explains it',
  (hanzi) => {
    expect(
      exercises.some(
        ({ subject, noteVi }) => subject.hanzi.includes(hanzi) && noteVi?.includes(hanzi),
      ),
    ).toBe(true);
  },
);
