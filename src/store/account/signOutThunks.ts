import { noop } from 'es-toolkit';

import { ApiError, hasErrorCode } from '@/src/services/api/apiError';
import { runAccountRequest } from '@/src/store/account/accountRequest';
import { dismissSessionExpiry } from '@/src/store/account/accountSlice';
import { endSession, expireSession } from '@/src/store/account/endSession';
import { localDataCleared } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';
import { selectHasUnsyncedChanges } from '@/src/store/sync/selectors';
import { syncProgress } from '@/src/store/sync/syncThunks';

function revokeSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { session } = getState().account;
    if (!session) return;
    // Signing out works offline: the device forgets the token even if the server is not told.
    api.deleteSession(session.sessionToken).catch(noop);
    await dispatch(endSession('requested'));
  };
}

/** Tries to push the queue, then signs out. Local data and unsent changes stay. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(syncProgress());
    await dispatch(revokeSession());
    // The push may have met a 401, which is no reason to ask this learner to sign in again.
    dispatch(dismissSessionExpiry());
  };
}

/** Deletes the server's copy and signs out. Local data stays, without an owner. */
export function deleteAccount(): AppThunk<Promise<boolean>> {
  return runAccountRequest(async (dispatch, getState, { api }) => {
    const { session } = getState().account;
    if (!session) throw new ApiError('unauthorized', 'deleteAccount requires a session');
    try {
      await api.deleteAccount(session.sessionToken);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) await dispatch(expireSession(session));
      throw error;
    }
    await dispatch(endSession('accountDeleted'));
  });
}

/**
 * Pushes the queue, signs out, then clears local data and reminders. If changes remain unsynced,
 * it changes nothing and resolves to false, unless `discardUnsynced` is set.
 */
export function resetDevice({ discardUnsynced = false } = {}): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { reminders }) => {
    if (!discardUnsynced) {
      await dispatch(syncProgress());
      if (selectHasUnsyncedChanges(getState())) return false;
    }
    await dispatch(revokeSession());
    dispatch(localDataCleared({}));
    // After a rejection, `startReminderUpdates` cancels them at its next trigger.
    await reminders.cancelAll().catch(noop);
    return true;
  };
}
