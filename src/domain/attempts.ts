import { maxBy } from 'es-toolkit';

import { CATEGORIES, type Category } from '@/src/domain/exercises/exercise';
import type { Attempt } from '@/src/domain/records';
import { DAY_MS, toTimestamp } from '@/src/domain/timestamp';

export const ERROR_RATE_WINDOW_DAYS = 30;
const MIN_ATTEMPT_COUNT = 5;

/** `errorRate` is from 0 to 1, or null if the category has too few attempts. */
export type CategoryErrorRate = { category: Category; errorRate: number | null };

export function calculateErrorRates(attempts: Attempt[], nowMs: number): CategoryErrorRate[] {
  const cutoff = toTimestamp(nowMs - ERROR_RATE_WINDOW_DAYS * DAY_MS);
  const recentAttempts = attempts.filter(({ at }) => at >= cutoff);

  return CATEGORIES.map((category) => {
    const categoryAttempts = recentAttempts.filter((attempt) => attempt.category === category);
    if (categoryAttempts.length < MIN_ATTEMPT_COUNT) return { category, errorRate: null };
    const wrongCount = categoryAttempts.filter(({ correct }) => !correct).length;
    return { category, errorRate: wrongCount / categoryAttempts.length };
  });
}

/** Returns the category with the highest error rate, or undefined if no rate is above 0. */
export function findWeakestCategory(errorRates: CategoryErrorRate[]): Category | undefined {
  const highest = maxBy(errorRates, ({ errorRate }) => errorRate ?? 0);
  return highest?.errorRate ? highest.category : undefined;
}

/** Returns the latest attempt for each distinct value of `field`. */
export function getLatestAttempts(attempts: Attempt[], field: 'wordId' | 'exerciseId'): Attempt[] {
  const latestAttempts = new Map<string | undefined, Attempt>();
  for (const attempt of attempts) {
    const latest = latestAttempts.get(attempt[field]);
    if (!latest || attempt.at >= latest.at) latestAttempts.set(attempt[field], attempt);
  }
  return [...latestAttempts.values()];
}

/** Returns the words whose latest attempt in `category` was wrong. */
export function getWeakWordIds(attempts: Attempt[], category: Category): string[] {
  const categoryAttempts = attempts.filter((attempt) => attempt.category === category);
  return getLatestAttempts(categoryAttempts, 'wordId').flatMap(({ wordId, correct }) =>
    wordId && !correct ? [wordId] : [],
  );
}
