import * as SecureStore from 'expo-secure-store';

import { sessionSchema } from '@/src/domain/account';
import type { TokenStore } from '@/src/services/tokenStore/tokenStore';

const SESSION_KEY = 'session';

export function createSecureTokenStore(): TokenStore {
  return {
    async loadSession() {
      const json = await SecureStore.getItemAsync(SESSION_KEY);
      return json === null ? null : sessionSchema.parse(JSON.parse(json));
    },
    saveSession: (session) =>
      SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
  };
}
