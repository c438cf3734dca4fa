import type { Session } from '@/src/domain/account';

/** Holds the session token, with the ID of its user, outside the app's ordinary storage. */
export interface TokenStore {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}
