import { noop } from 'es-toolkit';

import { type Challenge, normalizeSignInCode, type Session } from '@/src/domain/account';
import { listRecords } from '@/src/domain/progress';
import { listRecordKeys } from '@/src/domain/recordKeys';
import type { Api } from '@/src/services/api/api';
import { runAccountRequest } from '@/src/store/account/accountRequest';
import {
  authMethodsLoaded,
  challengeCreated,
  ownerConflictFound,
  requestFailed,
} from '@/src/store/account/accountSlice';
import { localDataCleared, signedIn, type SignIn } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';
import { syncProgress } from '@/src/store/sync/syncThunks';

/** Resolves to whether it succeeded. It neither blocks a sign-in nor sets the account error. */
export function loadAuthMethods(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { api }) => {
    const authMethods = await api.getAuthMethods().catch(() => null);
    if (authMethods) dispatch(authMethodsLoaded(authMethods));
    return authMethods !== null;
  };
}

/** Sends a code, or sends a new one. The server normalizes `identifier`. */
export function requestSignInCode(
  recipient: Pick<Challenge, 'method' | 'identifier'>,
): AppThunk<Promise<boolean>> {
  const { method } = recipient;
  const identifier = recipient.identifier.trim();
  return runAccountRequest(async (dispatch, _, { api }) => {
    const { challengeId } = await (method === 'email'
      ? api.requestEmailLink({ email: identifier })
      : api.requestOtp({ phone: identifier }));
    dispatch(challengeCreated({ challengeId, method, identifier, requestedAtMs: Date.now() }));
  });
}

function startSession(signIn: SignIn): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokenStore }) => {
    dispatch(signedIn(signIn));
    void dispatch(syncProgress());
    // If the keychain refuses the token, the session still lasts until the app exits.
    await tokenStore.saveSession(signIn.session).catch(noop);
  };
}

/** Starts the session, or holds it for a decision if the local progress is another account's. */
function acceptSignIn(signIn: SignIn): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { ownerUserId } = getState().sync;
    const hasRecords = listRecordKeys(listRecords(getState().progress)).length > 0;
    if (!hasRecords || ownerUserId === null || ownerUserId === signIn.session.userId) {
      await dispatch(startSession(signIn));
    } else {
      dispatch(ownerConflictFound(signIn));
    }
  };
}

function verifyChallenge(
  requestSession: (api: Api, challenge: Challenge) => Promise<Session>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    const { challenge } = getState().account;
    if (!challenge) {
      dispatch(requestFailed({ code: 'no_challenge' }));
      return false;
    }

    let isCancelled = false;
    const isVerified = await dispatch(
      runAccountRequest(async () => {
        const session = await requestSession(api, challenge);
        isCancelled = getState().account.challenge !== challenge;
        if (!isCancelled) {
          await dispatch(acceptSignIn({ session, identifier: challenge.identifier }));
        }
      }),
    );
    return isVerified && !isCancelled;
  };
}

/** Verifies the code of the pending challenge, as typed or pasted. */
export function verifySignInCode(text: string): AppThunk<Promise<boolean>> {
  const code = normalizeSignInCode(text);
  return verifyChallenge((api, { method, challengeId }) =>
    method === 'email'
      ? api.verifyEmailLink({ challengeId, code })
      : api.verifyOtp({ challengeId, code }),
  );
}

export function verifyEmailLink(linkToken: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { session, conflictingSignIn } = getState().account;
    // A second tap on a link that has done its job is not an error.
    if (session || conflictingSignIn) return true;
    return dispatch(
      verifyChallenge((api, { challengeId }) => api.verifyEmailLink({ challengeId, linkToken })),
    );
  };
}

/** Decides what happens to another account's local progress. `cancelSignIn` keeps it untouched. */
export function resolveOwnerConflict(choice: 'replace' | 'merge'): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { account, progress } = getState();
    if (!account.conflictingSignIn) return;
    if (choice === 'replace') {
      // The settings stay until the account's arrive, so that onboarding does not reappear.
      const profile = progress.profile && { ...progress.profile, badges: [], extendedUnlocks: [] };
      dispatch(localDataCleared({ profile }));
    }
    await dispatch(startSession(account.conflictingSignIn));
  };
}
