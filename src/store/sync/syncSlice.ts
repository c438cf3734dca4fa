import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { difference } from 'es-toolkit';

import { INITIAL_SYNC_CURSOR, type SyncCursor } from '@/src/domain/account';
import { getRecordKey, listRecordKeys, type RecordKey } from '@/src/domain/recordKeys';
import type { Timestamp } from '@/src/domain/timestamp';
import {
  localDataCleared,
  pullMerged,
  recordsChanged,
  recordsExpired,
  signedIn,
  signedOut,
} from '@/src/store/sharedActions';

type SyncState = {
  /** The account that the local progress belongs to. It outlives a sign-out. */
  ownerUserId: string | null;
  /** The records that the owner's account does not have in their current version. */
  queue: RecordKey[];
  cursor: SyncCursor;
  isPullRequested: boolean;
  /** The account's revision according to the last live update. */
  announcedRevision: number;
  isRunning: boolean;
  hasFailed: boolean;
};

const initialState: SyncState = {
  ownerUserId: null,
  queue: [],
  cursor: INITIAL_SYNC_CURSOR,
  isPullRequested: false,
  announcedRevision: 0,
  isRunning: false,
  hasFailed: false,
};

/** Reads the queue without Immer's proxy, which is slow over thousands of keys. */
function getQueue(state: SyncState): RecordKey[] {
  return (original(state) ?? state).queue;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    pullRequested(state) {
      state.isPullRequested = true;
    },
    revisionAnnounced(state, action: PayloadAction<number>) {
      state.announcedRevision = action.payload;
    },
    syncStarted(state) {
      state.isRunning = true;
    },
    recordsDequeued(state, action: PayloadAction<RecordKey[]>) {
      state.queue = difference(getQueue(state), action.payload);
    },
    pushAccepted(state, action: PayloadAction<{ revision: number }>) {
      state.cursor.revision = action.payload.revision;
    },
    syncSucceeded(state, action: PayloadAction<Timestamp>) {
      state.isRunning = false;
      state.hasFailed = false;
      state.cursor.lastSyncedAt = action.payload;
    },
    syncFailed(state) {
      state.isRunning = false;
      state.hasFailed = true;
    },
    syncInterrupted(state) {
      state.isRunning = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(recordsChanged, (state, action) => {
        // Without an owner there is nothing to track: the first pull queues every record.
        if (state.ownerUserId === null) return;
        const queue = getQueue(state);
        const newKeys = listRecordKeys(action.payload).filter((key) => !queue.includes(key));
        if (newKeys.length > 0) state.queue = queue.concat(newKeys);
      })
      .addCase(recordsExpired, (state, { payload: { attemptIds } }) => {
        const expiredKeys = attemptIds.map((id) => getRecordKey('attempts', id));
        if (expiredKeys.length > 0) state.queue = difference(getQueue(state), expiredKeys);
      })
      .addCase(pullMerged, (state, { payload: { queue, revision } }) => {
        state.queue = queue;
        state.cursor.revision = revision;
        state.cursor.prefersAccountSettings = false;
        state.isPullRequested = false;
      })
      .addCase(signedIn, (state, action) => {
        const { userId } = action.payload.session;
        const prefersAccountSettings =
          state.ownerUserId !== userId || state.cursor.prefersAccountSettings;
        const cursor = { ...INITIAL_SYNC_CURSOR, prefersAccountSettings };
        // The queue stays until the full pull replaces it. Storage writes it before the cursor, so
        // a kill after emptying it would leave changed records unqueued under the old cursor.
        return { ...initialState, ownerUserId: userId, queue: getQueue(state), cursor };
      })
      .addCase(signedOut, (state, { payload: reason }) => {
        if (reason === 'accountDeleted') return initialState;
        // The account may have been deleted elsewhere, so no record counts as synced any more.
        if (reason === 'unauthorized') state.cursor.revision = null;
        return state;
      })
      .addCase(localDataCleared, () => initialState);
  },
});

export const {
  pullRequested,
  revisionAnnounced,
  syncStarted,
  recordsDequeued,
  pushAccepted,
  syncSucceeded,
  syncFailed,
  syncInterrupted,
} = syncSlice.actions;
