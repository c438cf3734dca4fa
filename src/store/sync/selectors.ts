import type { RootState } from '@/src/store/store';

/** `pending` changes wait for the next trigger; `offline` ones wait for a network. */
export type SyncStatus = 'signedOut' | 'syncing' | 'synced' | 'pending' | 'offline' | 'failed';

/** Whether clearing the local progress could lose something that its owner's account lacks. */
export const selectHasUnsyncedChanges = ({ sync }: RootState) =>
  sync.ownerUserId !== null && (sync.queue.length > 0 || sync.cursor.revision === null);

export const selectNeedsPull = ({ sync }: RootState) =>
  sync.isPullRequested ||
  sync.cursor.revision === null ||
  sync.announcedRevision > sync.cursor.revision;

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!state.account.session) return 'signedOut';
  if (state.sync.isRunning) return 'syncing';
  if (!state.sync.hasFailed && !selectHasUnsyncedChanges(state)) return 'synced';
  if (!state.device.isOnline) return 'offline';
  return state.sync.hasFailed ? 'failed' : 'pending';
}

/** Whether the "not synced" dot shows. */
export const selectIsNotSynced = (state: RootState) =>
  state.account.isSessionExpired ||
  ['pending', 'offline', 'failed'].includes(selectSyncStatus(state));

export const selectLastSyncedAt = (state: RootState) => state.sync.cursor.lastSyncedAt;
