import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';

import { CHALLENGE_LIFETIME_MS, type Session } from '@/src/domain/account';
import type { Services } from '@/src/services/services';
import type { TokenStore } from '@/src/services/tokenStore/tokenStore';
import type { KeyValueStore } from '@/src/storage/keyValueStore';
import { openStorage, type Storage } from '@/src/storage/storage';
import { accountSlice, storeClosed } from '@/src/store/account/accountSlice';
import { deviceSlice } from '@/src/store/deviceSlice';
import { appLaunched, connectivityChanged } from '@/src/store/lifecycleThunks';
import { startPersistence } from '@/src/store/persistence';
import { studySlice } from '@/src/store/progress/studySlice';
import { startReminderUpdates } from '@/src/store/reminders/reminderUpdates';
import { type AppStore, createStore, type RootState } from '@/src/store/store';
import { startLiveUpdates } from '@/src/store/sync/liveUpdates';
import { syncSlice } from '@/src/store/sync/syncSlice';

type OpenedStore = {
  store: AppStore;
  /** Ends every subscription and timer, and resolves after the last write. */
  close(): Promise<void>;
};

async function restoreSession(tokenStore: TokenStore, storage: Storage): Promise<Session | null> {
  // An unreadable keychain signs the learner out. It must not keep them from their lessons.
  const session = await tokenStore.loadSession().catch(() => null);
  if (!session) return null;
  const isOwner = session.userId === storage.loadedData.ownerUserId;
  if (isOwner || storage.invalidKeys.includes('ownerUserId')) return session;

  // The iOS keychain survives a reinstall, so its token may not belong to the local data.
  await tokenStore.clearSession().catch(noop);
  return null;
}

function getPreloadedState(
  storage: Storage,
  session: Session | null,
  isOnline: boolean,
): RootState {
  const data = storage.loadedData;
  const { profile, xpByDay, cards, lessonProgress, attempts, challenge } = data;
  const isChallengeValid =
    challenge && Date.now() < challenge.requestedAtMs + CHALLENGE_LIFETIME_MS;
  return {
    account: {
      ...accountSlice.getInitialState(),
      session,
      identifier: data.ownerIdentifier,
      isSessionExpired: data.isSessionExpired && session === null,
      challenge: isChallengeValid ? challenge : null,
    },
    device: {
      ...deviceSlice.getInitialState(),
      adsRemoved: data.adsRemoved,
      dueReminderTimes: data.dueReminderTimes,
      isOnline,
      hasUnreadableData: storage.invalidKeys.length > 0,
    },
    progress: { profile, xpByDay, cards, lessonProgress, attempts },
    study: { ...studySlice.getInitialState(), lessonSessions: data.lessonSessions },
    sync: {
      ...syncSlice.getInitialState(),
      ownerUserId: session?.userId ?? data.ownerUserId,
      queue: data.syncQueue,
      cursor: data.syncCursor,
    },
  };
}

/**
 * Loads the stored data into a new store, then starts persistence, reminders and sync. Never waits
 * for the network. Rejects if storage cannot be read.
 */
export async function openStore(
  services: Services,
  keyValueStore: KeyValueStore = AsyncStorage,
): Promise<OpenedStore> {
  const storage = await openStorage(keyValueStore);
  const session = await restoreSession(services.tokenStore, storage);
  const isOnline = await services.connectivity.isOnline().catch(() => true);
  const store = createStore(services, getPreloadedState(storage, session, isOnline));

  const stopPersistence = startPersistence(store, storage);
  const stopConnectivityUpdates = services.connectivity.subscribe((nextIsOnline) =>
    store.dispatch(connectivityChanged(nextIsOnline)),
  );
  const stopReminderUpdates = startReminderUpdates(store, services.reminders);
  store.dispatch(appLaunched());
  const stopLiveUpdates = startLiveUpdates(store, services.api);

  return {
    store,
    close() {
      stopLiveUpdates();
      stopReminderUpdates();
      stopConnectivityUpdates();
      store.dispatch(storeClosed());
      return stopPersistence();
    },
  };
}
