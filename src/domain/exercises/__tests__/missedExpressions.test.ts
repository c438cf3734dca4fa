import { getTestLesson } from '@/dev/testing/testLesson';
import { getMissedExpressions } from '@/src/domain/exercises/missedExpressions';

const { getExercise } = getTestLesson('basics');
const meaning = getExercise('meaning');
const match = getExercise('match');

test('a wrong first try is missed, even after a correct retry', () => {
  expect(getMissedExpressions([meaning], ['wrong', 'correct'])).toEqual([meaning.subject]);
});

test.each(['correct', 'skipped'] as const)('a %s exercise is not missed', (outcome) => {
  expect(getMissedExpressions([meaning], [outcome])).toEqual([]);
});

test('a wrong match lists all of its words', () => {
  expect(getMissedExpressions([match], ['wrong'])).toEqual(match.pairExpressions);
});

test('a word that is missed twice is listed once', () => {
  expect(getMissedExpressions([meaning, meaning], ['wrong', 'wrong'])).toHaveLength(1);
});
