import { z } from 'zod';

import type { Dialogue, Lesson } from '@/src/domain/course';
import { outcomeSchema } from '@/src/domain/exercises/session';

/** The saved position in an unfinished lesson. */
export const lessonSessionSchema = z.object({
  lessonId: z.string(),
  contentVersion: z.int(),
  /** Index into `getLessonSteps()`. One past the last step means the exercises. */
  stepIndex: z.int().min(0),
  outcomes: z.array(outcomeSchema),
});
export type LessonSession = z.infer<typeof lessonSessionSchema>;

export type LessonStep =
  | { type: 'word'; wordId: string; wordIndex: number }
  | { type: 'tip' }
  | { type: 'dialogue'; lineIndex: number };

/** Returns the steps that come before the exercises. */
export function getLessonSteps(lesson: Lesson, dialogue: Dialogue): LessonStep[] {
  return [
    ...lesson.wordIds.map((wordId, wordIndex): LessonStep => ({ type: 'word', wordId, wordIndex })),
    { type: 'tip' },
    ...dialogue.lines.map((_, lineIndex): LessonStep => ({ type: 'dialogue', lineIndex })),
  ];
}

/** Returns `savedSession`, or a new session if there is none or the lesson has changed since. */
export function resumeLessonSession(lesson: Lesson, savedSession?: LessonSession): LessonSession {
  if (savedSession?.contentVersion === lesson.contentVersion) return savedSession;
  return { lessonId: lesson.id, contentVersion: lesson.contentVersion, stepIndex: 0, outcomes: [] };
}
