import type { Badge } from '@/src/domain/badges';
import { awardBadges } from '@/src/store/progress/rewardThunks';
import { badgesAnnounced, undoableGradeCleared } from '@/src/store/progress/studySlice';
import type { AppThunk } from '@/src/store/store';
import { syncProgress } from '@/src/store/sync/syncThunks';

export type ActivityResult = { newBadges: Badge[] };

/** Ends a lesson, drill or review round: starts a sync and returns what its summary announces. */
export function finishActivity(): AppThunk<ActivityResult> {
  return (dispatch, getState) => {
    dispatch(undoableGradeCleared());
    dispatch(awardBadges());
    const newBadges = getState().study.unannouncedBadges;
    dispatch(badgesAnnounced());
    void dispatch(syncProgress());
    return { newBadges };
  };
}
