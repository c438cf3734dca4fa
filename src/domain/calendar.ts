import dayjs from 'dayjs';
import { chunk, range } from 'es-toolkit';

import { addDays, type LocalDate, toLocalDate } from '@/src/domain/localDate';
import type { XpByDay } from '@/src/domain/progress';
import type { XpDay } from '@/src/domain/records';

export const DAYS_PER_WEEK = 7;

/** Returns 0 for Monday, up to 6 for Sunday. */
function getWeekdayIndex(date: LocalDate): number {
  return (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns the XP of each day, Monday to Sunday, of the week that contains `dateInWeek`. */
export function getWeekXp(xpByDay: XpByDay, dateInWeek: LocalDate): XpDay[] {
  const monday = addDays(dateInWeek, -getWeekdayIndex(dateInWeek));
  return range(DAYS_PER_WEEK).map((weekdayIndex) => {
    const date = addDays(monday, weekdayIndex);
    return { date, xp: xpByDay[date] ?? 0 };
  });
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset: number): LocalDate {
  return toLocalDate(dayjs(date).startOf('month').add(monthOffset, 'month').valueOf());
}

/** Returns the weeks of a month, Monday to Sunday, with null for the days of other months. */
export function getMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const dayCount = dayjs(monthStart).daysInMonth();
  const firstCellIndex = getWeekdayIndex(monthStart);
  const weekCount = Math.ceil((firstCellIndex + dayCount) / DAYS_PER_WEEK);
  const cells = range(weekCount * DAYS_PER_WEEK).map((cellIndex) => {
    const dayIndex = cellIndex - firstCellIndex;
    return dayIndex >= 0 && dayIndex < dayCount ? addDays(monthStart, dayIndex) : null;
  });
  return chunk(cells, DAYS_PER_WEEK);
}
