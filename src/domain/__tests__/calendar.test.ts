import { compact } from 'es-toolkit';

import { getMonthStart, getMonthWeeks, getWeekXp } from '@/src/domain/calendar';

test.each(['2026-12-28', '2027-01-01', '2027-01-03'])(
  'the week of %s starts on Monday 2026-12-28',
  (date) => {
    expect(getWeekXp({}, date)[0]?.date).toBe('2026-12-28');
  },
);

test('a week lists 0 XP for the days without a record', () => {
  const week = getWeekXp({ '2027-01-10': 90, '2027-01-12': 40 }, '2027-01-13');
  expect(week.map(({ xp }) => xp)).toEqual([0, 40, 0, 0, 0, 0, 0]);
});

test.each([
  { date: '2027-03-31', expected: '2027-02-01' },
  { date: '2027-01-13', expected: '2026-12-01' },
])('the month before $date starts on $expected', ({ date, expected }) => {
  expect(getMonthStart(date, -1)).toBe(expected);
});

test.each([
  { monthStart: '2027-02-01', expectedIndex: 0 },
  { monthStart: '2027-01-01', expectedIndex: 4 },
  { monthStart: '2027-08-01', expectedIndex: 6 },
])('$monthStart is in column $expectedIndex', ({ monthStart, expectedIndex }) => {
  expect(getMonthWeeks(monthStart)[0]?.indexOf(monthStart)).toBe(expectedIndex);
});

test('every week of a month has seven cells', () => {
  expect(getMonthWeeks('2027-08-01').map((week) => week.length)).toEqual([7, 7, 7, 7, 7, 7]);
});

test('February of a leap year has 29 days', () => {
  expect(compact(getMonthWeeks('2028-02-01').flat())).toHaveLength(29);
});
