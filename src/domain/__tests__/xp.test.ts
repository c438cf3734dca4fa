import { calculateTotalXp, getDailyGoalXp, getExerciseXp, getLessonBonusXp } from '@/src/domain/xp';

test.each([
  { correct: true, isRetry: false, expectedXp: 10 },
  { correct: true, isRetry: true, expectedXp: 5 },
  { correct: false, isRetry: false, expectedXp: 0 },
  { correct: false, isRetry: true, expectedXp: 0 },
])('an answer with correct=$correct, isRetry=$isRetry earns $expectedXp XP', (row) => {
  expect(getExerciseXp(row.correct, row.isRetry)).toBe(row.expectedXp);
});

test.each([
  [1, 30],
  [0.9, 20],
  [null, 20],
])('a lesson with accuracy %p earns a bonus of %i XP', (accuracy, expectedXp) => {
  expect(getLessonBonusXp(accuracy)).toBe(expectedXp);
});

test('the daily goal is 10 XP per minute', () => {
  expect([5, 10].map(getDailyGoalXp)).toEqual([50, 100]);
});

test('the total is the sum of all days', () => {
  expect(calculateTotalXp({ '2027-01-08': 120, '2027-01-09': 4 })).toBe(124);
});
