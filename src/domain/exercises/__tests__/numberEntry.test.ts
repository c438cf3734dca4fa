import type { NumberFormat } from '@/src/domain/exercises/exercise';
import { appendKey, formatEntry, parseEntry } from '@/src/domain/exercises/numberEntry';

function typeKeys(keys: string, format: NumberFormat) {
  return [...keys].reduce((entry, key) => appendKey(entry, key, format), '');
}

test.each(['0,5', '0.5', '0.50', '00,500'])('%s means only one half', (entry) => {
  expect(parseEntry(entry, 'number')).toEqual([0.5]);
});

test.each(['1.500', '1,500'])('%s can be a decimal or a grouped integer', (entry) => {
  expect(parseEntry(entry, 'number')).toEqual([1.5, 1500]);
});

test('an entry with two grouping marks is an integer', () => {
  expect(parseEntry('5.800.000', 'number')).toEqual([5_800_000]);
});

test('an entry with two decimal marks has no value', () => {
  expect(parseEntry('1,2,3', 'number')).toEqual([]);
});

test.each(['8:05', '08:05', '805', '0805', '8:5'])('%s is five past eight', (entry) => {
  expect(parseEntry(entry, 'time')).toEqual([8 * 60 + 5]);
});

test.each(['8', '08', '8:', '800'])('%s is eight o’clock', (entry) => {
  expect(parseEntry(entry, 'time')).toEqual([8 * 60]);
});

test('minutes over 59 do not carry into the hour', () => {
  expect(parseEntry('7:65', 'time')).toEqual([]);
});

test('a time typed without a colon is shown with one', () => {
  expect(formatEntry('1155', 'time')).toBe('11:55');
});

test('a leading decimal mark gets a zero', () => {
  expect(typeKeys(',5', 'number')).toBe('0,5');
});

test('a mark directly after another is ignored', () => {
  expect(typeKeys('1,.5', 'number')).toBe('1,5');
});

test('a number stops at ten characters', () => {
  expect(typeKeys('123456789012', 'number')).toBe('1234567890');
});

test.each([
  ['11555', '1155'],
  [':8::305', '8:30'],
])('the keys %s give the time %s', (keys, expectedEntry) => {
  expect(typeKeys(keys, 'time')).toBe(expectedEntry);
});
