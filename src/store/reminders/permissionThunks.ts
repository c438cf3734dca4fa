import { noop } from 'es-toolkit';

import type { ReminderPermission } from '@/src/services/reminders/reminders';
import { setReminderPermission } from '@/src/store/deviceSlice';
import type { AppThunk } from '@/src/store/store';

/** A rejected `request` keeps the last known permission: the app works without reminders. */
function storePermission(request: Promise<ReminderPermission>): AppThunk<Promise<void>> {
  return (dispatch) =>
    request.then((permission) => void dispatch(setReminderPermission(permission)), noop);
}

export function refreshReminderPermission(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { reminders }) => dispatch(storePermission(reminders.permission()));
}

export function requestReminderPermission(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { reminders }) =>
    dispatch(storePermission(reminders.requestPermission()));
}
