import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Challenge, Session } from '@/src/domain/account';
import type { ApiSchemas } from '@/src/services/api/api';
import type { ApiErrorCode } from '@/src/services/api/apiError';
import { localDataCleared, signedIn, signedOut, type SignIn } from '@/src/store/sharedActions';

export type AccountError = {
  /** `no_challenge`: a code or link arrived, but this device has no sign-in waiting for it. */
  code: ApiErrorCode | 'no_challenge';
  /** When a `rate_limited` request may be repeated. */
  retryAtMs?: number;
};

type AccountState = {
  session: Session | null;
  /** The email address or phone number of the account that owns the local progress. */
  identifier: string | null;
  /** Whether the server, not the learner, ended the last session. */
  isSessionExpired: boolean;
  authMethods: ApiSchemas['AuthMethods'] | null;
  challenge: Challenge | null;
  /** A verified sign-in that waits for a decision about another account's local progress. */
  conflictingSignIn: SignIn | null;
  isRequestPending: boolean;
  error: AccountError | null;
};

const initialState: AccountState = {
  session: null,
  identifier: null,
  isSessionExpired: false,
  authMethods: null,
  challenge: null,
  conflictingSignIn: null,
  isRequestPending: false,
  error: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    requestStarted(state) {
      state.isRequestPending = true;
      state.error = null;
    },
    requestFinished(state) {
      state.isRequestPending = false;
    },
    requestFailed(state, action: PayloadAction<AccountError>) {
      state.error = action.payload;
    },
    authMethodsLoaded(state, action: PayloadAction<ApiSchemas['AuthMethods']>) {
      state.authMethods = action.payload;
    },
    challengeCreated(state, action: PayloadAction<Challenge>) {
      state.challenge = action.payload;
    },
    ownerConflictFound(state, action: PayloadAction<SignIn>) {
      state.conflictingSignIn = action.payload;
    },
    clearAccountError(state) {
      state.error = null;
    },
    dismissSessionExpiry(state) {
      state.isSessionExpired = false;
    },
    /** Makes a running sync drop its responses. The stored session stays. */
    storeClosed(state) {
      state.session = null;
    },
    cancelSignIn(state) {
      state.challenge = null;
      state.conflictingSignIn = null;
      state.error = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload: { session, identifier } }) => {
        state.session = session;
        state.identifier = identifier;
        state.isSessionExpired = false;
        state.challenge = null;
        state.conflictingSignIn = null;
      })
      .addCase(signedOut, (state, { payload: reason }) => {
        state.session = null;
        state.isSessionExpired = reason === 'unauthorized';
        if (reason === 'accountDeleted') state.identifier = null;
      })
      .addCase(localDataCleared, ({ authMethods }) => ({ ...initialState, authMethods }));
  },
  selectors: {
    selectIsSignedIn: (state) => state.session !== null,
    selectAccountIdentifier: (state) => state.identifier,
    selectIsSessionExpired: (state) => state.isSessionExpired,
    selectAuthMethods: (state) => state.authMethods,
    selectChallenge: (state) => state.challenge,
    selectHasOwnerConflict: (state) => state.conflictingSignIn !== null,
    selectIsAccountRequestPending: (state) => state.isRequestPending,
    selectAccountError: (state) => state.error,
  },
});

export const {
  requestStarted,
  requestFinished,
  requestFailed,
  authMethodsLoaded,
  challengeCreated,
  ownerConflictFound,
  clearAccountError,
  dismissSessionExpiry,
  storeClosed,
  cancelSignIn,
} = accountSlice.actions;

export const {
  selectIsSignedIn,
  selectAccountIdentifier,
  selectIsSessionExpired,
  selectAuthMethods,
  selectChallenge,
  selectHasOwnerConflict,
  selectIsAccountRequestPending,
  selectAccountError,
} = accountSlice.selectors;
