import {
  calculateAccuracy,
  calculateRunXp,
  countFinishedExercises,
  getExerciseQueue,
  isRunComplete,
} from '@/src/domain/exercises/session';

test('a wrong exercise returns at the end of the queue', () => {
  expect(getExerciseQueue(['first', 'second'], ['wrong'])).toEqual([
    { exercise: 'first', isRetry: false },
    { exercise: 'second', isRetry: false },
    { exercise: 'first', isRetry: true },
  ]);
});

test('a wrong retry does not return again', () => {
  expect(getExerciseQueue(['first'], ['wrong', 'wrong'])).toHaveLength(2);
});

test('a skipped exercise does not return', () => {
  expect(getExerciseQueue(['first'], ['skipped'])).toHaveLength(1);
});

test('a run is complete only after its retries', () => {
  expect(isRunComplete(2, ['wrong', 'correct'])).toBe(false);
  expect(isRunComplete(2, ['wrong', 'correct', 'wrong'])).toBe(true);
});

test('accuracy counts first tries only', () => {
  expect(calculateAccuracy(2, ['wrong', 'correct', 'correct'])).toBe(0.5);
});

test('a skipped exercise leaves the denominator of accuracy', () => {
  expect(calculateAccuracy(2, ['skipped', 'correct'])).toBe(1);
});

test('accuracy is null when every exercise was skipped', () => {
  expect(calculateAccuracy(2, ['skipped', 'skipped'])).toBeNull();
});

test('a run earns 10 XP per correct first try and 5 XP per correct retry', () => {
  expect(calculateRunXp(3, ['correct', 'wrong', 'skipped', 'correct'])).toBe(15);
});

test('an exercise that awaits its retry is not finished', () => {
  expect(countFinishedExercises(3, ['correct', 'wrong'])).toBe(1);
});
