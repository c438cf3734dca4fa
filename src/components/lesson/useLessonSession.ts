import { useState } from 'react';

import type { Lesson } from '@/src/domain/course';
import { calculateAccuracy, type Outcome } from '@/src/domain/exercises/session';
import { type LessonSession, resumeLessonSession } from '@/src/domain/lessonSession';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { completeLesson, type LessonResult, saveLessonSession } from '@/src/store/actions';
import { selectLessonSession } from '@/src/store/selectors';

/** Resumes `lesson` at its saved step and stores each change. */
export function useLessonSession(lesson: Lesson) {
  const dispatch = useAppDispatch();
  const savedSession = useAppSelector((state) => selectLessonSession(state, lesson.id));
  const [session, setSession] = useState(() => resumeLessonSession(lesson, savedSession));
  const [result, setResult] = useState<LessonResult>();

  function updateSession(changes: Partial<Pick<LessonSession, 'stepIndex' | 'outcomes'>>) {
    const nextSession = { ...session, ...changes };
    setSession(nextSession);
    dispatch(saveLessonSession(nextSession));
  }

  function completeSession(outcomes: Outcome[]) {
    const accuracy = calculateAccuracy(lesson.exerciseIds.length, outcomes);
    setResult(dispatch(completeLesson({ lessonId: lesson.id, accuracy })));
  }

  return { session, result, updateSession, completeSession };
}
