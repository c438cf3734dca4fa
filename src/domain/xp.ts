import { sum } from 'es-toolkit';

import type { XpByDay } from '@/src/domain/progress';

export const CARD_REVIEW_XP = 2;

const FIRST_TRY_XP = 10;
const RETRY_XP = 5;
const LESSON_COMPLETION_XP = 20;
const PERFECT_LESSON_XP = 10;
const GOAL_XP_PER_MINUTE = 10;

export function getExerciseXp(correct: boolean, isRetry: boolean): number {
  if (!correct) return 0;
  return isRetry ? RETRY_XP : FIRST_TRY_XP;
}

/** `accuracy` is from 0 to 1, or null if every exercise was skipped. */
export function getLessonBonusXp(accuracy: number | null): number {
  return LESSON_COMPLETION_XP + (accuracy === 1 ? PERFECT_LESSON_XP : 0);
}

export function getDailyGoalXp(dailyGoalMin: number): number {
  return dailyGoalMin * GOAL_XP_PER_MINUTE;
}

export function calculateTotalXp(xpByDay: XpByDay): number {
  return sum(Object.values(xpByDay));
}
