import { z } from 'zod';

import { expressionSchema } from '@/src/domain/course';
import { numberExerciseSchema } from '@/src/domain/exercises/exercise';
import type { Attempt } from '@/src/domain/records';

export const EAR_DRILL_LENGTH = 10;
export const PASSING_CORRECT_COUNT = 8;

export const EAR_SKILLS = ['number', 'tone'] as const;
export type EarSkill = (typeof EAR_SKILLS)[number];

const levelSchema = z.object({ id: z.string(), titleVi: z.string(), descriptionVi: z.string() });
export type Level = z.infer<typeof levelSchema>;

export const numberLevelSchema = levelSchema.extend({ exercises: z.array(numberExerciseSchema) });
export type NumberLevel = z.infer<typeof numberLevelSchema>;

const explanationSchema = z.object({ titleVi: z.string(), textVi: z.string() });

export const primerSectionSchema = explanationSchema.extend({
  examples: z.array(explanationSchema.extend({ word: expressionSchema })),
  /** Words that differ in one sound. */
  pairs: z.array(z.array(expressionSchema)),
});
export type PrimerSection = z.infer<typeof primerSectionSchema>;

/** An exercise ID starts with this prefix, so that an attempt identifies its level. */
export function getExerciseIdPrefix(skill: EarSkill, levelId: string): string {
  return `${skill}:${levelId}:`;
}

export type LevelScore = { attemptCount: number; correctCount: number; isPassed: boolean };

/** Scores a level by its last `EAR_DRILL_LENGTH` attempts. `attempts` is in chronological order. */
export function calculateLevelScore(
  skill: EarSkill,
  levelId: string,
  attempts: readonly Attempt[],
): LevelScore {
  const prefix = getExerciseIdPrefix(skill, levelId);
  const recentAttempts = attempts
    .filter(({ exerciseId }) => exerciseId.startsWith(prefix))
    .slice(-EAR_DRILL_LENGTH);
  const correctCount = recentAttempts.filter((attempt) => attempt.correct).length;
  return {
    attemptCount: recentAttempts.length,
    correctCount,
    isPassed: correctCount >= PASSING_CORRECT_COUNT,
  };
}

/** Returns the index of the first level that is not passed, else of the lowest score. */
export function getNextLevelIndex(scores: readonly LevelScore[]): number {
  const firstOpenIndex = scores.findIndex((score) => !score.isPassed);
  if (firstOpenIndex >= 0) return firstOpenIndex;
  const correctCounts = scores.map((score) => score.correctCount);
  return correctCounts.lastIndexOf(Math.min(...correctCounts));
}
