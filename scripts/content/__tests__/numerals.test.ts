import { findExplanationId } from '@/scripts/content/language/numberExplanations';
import { parseNumerals } from '@/scripts/content/language/numerals';

test.each([
  ['两', 2],
  ['十四', 14],
  ['四十', 40],
  ['一百零五', 105],
  ['一百五', 150],
  ['四百一十四', 414],
  ['一千五', 1500],
  ['一千零五十', 1050],
  ['两万四', 24_000],
  ['一千两百万', 12_000_000],
  ['幺零零三', 1003],
  ['零点零五', 0.05],
  ['两个半', 2.5],
  ['百分之九十九点二', 99.2],
  ['百分之百', 100],
])('the number %s is %d', (numerals, expectedValue) => {
  expect(parseNumerals(numerals, 'number')).toBe(expectedValue);
});

test.each([
  ['两点', 2, 0],
  ['七点半', 7, 30],
  ['六点一刻', 6, 15],
  ['八点零五分', 8, 5],
  ['十一点五十五', 11, 55],
])('the time %s is hour %d, minute %d', (numerals, hour, minute) => {
  expect(parseNumerals(numerals, 'time')).toBe(hour * 60 + minute);
});

test.each(['', '三五十', '二十三四', '一百两百', '点五', '三点', '一点二十', '三个'])(
  '"%s" is not a number',
  (numerals) => {
    expect(parseNumerals(numerals, 'number')).toBeNaN();
  },
);

test.each([
  ['一千五', 'shortThousand'],
  ['一千零五', 'zero'],
  ['二零幺', 'yao'],
  ['两千', 'liang'],
  ['十四万', 'tenThousand'],
  ['四十', 'fourAndTen'],
  ['三', undefined],
])('the explanation of %s is %s', (numerals, expectedExplanationId) => {
  expect(findExplanationId(numerals, 'number')).toBe(expectedExplanationId);
});

test('the 点 of a time is not explained as a decimal mark', () => {
  expect(findExplanationId('三点二十', 'time')).toBeUndefined();
});
