import { createProgress } from '@/src/domain/progress';
import type { KeyValueStore } from '@/src/storage/keyValueStore';
import { createSections } from '@/src/storage/layout';
import { runMigrations } from '@/src/storage/migrations';
import { isSectionKey, type Section } from '@/src/storage/section';
import { EMPTY_STORED_DATA, type StoredData } from '@/src/storage/storedData';

const BACKUP_PREFIX = 'backup/';

export type Storage = {
  loadedData: StoredData;
  /** The keys whose value was invalid. Each value is now under a backup key. */
  invalidKeys: string[];
  /** Writes the keys that changed, in order, and stops at a failure. Calls must not overlap. */
  saveData(data: StoredData): Promise<void>;
  removeBackups(): Promise<void>;
};

async function readSections(keyValueStore: KeyValueStore, sections: Section[]) {
  const data: StoredData = { ...EMPTY_STORED_DATA, ...createProgress() };
  const validValues = new Map<string, string>();
  const invalidValues = new Map<string, string>();

  for (const [key, json] of await keyValueStore.multiGet(await keyValueStore.getAllKeys())) {
    const section = sections.find((candidate) => isSectionKey(candidate, key));
    if (!section || json === null) continue;
    try {
      section.deserialize(data, key, json);
      validValues.set(key, json);
    } catch {
      invalidValues.set(key, json);
    }
  }
  return { data, validValues, invalidValues };
}

/** Migrates and loads the stored data. Rejects, with no record overwritten, if a read fails. */
export async function openStorage(keyValueStore: KeyValueStore): Promise<Storage> {
  await runMigrations(keyValueStore);
  const sections = createSections();
  const { data, validValues, invalidValues } = await readSections(keyValueStore, sections);
  let savedData: StoredData | null = data;

  async function writeSection(section: Section, nextData: StoredData) {
    const nextValues = section.serialize(nextData);
    for (const [key, json] of nextValues) {
      if (json === validValues.get(key)) continue;
      await keyValueStore.setItem(key, json);
      validValues.set(key, json);
    }
    for (const key of [...validValues.keys()]) {
      if (!isSectionKey(section, key) || nextValues.has(key)) continue;
      await keyValueStore.removeItem(key);
      validValues.delete(key);
    }
  }

  async function saveData(nextData: StoredData) {
    const changedSections = sections.filter(
      ({ field }) => savedData === null || nextData[field] !== savedData[field],
    );
    // After a failure, the keys match neither snapshot, so the next call compares every section.
    savedData = null;
    for (const section of changedSections) await writeSection(section, nextData);
    savedData = nextData;
  }

  async function removeBackups() {
    for (const key of await keyValueStore.getAllKeys()) {
      if (key.startsWith(BACKUP_PREFIX)) await keyValueStore.removeItem(key);
    }
  }

  const invalidKeys = [...invalidValues.keys()];
  const loadedData = invalidKeys.length > 0 ? requireFullPull(data) : data;
  // The cursor is saved first: once an invalid key is gone, nothing else shows that data is missing.
  await saveData(loadedData);
  for (const [key, json] of invalidValues) {
    await keyValueStore.setItem(`${BACKUP_PREFIX}${Date.now()}/${key}`, json);
    if (!validValues.has(key)) await keyValueStore.removeItem(key);
  }
  return { loadedData, invalidKeys, saveData, removeBackups };
}

/** Resets the cursor, so that the account's copy of lost records is pulled before any push. */
function requireFullPull(data: StoredData): StoredData {
  const prefersAccountSettings = data.syncCursor.prefersAccountSettings || !data.profile;
  return { ...data, syncCursor: { ...data.syncCursor, revision: null, prefersAccountSettings } };
}
