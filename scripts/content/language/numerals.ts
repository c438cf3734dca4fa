import type { NumberFormat } from '@/src/domain/exercises/exercise';
import { toMinuteOfDay } from '@/src/domain/exercises/numberEntry';

// The parsers return NaN for text that is not a well-formed numeral.

// prettier-ignore
const DIGITS: Record<string, number> = {
  零: 0, 一: 1, 幺: 1, 二: 2, 两: 2, 三: 3, 四: 4, 五: 5, 六: 6, 七: 7, 八: 8, 九: 9,
};

const MULTIPLIERS = [
  ['万', 10_000],
  ['千', 1000],
  ['百', 100],
  ['十', 10],
] as const;

const NAMED_MINUTES: Record<string, number> = { '': 0, 半: 30, 一刻: 15, 三刻: 45 };

function toDigits(numerals: string): string {
  return [...numerals].map((character) => DIGITS[character] ?? character).join('');
}

function parseInteger(numerals: string): number {
  const largest = MULTIPLIERS.find(([character]) => numerals.includes(character));
  if (!largest) return numerals ? Number(toDigits(numerals)) : NaN;

  const [character, multiplier] = largest;
  const index = numerals.indexOf(character);
  const factor = index === 0 ? 1 : parseInteger(numerals.slice(0, index));
  const remainder = parseRemainder(numerals.slice(index + 1), multiplier);
  const isWellFormed = remainder < multiplier && (factor < 10 || character === '万');
  return isWellFormed ? factor * multiplier + remainder : NaN;
}

/** A lone digit after a multiplier has the next lower order of magnitude: 一千五 is 1500. */
function parseRemainder(numerals: string, multiplier: number): number {
  if (numerals === '') return 0;
  return parseInteger(numerals) * (numerals.length === 1 ? multiplier / 10 : 1);
}

function parseNumber(numerals: string): number {
  if (numerals.endsWith('个半')) return parseInteger(numerals.slice(0, -2)) + 0.5;
  const [, integer = numerals, fraction = ''] = /^(.+?)点(.+)$/.exec(numerals) ?? [];
  return Number(`${parseInteger(integer)}.${toDigits(fraction)}`);
}

function parseTime(numerals: string): number {
  const [, hour = '', minute = ''] = /^(.+?)点(.*?)分?$/.exec(numerals) ?? [];
  return toMinuteOfDay(parseInteger(hour), NAMED_MINUTES[minute] ?? parseInteger(minute));
}

/** Returns the value of Chinese `numerals`; a time is in minutes from midnight. */
export function parseNumerals(numerals: string, format: NumberFormat): number {
  return format === 'time' ? parseTime(numerals) : parseNumber(numerals.replace(/^百分之/, ''));
}
