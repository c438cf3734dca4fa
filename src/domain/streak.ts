import { type LocalDate, toDayNumber } from '@/src/domain/localDate';
import type { XpByDay } from '@/src/domain/progress';

export const STREAK_MIN_XP = 10;

/** Returns the day numbers, up to `today`, that count toward a streak. */
function getActiveDays(xpByDay: XpByDay, today: LocalDate): Set<number> {
  const activeDates = Object.keys(xpByDay).filter(
    (date) => date <= today && (xpByDay[date] ?? 0) >= STREAK_MIN_XP,
  );
  return new Set(activeDates.map(toDayNumber));
}

function countConsecutiveDays(activeDays: Set<number>, lastDay: number): number {
  let dayCount = 0;
  while (activeDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

/** Returns the length of the run of active days that ends today or yesterday. */
export function calculateStreak(xpByDay: XpByDay, today: LocalDate): number {
  const activeDays = getActiveDays(xpByDay, today);
  const currentDay = toDayNumber(today);
  return countConsecutiveDays(activeDays, activeDays.has(currentDay) ? currentDay : currentDay - 1);
}

export function calculateLongestStreak(xpByDay: XpByDay, today: LocalDate): number {
  const activeDays = getActiveDays(xpByDay, today);
  const runLengths = [...activeDays]
    .filter((day) => !activeDays.has(day + 1))
    .map((lastDay) => countConsecutiveDays(activeDays, lastDay));
  return Math.max(0, ...runLengths);
}
