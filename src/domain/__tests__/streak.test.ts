import { calculateLongestStreak, calculateStreak } from '@/src/domain/streak';

const TODAY = '2028-03-01';

describe('calculateStreak', () => {
  test.each([
    ['is 0 without XP', {}, 0],
    ['counts today from 10 XP', { [TODAY]: 10 }, 1],
    ['runs across a leap day', { '2028-02-28': 10, '2028-02-29': 10, [TODAY]: 10 }, 3],
    ['ends yesterday while today has under 10 XP', { '2028-02-29': 50, [TODAY]: 9 }, 1],
    ['restarts after a day under 10 XP', { '2028-02-28': 50, '2028-02-29': 9, [TODAY]: 10 }, 1],
    ['is 0 after a missed day', { '2028-02-28': 50 }, 0],
    ['ignores future dates', { [TODAY]: 10, '2028-03-02': 10 }, 1],
  ])('%s', (_, xpByDay, expectedStreak) => {
    expect(calculateStreak(xpByDay, TODAY)).toBe(expectedStreak);
  });
});

describe('calculateLongestStreak', () => {
  test.each([
    ['is 0 without XP', {}, 0],
    ['finds a run that has ended', { [TODAY]: 10, '2028-01-01': 10, '2027-12-31': 10 }, 2],
    ['ignores future dates', { [TODAY]: 10, '2028-03-02': 10 }, 1],
  ])('%s', (_, xpByDay, expectedStreak) => {
    expect(calculateLongestStreak(xpByDay, TODAY)).toBe(expectedStreak);
  });
});
