import { difference, intersection } from 'es-toolkit';

import type { Session } from '@/src/domain/account';
import { mergePull } from '@/src/domain/mergePull';
import { listRecords } from '@/src/domain/progress';
import {
  getRecordKey,
  listEqualRecordKeys,
  listRecordKeys,
  pickRecords,
  type RecordKey,
} from '@/src/domain/recordKeys';
import { toTimestamp } from '@/src/domain/timestamp';
import { ApiError, hasErrorCode } from '@/src/services/api/apiError';
import { expireSession } from '@/src/store/account/endSession';
import { awardBadges } from '@/src/store/progress/rewardThunks';
import { selectCanUndoGrade } from '@/src/store/progress/selectors';
import { pullMerged } from '@/src/store/sharedActions';
import type { AppThunk, RootState } from '@/src/store/store';
import { selectNeedsPull } from '@/src/store/sync/selectors';
import {
  pullRequested,
  pushAccepted,
  recordsDequeued,
  syncFailed,
  syncInterrupted,
  syncStarted,
  syncSucceeded,
} from '@/src/store/sync/syncSlice';

/** About 100 KB, which a weak mobile connection uploads within the request timeout. */
const PUSH_BATCH_SIZE = 500;
const MAX_CONFLICT_COUNT = 5;

/** A sync stops, and drops a pull in flight, after a sign-out or while a grade can be undone. */
function canSync(state: RootState, session: Session): boolean {
  return state.account.session === session && !selectCanUndoGrade(state);
}

function getRejectedKeys(error: unknown): RecordKey[] {
  const invalidRecords = error instanceof ApiError ? error.details.invalidRecords : undefined;
  return invalidRecords?.map(({ type, id }) => getRecordKey(type, id)) ?? [];
}

function pullChanges(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { cursor } = getState().sync;
    const { revision, ...records } = await api.pullChanges(
      session.sessionToken,
      cursor.revision ?? 0,
    );
    if (!canSync(getState(), session)) return;

    const local = { progress: getState().progress, queue: getState().sync.queue };
    dispatch(pullMerged({ ...mergePull(local, cursor, records), revision }));
    dispatch(awardBadges());
  };
}

function pushBatch(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { progress, sync } = getState();
    const batchKeys = sync.queue.slice(0, PUSH_BATCH_SIZE);
    const records = pickRecords(listRecords(progress), batchKeys);
    // A key has no record if the app was killed between the writes of the two.
    const orphanKeys = difference(batchKeys, listRecordKeys(records));

    const baseRevision = sync.cursor.revision ?? 0;
    const response = await api.pushChanges(session.sessionToken, { ...records, baseRevision });
    if (getState().account.session !== session) return;

    // A record that changed after it was sent stays queued.
    const syncedKeys = listEqualRecordKeys(records, listRecords(getState().progress));
    dispatch(recordsDequeued([...syncedKeys, ...orphanKeys]));
    dispatch(pushAccepted(response));
  };
}

function pushQueue(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let conflictCount = 0;
    while (canSync(getState(), session) && getState().sync.queue.length > 0) {
      try {
        await dispatch(pushBatch(session));
      } catch (error) {
        if (!canSync(getState(), session)) return;
        const rejectedKeys = intersection(getRejectedKeys(error), getState().sync.queue);
        if (rejectedKeys.length > 0) {
          dispatch(recordsDequeued(rejectedKeys));
        } else if (hasErrorCode(error, 'stale_revision') && conflictCount < MAX_CONFLICT_COUNT) {
          conflictCount += 1;
          await dispatch(pullChanges(session));
        } else {
          throw error;
        }
      }
    }
  };
}

function exchangeChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { session } = state.account;
    if (!session || !state.device.isOnline || !canSync(state, session)) return;
    if (!selectNeedsPull(state) && state.sync.queue.length === 0) return;

    dispatch(syncStarted());
    try {
      if (selectNeedsPull(state)) await dispatch(pullChanges(session));
      await dispatch(pushQueue(session));
      const isComplete = canSync(getState(), session);
      dispatch(isComplete ? syncSucceeded(toTimestamp(Date.now())) : syncInterrupted());
    } catch (error) {
      dispatch(getState().account.session === session ? syncFailed() : syncInterrupted());
      if (hasErrorCode(error, 'unauthorized')) await dispatch(expireSession(session));
      if (!(error instanceof ApiError)) throw error;
    }
  };
}

/**
 * Pushes the queue, after a pull if one is due. Waits for a sync that is already running. A failed
 * request does not reject: its changes stay queued for the next trigger.
 */
export function syncProgress(): AppThunk<Promise<void>> {
  return async (dispatch, _, { syncMutex }) => {
    await syncMutex.acquire();
    try {
      await dispatch(exchangeChanges());
    } finally {
      syncMutex.release();
    }
  };
}

/** Pulls, then pushes. */
export function syncNow(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(pullRequested());
    return dispatch(syncProgress());
  };
}
