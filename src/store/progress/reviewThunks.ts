import { toLocalDate } from '@/src/domain/localDate';
import { type Grade, isCardDue, scheduleCard } from '@/src/domain/scheduler';
import { CARD_REVIEW_XP } from '@/src/domain/xp';
import { finishActivity } from '@/src/store/progress/finishActivity';
import { addXp } from '@/src/store/progress/rewardThunks';
import { selectCard } from '@/src/store/progress/selectors';
import { undoableGradeCleared, undoableGradeSaved } from '@/src/store/progress/studySlice';
import { recordsChanged } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';

/**
 * Reschedules a due card, and returns false for any other. Badges and sync wait while the grade
 * can be undone, since neither can be taken back.
 */
export function gradeCard({ wordId, grade }: { wordId: string; grade: Grade }): AppThunk<boolean> {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const card = selectCard(getState(), wordId);
    if (!card || !isCardDue(card, nowMs)) return false;

    const xpDate = toLocalDate(nowMs);
    dispatch(undoableGradeSaved({ previousCard: card, xpDate }));
    dispatch(recordsChanged({ cards: [scheduleCard(card, grade, nowMs)] }));
    dispatch(addXp(xpDate, CARD_REVIEW_XP));
    return true;
  };
}

export function undoLastGrade(): AppThunk {
  return (dispatch, getState) => {
    const { undoableGrade } = getState().study;
    if (!undoableGrade) return;
    dispatch(recordsChanged({ cards: [undoableGrade.previousCard] }));
    dispatch(addXp(undoableGrade.xpDate, -CARD_REVIEW_XP));
    dispatch(undoableGradeCleared());
  };
}

/** Makes the last grade final. Dispatch it at a round's end and on leaving a screen that grades. */
export const finishReviewRound = finishActivity;
