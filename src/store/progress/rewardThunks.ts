import { findNewBadges } from '@/src/domain/badges';
import { type LocalDate, toLocalDate } from '@/src/domain/localDate';
import { toTimestamp } from '@/src/domain/timestamp';
import { selectBadgeCounts, selectDayXp } from '@/src/store/progress/selectors';
import { badgesAwarded } from '@/src/store/progress/studySlice';
import { recordsChanged } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';

export function addXp(date: LocalDate, xpChange: number): AppThunk {
  return (dispatch, getState) => {
    if (xpChange === 0) return;
    const xp = selectDayXp(getState(), date) + xpChange;
    dispatch(recordsChanged({ xpByDay: [{ date, xp }] }));
  };
}

/** Adds every badge whose rule is met to the profile. */
export function awardBadges(): AppThunk {
  return (dispatch, getState) => {
    const { profile } = getState().progress;
    if (!profile) return;

    const nowMs = Date.now();
    const counts = selectBadgeCounts(getState(), toLocalDate(nowMs));
    const newBadges = findNewBadges(counts, profile.badges);
    if (newBadges.length === 0) return;

    const earnedAt = toTimestamp(nowMs);
    const badges = [...profile.badges, ...newBadges.map(({ id }) => ({ id, earnedAt }))];
    dispatch(recordsChanged({ profile: { ...profile, badges } }));
    dispatch(badgesAwarded(newBadges));
  };
}
