import { z } from 'zod';

import { categorySchema } from '@/src/domain/exercises/exercise';
import { localDateSchema } from '@/src/domain/localDate';
import { storedSettingsSchema } from '@/src/domain/settings';
import { timestampSchema } from '@/src/domain/timestamp';

export const cardSchema = z.object({
  wordId: z.string(),
  due: timestampSchema,
  intervalDays: z.number().nonnegative(),
  ease: z.number().positive(),
  reps: z.int(),
  lapses: z.int(),
  state: z.enum(['new', 'learning', 'review', 'relearning']),
  lastReviewedAt: timestampSchema.optional(),
});
export type Card = z.infer<typeof cardSchema>;

/** In ascending order: a lesson's status never goes back. */
export const LESSON_STATUSES = ['new', 'inProgress', 'done'] as const;

export const lessonProgressSchema = z.object({
  lessonId: z.string(),
  status: z.enum(LESSON_STATUSES),
  bestAccuracy: z.number().min(0).max(1),
  completedAt: timestampSchema.optional(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const attemptSchema = z.object({
  id: z.string(),
  exerciseId: z.string(),
  category: categorySchema,
  correct: z.boolean(),
  at: timestampSchema,
  wordId: z.string().optional(),
  selectedAnswer: z.string().optional(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const xpDaySchema = z.object({ date: localDateSchema, xp: z.int().nonnegative() });
export type XpDay = z.infer<typeof xpDaySchema>;

const earnedBadgeSchema = z.object({ id: z.string(), earnedAt: timestampSchema });
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

const extendedUnlockSchema = z.object({ setId: z.string(), date: localDateSchema });

export const profileSchema = z.object({
  settings: storedSettingsSchema,
  settingsUpdatedAt: timestampSchema,
  badges: z.array(earnedBadgeSchema),
  extendedUnlocks: z.array(extendedUnlockSchema),
});
export type Profile = z.infer<typeof profileSchema>;

/** Any number of records of each type: the shape of a change, a push and a pull. */
export const recordSetSchema = z.object({
  profile: profileSchema.optional(),
  xpByDay: z.array(xpDaySchema),
  cards: z.array(cardSchema),
  lessonProgress: z.array(lessonProgressSchema),
  attempts: z.array(attemptSchema),
});
export type RecordSet = z.infer<typeof recordSetSchema>;
export type RecordType = keyof RecordSet;
