import { createFakeKeyValueStore, type FakeKeyValueStore } from '@/dev/standIns/fakeKeyValueStore';
import { runMigrations } from '@/src/storage/migrations';

let keyValueStore: FakeKeyValueStore;

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore();
});

test('a new install records its version', async () => {
  await runMigrations(keyValueStore, []);

  expect(keyValueStore.values.get('schemaVersion')).toBe('1');
});

test('only the migrations after the stored version run, in order', async () => {
  keyValueStore.values.set('schemaVersion', '2');
  const reachedVersions: number[] = [];
  const migrations = [2, 3, 4].map((version) => async () => void reachedVersions.push(version));

  await runMigrations(keyValueStore, migrations);

  expect(reachedVersions).toEqual([3, 4]);
});

test('a failed migration leaves the version of the last successful one', async () => {
  const migrations = [jest.fn(), jest.fn().mockRejectedValue(new Error('disk full'))];

  await expect(runMigrations(keyValueStore, migrations)).rejects.toThrow('disk full');
  expect(keyValueStore.values.get('schemaVersion')).toBe('2');
});

test('data of a newer app version is refused', async () => {
  keyValueStore.values.set('schemaVersion', '2');

  await expect(runMigrations(keyValueStore, [])).rejects.toThrow('must be at most 1, got 2');
});
