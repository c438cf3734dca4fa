import { toLocalDate } from '@/src/domain/localDate';
import { ATTEMPT_RETENTION_DAYS } from '@/src/domain/progress';
import { DAY_MS, toTimestamp } from '@/src/domain/timestamp';
import {
  selectIsInForeground,
  selectIsOnline,
  setInForeground,
  setOnline,
} from '@/src/store/deviceSlice';
import { refreshPlan } from '@/src/store/planThunks';
import { awardBadges } from '@/src/store/progress/rewardThunks';
import { undoableGradeCleared } from '@/src/store/progress/studySlice';
import { refreshReminderPermission } from '@/src/store/reminders/permissionThunks';
import { recordsExpired } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';
import { syncNow, syncProgress } from '@/src/store/sync/syncThunks';

function pruneExpiredRecords(): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const cutoff = toTimestamp(nowMs - ATTEMPT_RETENTION_DAYS * DAY_MS);
    const attemptIds = Object.values(getState().progress.attempts)
      .filter(({ at }) => at < cutoff)
      .map(({ id }) => id);
    dispatch(recordsExpired({ attemptIds, today: toLocalDate(nowMs) }));
  };
}

export function appLaunched(): AppThunk {
  return (dispatch) => {
    dispatch(pruneExpiredRecords());
    // The app may have been killed between the write of a record and the write of its badge.
    dispatch(awardBadges());
    void dispatch(refreshReminderPermission());
    void dispatch(syncNow());
    void dispatch(refreshPlan());
  };
}

export function appForegrounded(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsInForeground(getState())) return;
    dispatch(setInForeground(true));
    dispatch(pruneExpiredRecords());
    void dispatch(refreshReminderPermission());
    void dispatch(syncNow());
  };
}

export function appBackgrounded(): AppThunk {
  return (dispatch) => {
    dispatch(setInForeground(false));
    dispatch(undoableGradeCleared());
    dispatch(awardBadges());
    void dispatch(syncProgress());
  };
}

export function connectivityChanged(isOnline: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isOnline === selectIsOnline(getState())) return;
    dispatch(setOnline(isOnline));
    if (isOnline) void dispatch(syncNow());
  };
}
