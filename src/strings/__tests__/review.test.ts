import { reviewStrings } from '@/src/strings/review';

test.each([
  [10 / 1440, '10 phút'],
  [59.7 / 1440, '1 giờ'],
  [0.99, '1 ngày'],
  [37.5, '38 ngày'],
  [94, '3 tháng'],
  [548, '1,5 năm'],
  [36_500, '100 năm'],
])('an interval of %d days reads %j', (intervalDays, expectedText) => {
  expect(reviewStrings.interval(intervalDays)).toBe(expectedText);
});

test.each([
  ['2027-01-13T23:55', '23:55 hôm nay'],
  ['2027-01-14T00:05', '00:05 ngày mai'],
  ['2027-01-19T09:00', '09:00 ngày 19/1'],
  ['2028-01-13T09:00', '09:00 ngày 13/1/2028'],
])('late on 2027-01-13, the local due time %s reads %j', (dueTime, expectedText) => {
  const text = reviewStrings.cardDue(Date.parse(dueTime), Date.parse('2027-01-13T23:50'));

  expect(text).toBe(`Ôn lại lúc ${expectedText}`);
});
