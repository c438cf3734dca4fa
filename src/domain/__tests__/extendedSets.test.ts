import { getDailySets, getSetKey } from '@/src/domain/extendedSets';
import type { Attempt } from '@/src/domain/records';

const defaults = { today: '2027-01-13', adsRemoved: false, unlockedSetIds: [], attempts: [] };

function getOpenSetIds(overrides = {}) {
  return getDailySets({ ...defaults, ...overrides })
    .filter(({ isLocked }) => !isLocked)
    .map(({ id }) => id);
}

function createSetAttempt(date: string, time: string, correct: boolean): Attempt {
  const at = `${date}T${time}:00.000Z`;
  return { id: at, exerciseId: `${getSetKey('mixed', date)}-1`, category: 'vocab', correct, at };
}

test('only the first set is free', () => {
  expect(getOpenSetIds()).toEqual(['mixed']);
});

test('an unlock opens only its own set', () => {
  expect(getOpenSetIds({ unlockedSetIds: ['tones'] })).toEqual(['mixed', 'tones']);
});

test('the plan opens all five sets', () => {
  expect(getOpenSetIds({ adsRemoved: true })).toHaveLength(5);
});

test('a replayed exercise counts once, with its latest result', () => {
  const attempts = [
    createSetAttempt('2027-01-13', '02:00', false),
    createSetAttempt('2027-01-13', '03:00', true),
  ];
  expect(getDailySets({ ...defaults, attempts })[0]).toMatchObject({
    answeredCount: 1,
    correctCount: 1,
  });
});

test('yesterday’s answers do not count for today’s set', () => {
  const attempts = [createSetAttempt('2027-01-12', '02:00', true)];
  expect(getDailySets({ ...defaults, attempts })[0]?.answeredCount).toBe(0);
});
