import type { Session } from '@/src/domain/account';
import type { TokenStore } from '@/src/services/tokenStore/tokenStore';

export function createFakeTokenStore(): TokenStore {
  let storedSession: Session | null = null;
  return {
    loadSession: async () => storedSession,
    async saveSession(session) {
      storedSession = session;
    },
    async clearSession() {
      storedSession = null;
    },
  };
}
