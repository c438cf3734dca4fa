import { addDays, toLocalDate } from '@/src/domain/localDate';

test.each([
  ['2027-01-09T23:59:59+07:00', '2027-01-09'],
  ['2027-01-10T00:00:00+07:00', '2027-01-10'],
])('the local date of %s is %s', (time, expectedDate) => {
  expect(toLocalDate(Date.parse(time))).toBe(expectedDate);
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});
