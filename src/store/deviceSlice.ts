import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderPermission } from '@/src/services/reminders/reminders';
import { localDataCleared } from '@/src/store/sharedActions';
import { type DueReminderTimes, EMPTY_STORED_DATA } from '@/src/storage/storedData';

/** State of this phone. None of it is synced. */
const initialState = {
  /** The last known result of `Billing.getPlan()`. */
  adsRemoved: EMPTY_STORED_DATA.adsRemoved,
  dueReminderTimes: EMPTY_STORED_DATA.dueReminderTimes,
  /** Null until the system has answered. */
  reminderPermission: null as ReminderPermission | null,
  isInForeground: true,
  isOnline: true,
  hasUnreadableData: false,
  isWriteFailing: false,
  /** How often local data was cleared since launch. Each time, storage drops its backups too. */
  clearCount: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setAdsRemoved(state, action: PayloadAction<boolean>) {
      state.adsRemoved = action.payload;
    },
    setDueReminderTimes(state, action: PayloadAction<DueReminderTimes>) {
      Object.assign(state.dueReminderTimes, action.payload);
    },
    setReminderPermission(state, action: PayloadAction<ReminderPermission>) {
      state.reminderPermission = action.payload;
    },
    setInForeground(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setWriteFailing(state, action: PayloadAction<boolean>) {
      state.isWriteFailing = action.payload;
    },
    dismissUnreadableDataNotice(state) {
      state.hasUnreadableData = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(localDataCleared, (state) => {
      state.dueReminderTimes = initialState.dueReminderTimes;
      state.clearCount += 1;
      state.hasUnreadableData = false;
    });
  },
  selectors: {
    selectAdsRemoved: (state) => state.adsRemoved,
    selectDueReminderTimes: (state) => state.dueReminderTimes,
    selectReminderPermission: (state) => state.reminderPermission,
    selectIsInForeground: (state) => state.isInForeground,
    selectIsOnline: (state) => state.isOnline,
    selectHasUnreadableData: (state) => state.hasUnreadableData,
    selectIsWriteFailing: (state) => state.isWriteFailing,
  },
});

export const {
  setAdsRemoved,
  setDueReminderTimes,
  setReminderPermission,
  setInForeground,
  setOnline,
  setWriteFailing,
  dismissUnreadableDataNotice,
} = deviceSlice.actions;

export const {
  selectAdsRemoved,
  selectDueReminderTimes,
  selectReminderPermission,
  selectIsInForeground,
  selectIsOnline,
  selectHasUnreadableData,
  selectIsWriteFailing,
} = deviceSlice.selectors;
