import { setTimeOfDay, toTimeOfDay } from '@/src/domain/timeOfDay';

const TIME_MS = Date.parse('2027-01-13T06:05:30+07:00');

test('toTimeOfDay pads the local hour and minute', () => {
  expect(toTimeOfDay(TIME_MS)).toBe('06:05');
});

test('setTimeOfDay gives the start of that minute on the same local date', () => {
  expect(setTimeOfDay(TIME_MS, '20:45')).toBe(Date.parse('2027-01-13T20:45:00+07:00'));
});
