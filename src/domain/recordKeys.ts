import { isEqual } from 'es-toolkit';

import type { RecordSet, RecordType } from '@/src/domain/records';

/** Identifies a record among those of every type, such as `cards:电阻`. */
export type RecordKey = string;

export function getRecordKey(type: RecordType, id: string): RecordKey {
  return `${type}:${id}`;
}

const PROFILE_KEY = getRecordKey('profile', 'profile');

function indexByKey(records: Partial<RecordSet>): Map<RecordKey, object> {
  const { profile, xpByDay = [], cards = [], lessonProgress = [], attempts = [] } = records;
  const index = new Map<RecordKey, object>();
  if (profile) index.set(PROFILE_KEY, profile);
  for (const day of xpByDay) index.set(getRecordKey('xpByDay', day.date), day);
  for (const card of cards) index.set(getRecordKey('cards', card.wordId), card);
  for (const lesson of lessonProgress) {
    index.set(getRecordKey('lessonProgress', lesson.lessonId), lesson);
  }
  for (const attempt of attempts) index.set(getRecordKey('attempts', attempt.id), attempt);
  return index;
}

export function listRecordKeys(records: Partial<RecordSet>): RecordKey[] {
  return [...indexByKey(records).keys()];
}

/** Returns the keys of the records that are identical in `first` and `second`. */
export function listEqualRecordKeys(first: RecordSet, second: RecordSet): RecordKey[] {
  const secondIndex = indexByKey(second);
  return [...indexByKey(first)]
    .filter(([key, record]) => isEqual(record, secondIndex.get(key)))
    .map(([key]) => key);
}

export function pickRecords(records: RecordSet, keys: RecordKey[]): RecordSet {
  const keySet = new Set(keys);
  const hasKey = (type: RecordType, id: string) => keySet.has(getRecordKey(type, id));
  return {
    profile: keySet.has(PROFILE_KEY) ? records.profile : undefined,
    xpByDay: records.xpByDay.filter(({ date }) => hasKey('xpByDay', date)),
    cards: records.cards.filter(({ wordId }) => hasKey('cards', wordId)),
    lessonProgress: records.lessonProgress.filter(({ lessonId }) =>
      hasKey('lessonProgress', lessonId),
    ),
    attempts: records.attempts.filter(({ id }) => hasKey('attempts', id)),
  };
}
