import AsyncStorage from '@react-native-async-storage/async-storage';

import { createProfile } from '@/src/domain/progress';
import { changeSettings, type Settings } from '@/src/domain/settings';
import type { KeyValueStore } from '@/src/storage/keyValueStore';
import { openStorage } from '@/src/storage/storage';
import { EMPTY_STORED_DATA, type StoredData } from '@/src/storage/storedData';

export type Seed = Partial<StoredData> & { settings?: Partial<Settings> };

/**
 * Replaces the stored data with `seed`, as that of a learner who has finished onboarding. Call it
 * while no store is open.
 */
export async function seedStorage(
  { settings = {}, profile = createProfile({}, Date.now()), ...data }: Seed = {},
  keyValueStore: KeyValueStore = AsyncStorage,
): Promise<void> {
  const storage = await openStorage(keyValueStore);
  await storage.saveData({
    ...EMPTY_STORED_DATA,
    ...data,
    profile: { ...profile, settings: changeSettings(profile.settings, settings) },
  });
}
