import { range } from 'es-toolkit';

import type { Seed } from '@/dev/seedStorage';
import { getNumberLevels } from '@/src/data/supplements';
import { EAR_DRILL_LENGTH, type EarSkill, getExerciseIdPrefix } from '@/src/domain/earTraining';
import { createProgress } from '@/src/domain/progress';
import type { Attempt } from '@/src/domain/records';
import { toTimestamp } from '@/src/domain/timestamp';

type AttemptFields = Omit<Attempt, 'id' | 'at'>;

/** 四 is sì, so this answer mistakes tone 4 for tone 1. */
export const TONE_FOUR_AS_ONE: AttemptFields = {
  exerciseId: 'tone:oneFour:四',
  category: 'tone',
  correct: false,
  wordId: '四',
  selectedAnswer: 'sī',
};

/** Returns attempts one second apart, in the given order, that end before `nowMs`. */
export function createAttempts(answers: AttemptFields[], nowMs = Date.now()): Attempt[] {
  return answers.map((answer, index) => ({
    ...answer,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    at: toTimestamp(nowMs - (answers.length - index) * 1000),
  }));
}

export function createAttemptSeed(answers: AttemptFields[], nowMs?: number): Seed {
  return createProgress({ attempts: createAttempts(answers, nowMs) });
}

/** Returns the answers of one drill, of which the first `correctCount` are correct. */
export function createDrillAnswers(
  skill: EarSkill,
  levelId: string,
  correctCount: number,
): AttemptFields[] {
  return range(EAR_DRILL_LENGTH).map((index) => ({
    exerciseId: getExerciseIdPrefix(skill, levelId) + index,
    category: skill === 'tone' ? 'tone' : 'listening',
    correct: index < correctCount,
  }));
}

/** Returns a level's exercise with `answer`, and past answers that make it the drill's first. */
export function getNumberScenario(levelId: string, answer: string) {
  const level = getNumberLevels().find(({ id }) => id === levelId)!;
  const exerciseIndex = level.exercises.findIndex((exercise) => exercise.answer === answer);
  if (exerciseIndex < 0 || exerciseIndex > level.exercises.length - EAR_DRILL_LENGTH) {
    throw new Error(`No drill of levelId "${levelId}" can start with answer "${answer}"`);
  }
  const answers = level.exercises
    .filter((_, index) => index < exerciseIndex || index >= exerciseIndex + EAR_DRILL_LENGTH)
    .map(({ id, category }): AttemptFields => ({ exerciseId: id, category, correct: true }));
  const rowName = `${level.titleVi}, ${level.descriptionVi}`;
  return { exercise: level.exercises[exerciseIndex]!, rowName, answers };
}
