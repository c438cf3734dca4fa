import { sessionSchema } from '@/src/domain/account';
import type { TokenStore } from '@/src/services/tokenStore/tokenStore';

const SESSION_KEY = 'session';

/** Stands in for the keychain in the browser preview. The session lasts as long as the tab. */
export function createBrowserTokenStore(): TokenStore {
  return {
    loadSession: async () =>
      sessionSchema.nullable().parse(JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? 'null')),
    saveSession: async (session) => sessionStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: async () => sessionStorage.removeItem(SESSION_KEY),
  };
}
