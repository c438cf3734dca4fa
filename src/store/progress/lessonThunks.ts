import { isEqual } from 'es-toolkit';

import { getLessonOutline } from '@/src/data/catalog';
import type { LessonSession } from '@/src/domain/lessonSession';
import { toLocalDate } from '@/src/domain/localDate';
import { mergeLessonProgress } from '@/src/domain/merge';
import type { Attempt, LessonProgress } from '@/src/domain/records';
import { createCard } from '@/src/domain/scheduler';
import { toTimestamp } from '@/src/domain/timestamp';
import { getExerciseXp, getLessonBonusXp } from '@/src/domain/xp';
import { type ActivityResult, finishActivity } from '@/src/store/progress/finishActivity';
import { addXp, awardBadges } from '@/src/store/progress/rewardThunks';
import { selectCard, selectLessonProgress } from '@/src/store/progress/selectors';
import { lessonSessionEnded, lessonSessionSaved } from '@/src/store/progress/studySlice';
import { recordsChanged } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';

export type Answer = Omit<Attempt, 'id' | 'at'> & { isRetry: boolean };

type LessonCompletion = { lessonId: string; accuracy: number | null };

export type LessonResult = ActivityResult & { bonusXp: number };

/** Applies `update` where it improves on the stored record, so that a replay lowers nothing. */
function advanceLesson(update: LessonProgress): AppThunk {
  return (dispatch, getState) => {
    const stored = selectLessonProgress(getState())[update.lessonId];
    const merged = stored ? mergeLessonProgress(stored, update) : update;
    if (!isEqual(merged, stored)) dispatch(recordsChanged({ lessonProgress: [merged] }));
  };
}

/** Dispatch it before the `recordAnswer` of the same answer, so that a kill cannot double the XP. */
export function saveLessonSession(session: LessonSession): AppThunk {
  return (dispatch) => {
    dispatch(lessonSessionSaved(session));
    dispatch(advanceLesson({ lessonId: session.lessonId, status: 'inProgress', bestAccuracy: 0 }));
  };
}

/** Awards the XP of an answer in a lesson or drill, and records an attempt for a first try. */
export function recordAnswer({ isRetry, ...answer }: Answer): AppThunk {
  return (dispatch, _getState, { createUuid }) => {
    const nowMs = Date.now();
    if (!isRetry) {
      const attempt = { ...answer, id: createUuid(), at: toTimestamp(nowMs) };
      dispatch(recordsChanged({ attempts: [attempt] }));
    }
    dispatch(addXp(toLocalDate(nowMs), getExerciseXp(answer.correct, isRetry)));
    dispatch(awardBadges());
  };
}

/** `accuracy` is from 0 to 1, or null if every exercise was skipped. */
export function completeLesson({ lessonId, accuracy }: LessonCompletion): AppThunk<LessonResult> {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const completedAt = toTimestamp(nowMs);
    const bonusXp = getLessonBonusXp(accuracy);
    const newCards = getLessonOutline(lessonId)
      .wordIds.filter((wordId) => !selectCard(getState(), wordId))
      .map((wordId) => createCard(wordId, nowMs));

    dispatch(recordsChanged({ cards: newCards }));
    dispatch(advanceLesson({ lessonId, status: 'done', bestAccuracy: accuracy ?? 0, completedAt }));
    dispatch(lessonSessionEnded(lessonId));
    dispatch(addXp(toLocalDate(nowMs), bonusXp));
    return { ...dispatch(finishActivity()), bonusXp };
  };
}

/** A drill has no completion bonus. */
export const completeDrill = finishActivity;
