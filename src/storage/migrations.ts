import type { KeyValueStore } from '@/src/storage/keyValueStore';

const VERSION_KEY = 'schemaVersion';
const FIRST_VERSION = 1;

/** Must be idempotent: it runs again if the app is killed before the new version is written. */
type Migration = () => Promise<void>;

/** `MIGRATIONS[0]` upgrades version 1 to version 2, and so on. Only append to this list. */
const MIGRATIONS: Migration[] = [];

export async function runMigrations(
  keyValueStore: KeyValueStore,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const latestVersion = FIRST_VERSION + migrations.length;
  const versionText = await keyValueStore.getItem(VERSION_KEY);
  let version = Number(versionText) || FIRST_VERSION;
  if (version > latestVersion) {
    throw new Error(`stored ${VERSION_KEY} must be at most ${latestVersion}, got ${version}`);
  }
  if (versionText !== String(version)) await keyValueStore.setItem(VERSION_KEY, String(version));

  for (const runMigration of migrations.slice(version - FIRST_VERSION)) {
    await runMigration();
    version += 1;
    await keyValueStore.setItem(VERSION_KEY, String(version));
  }
}
