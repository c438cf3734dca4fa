import type { NumberFormat } from '@/src/domain/exercises/exercise';

const MAX_NUMBER_LENGTH = 10;
const SEPARATOR_PATTERN = /[.,:]/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const PARTIAL_TIME_PATTERN = /^(\d{1,4}|\d{1,2}:\d{0,2})$/;

/** Returns `entry` with `key` appended, or unchanged if the result could not be valid. */
export function appendKey(entry: string, key: string, format: NumberFormat): string {
  if (format === 'time') return PARTIAL_TIME_PATTERN.test(entry + key) ? entry + key : entry;
  if (entry.length >= MAX_NUMBER_LENGTH) return entry;
  if (!SEPARATOR_PATTERN.test(key)) return entry + key;
  return SEPARATOR_PATTERN.test(entry.slice(-1)) ? entry : (entry || '0') + key;
}

/** Inserts the colon that a time was typed without: `830` becomes `8:30`. */
export function formatEntry(entry: string, format: NumberFormat): string {
  return format === 'time' ? entry.replace(/^(\d{1,2})(\d{2})$/, '$1:$2') : entry;
}

export function toMinuteOfDay(hour: number, minute: number): number {
  return hour * 60 + minute;
}

/**
 * Returns every value that `entry` can mean; a time is in minutes from midnight. A comma and a
 * point are both decimal and grouping marks, so `1.500` is 1.5 or 1500.
 */
export function parseEntry(entry: string, format: NumberFormat): number[] {
  if (format === 'time') {
    const [hour = 0, minute = 0] = formatEntry(entry, format).split(':').map(Number);
    return minute < 60 ? [toMinuteOfDay(hour, minute)] : [];
  }
  const values = [Number(entry.replace(',', '.'))];
  if (GROUPED_INTEGER_PATTERN.test(entry)) values.push(Number(entry.replace(/[.,]/g, '')));
  return values.filter(Number.isFinite);
}
