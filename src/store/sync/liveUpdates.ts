import type { Session } from '@/src/domain/account';
import type { Api } from '@/src/services/api/api';
import { expireSession } from '@/src/store/account/endSession';
import type { AppStore, RootState } from '@/src/store/store';
import { revisionAnnounced } from '@/src/store/sync/syncSlice';
import { syncProgress } from '@/src/store/sync/syncThunks';

function selectLiveSession({ account, device }: RootState): Session | null {
  // Deleting the account revokes the connection, which would show as an expired session.
  if (account.isRequestPending) return null;
  return device.isInForeground && device.isOnline ? account.session : null;
}

/**
 * Follows the account's revision while the app is signed in, online and in the foreground. Returns
 * a function that stops it.
 */
export function startLiveUpdates(store: AppStore, api: Api): () => void {
  let connectedSession: Session | null = null;
  let disconnect: (() => void) | null = null;

  function connectSession(session: Session) {
    return api.subscribeToRevisions(session.sessionToken, {
      onRevision(revision) {
        store.dispatch(revisionAnnounced(revision));
        void store.dispatch(syncProgress());
      },
      onUnauthorized: () => void store.dispatch(expireSession(session)),
    });
  }

  function updateConnection() {
    const session = selectLiveSession(store.getState());
    if (session === connectedSession) return;
    connectedSession = session;
    disconnect?.();
    disconnect = session && connectSession(session);
  }

  updateConnection();
  const unsubscribe = store.subscribe(updateConnection);
  return () => {
    unsubscribe();
    disconnect?.();
  };
}
