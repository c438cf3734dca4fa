import { createFakeKeyValueStore } from '@/dev/standIns/fakeKeyValueStore';
import { createCard, scheduleCard } from '@/src/domain/scheduler';
import version1 from '@/src/storage/__tests__/version1.json';
import { openStorage } from '@/src/storage/storage';

function createFilledStore(values: object) {
  const keyValueStore = createFakeKeyValueStore();
  for (const [key, value] of Object.entries(values))
    keyValueStore.values.set(key, JSON.stringify(value));
  return keyValueStore;
}

// version1.json is what phones hold. If this test fails, add a migration and leave the file as it is.
test('data in format version 1 opens whole', async () => {
  const [attempt] = version1['attempts/2027-01-13'];

  const { loadedData } = await openStorage(createFilledStore(version1));

  expect(loadedData).toEqual({
    syncQueue: ['cards:电阻'],
    cards: { 电阻: version1['cards/electronics'][0] },
    lessonProgress: version1.lessonProgress,
    lessonSessions: version1.lessonSessions,
    attempts: { [attempt!.id]: attempt },
    xpByDay: version1.xpByDay,
    profile: version1.profile,
    adsRemoved: true,
    dueReminderTimes: version1.dueReminderTimes,
    challenge: version1.challenge,
    isSessionExpired: true,
    syncCursor: version1.syncCursor,
    ownerUserId: version1.ownerUserId,
    ownerIdentifier: version1.ownerIdentifier,
  });
});

test('a card stays under its key after its word moves to another track', async () => {
  const card = createCard('电阻', 0);
  const gradedCard = scheduleCard(card, 'good', 0);
  const keyValueStore = createFilledStore({ 'cards/cnc': [card] });
  const storage = await openStorage(keyValueStore);

  await storage.saveData({ ...storage.loadedData, cards: { 电阻: gradedCard } });

  expect(Object.fromEntries(keyValueStore.values)).toEqual({
    schemaVersion: '1',
    'cards/cnc': JSON.stringify([gradedCard]),
  });
});
