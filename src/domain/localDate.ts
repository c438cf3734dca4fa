import dayjs from 'dayjs';
import { z } from 'zod';

import { DAY_MS } from '@/src/domain/timestamp';

/** A date in the device's calendar, such as `2027-01-09`. String order is date order. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function toLocalDate(timeMs: number): LocalDate {
  return dayjs(timeMs).format(LOCAL_DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Returns the calendar days from 1970-01-01 to `date`, whatever the time zone. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}
