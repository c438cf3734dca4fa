import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSampleProgress, THREE_YEARS_DAY_COUNT } from '@/dev/sampleProgress';
import { type Seed, seedStorage } from '@/dev/seedStorage';

export type DataPreset = { title: string; description: string; createSeed?: () => Seed };

export const DATA_PRESETS: DataPreset[] = [
  { title: 'New install', description: 'Starts at onboarding' },
  { title: 'First day', description: 'Onboarded, nothing learned', createSeed: () => ({}) },
  {
    title: 'Three weeks',
    description: 'A streak, due cards and stats',
    createSeed: () => createSampleProgress(),
  },
  {
    title: 'Three years',
    description: 'Every track finished',
    createSeed: () => createSampleProgress({ dayCount: THREE_YEARS_DAY_COUNT }),
  },
];

/** Replaces all local data. The app discards its session at the next launch, as on a reinstall. */
export async function loadDataPreset({ createSeed }: DataPreset): Promise<void> {
  // On iOS, `AsyncStorage.clear()` rejects if nothing was ever stored.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  if (createSeed) await seedStorage(createSeed());
}
