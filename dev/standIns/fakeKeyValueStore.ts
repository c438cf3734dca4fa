import type { KeyValueStore } from '@/src/storage/keyValueStore';

export type FakeKeyValueStore = KeyValueStore & {
  values: Map<string, string>;
  /** Lets `writeCount` more writes through and rejects the rest, like a kill or a full disk. */
  limitWrites(writeCount: number): void;
};

/** Stands in for AsyncStorage where each simulated device needs storage of its own. */
export function createFakeKeyValueStore(): FakeKeyValueStore {
  const values = new Map<string, string>();
  let remainingWriteCount = Infinity;

  function countWrite(key: string) {
    if (remainingWriteCount === 0) throw new Error(`write of key ${key} rejected`);
    remainingWriteCount -= 1;
  }

  return {
    values,
    limitWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      countWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      countWrite(key);
      values.delete(key);
    },
  };
}
