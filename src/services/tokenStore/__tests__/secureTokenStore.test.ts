import { createSecureTokenStore } from '@/src/services/tokenStore/secureTokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

const SESSION = { sessionToken: 'token', userId: 'user' };

beforeEach(() => createSecureTokenStore().saveSession(SESSION));

test('a saved session loads at the next launch', async () => {
  expect(await createSecureTokenStore().loadSession()).toEqual(SESSION);
});

test('a cleared session loads as null', async () => {
  await createSecureTokenStore().clearSession();

  expect(await createSecureTokenStore().loadSession()).toBeNull();
});
