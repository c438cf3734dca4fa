import { shallowEqual } from 'react-redux';

import type { Storage } from '@/src/storage/storage';
import type { StoredData } from '@/src/storage/storedData';
import { selectIsWriteFailing, setWriteFailing } from '@/src/store/deviceSlice';
import type { AppStore, RootState } from '@/src/store/store';

export const WRITE_RETRY_DELAY_MS = 5_000;

function getStoredData({ account, device, progress, study, sync }: RootState): StoredData {
  return {
    ...progress,
    lessonSessions: study.lessonSessions,
    adsRemoved: device.adsRemoved,
    dueReminderTimes: device.dueReminderTimes,
    challenge: account.challenge,
    isSessionExpired: account.isSessionExpired,
    syncQueue: sync.queue,
    syncCursor: sync.cursor,
    ownerIdentifier: account.identifier,
    ownerUserId: sync.ownerUserId,
  };
}

/** Saves each change of the store. The returned function stops it and awaits the last write. */
export function startPersistence(store: AppStore, storage: Storage): () => Promise<void> {
  let latestData = storage.loadedData;
  let handledClearCount = 0;
  let lastWrite = Promise.resolve();
  let isWriteScheduled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeLatestData() {
    isWriteScheduled = false;
    clearTimeout(retryTimer);
    const { clearCount } = store.getState().device;
    try {
      await storage.saveData(latestData);
      if (clearCount > handledClearCount) await storage.removeBackups();
      handledClearCount = clearCount;
      if (selectIsWriteFailing(store.getState())) store.dispatch(setWriteFailing(false));
    } catch {
      retryTimer = setTimeout(scheduleWrite, WRITE_RETRY_DELAY_MS);
      store.dispatch(setWriteFailing(true));
    }
  }

  // A write starts in a later microtask, so it sees all the actions of one thunk or event handler.
  function scheduleWrite() {
    if (isWriteScheduled) return;
    isWriteScheduled = true;
    lastWrite = lastWrite.then(writeLatestData);
  }

  const unsubscribe = store.subscribe(() => {
    const data = getStoredData(store.getState());
    if (shallowEqual(data, latestData)) return;
    latestData = data;
    scheduleWrite();
  });

  return async () => {
    unsubscribe();
    await lastWrite;
    clearTimeout(retryTimer);
  };
}
