import { createProfile, createProgress, listRecords } from '@/src/domain/progress';
import { listEqualRecordKeys, listRecordKeys, pickRecords } from '@/src/domain/recordKeys';
import { createCard, scheduleCard } from '@/src/domain/scheduler';

const card = createCard('电阻', 0);
const otherCard = createCard('电容', 0);
const records = listRecords(
  createProgress({ profile: createProfile({}, 0), cards: [card, otherCard] }),
);

test("a key is the record's type and ID", () => {
  expect(listRecordKeys(records)).toEqual(['profile:profile', 'cards:电阻', 'cards:电容']);
});

test('a changed record does not count as equal', () => {
  const changedRecords = { ...records, cards: [scheduleCard(card, 'good', 0), otherCard] };

  expect(listEqualRecordKeys(records, changedRecords)).toEqual(['profile:profile', 'cards:电容']);
});

test('pickRecords returns only the records of the given keys', () => {
  expect(listRecordKeys(pickRecords(records, ['cards:电容']))).toEqual(['cards:电容']);
});
