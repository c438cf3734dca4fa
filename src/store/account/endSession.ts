import { noop } from 'es-toolkit';

import type { Session } from '@/src/domain/account';
import { signedOut, type SignOutReason } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';

/** Signs out on this device. Local data stays. */
export function endSession(reason: SignOutReason): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokenStore }) => {
    dispatch(signedOut(reason));
    // A revoked token that the keychain fails to delete gets a 401 at the next launch.
    await tokenStore.clearSession().catch(noop);
  };
}

/** Handles a 401 for `session`, unless that session has ended in the meantime. */
export function expireSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().account.session === session) await dispatch(endSession('unauthorized'));
  };
}
