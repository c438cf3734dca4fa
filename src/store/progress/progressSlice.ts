import { createSlice } from '@reduxjs/toolkit';
import { remove } from 'es-toolkit';

import { createProgress, upsertRecords } from '@/src/domain/progress';
import {
  localDataCleared,
  pullMerged,
  recordsChanged,
  recordsExpired,
} from '@/src/store/sharedActions';

/** The records that follow the learner to another phone. */
export const progressSlice = createSlice({
  name: 'progress',
  initialState: createProgress(),
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(recordsChanged, (progress, action) => upsertRecords(progress, action.payload))
      .addCase(recordsExpired, ({ attempts, profile }, { payload: { attemptIds, today } }) => {
        for (const id of attemptIds) delete attempts[id];
        if (profile) remove(profile.extendedUnlocks, ({ date }) => date < today);
      })
      .addCase(pullMerged, (_, action) => action.payload.progress)
      .addCase(localDataCleared, (_, action) => createProgress(action.payload));
  },
});
