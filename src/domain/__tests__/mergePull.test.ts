import { INITIAL_SYNC_CURSOR } from '@/src/domain/account';
import { mergePull } from '@/src/domain/mergePull';
import { createProfile, createProgress, listRecords } from '@/src/domain/progress';
import type { RecordSet } from '@/src/domain/records';

const DATE = '2027-01-09';
const XP_KEY = `xpByDay:${DATE}`;
const INCREMENTAL_CURSOR = { ...INITIAL_SYNC_CURSOR, revision: 1 };

const createRecordSet = (records: Partial<RecordSet> = {}) => listRecords(createProgress(records));

describe('a local day of 30 XP', () => {
  const progress = createProgress({ xpByDay: [{ date: DATE, xp: 30 }] });

  test('is queued by a full pull that lacks it', () => {
    const { queue } = mergePull({ progress, queue: [] }, INITIAL_SYNC_CURSOR, createRecordSet());

    expect(queue).toEqual([XP_KEY]);
  });

  test('is not queued by an incremental pull of another day', () => {
    const records = createRecordSet({ xpByDay: [{ date: '2027-01-10', xp: 10 }] });

    expect(mergePull({ progress, queue: [] }, INCREMENTAL_CURSOR, records).queue).toEqual([]);
  });

  test('is queued when the account has less XP', () => {
    const records = createRecordSet({ xpByDay: [{ date: DATE, xp: 20 }] });

    expect(mergePull({ progress, queue: [] }, INCREMENTAL_CURSOR, records).queue).toEqual([XP_KEY]);
  });

  test.each([30, 40])('leaves the queue when the account has %i XP', (xp) => {
    const records = createRecordSet({ xpByDay: [{ date: DATE, xp }] });

    expect(mergePull({ progress, queue: [XP_KEY] }, INCREMENTAL_CURSOR, records).queue).toEqual([]);
  });
});

describe("local settings that are newer than the account's", () => {
  function getMergedTrackId(prefersAccountSettings: boolean) {
    const progress = createProgress({ profile: createProfile({ activeTrackId: 'cnc' }, 2) });
    const records = createRecordSet({ profile: createProfile({ activeTrackId: 'qc' }, 1) });
    const cursor = { ...INITIAL_SYNC_CURSOR, prefersAccountSettings };
    const { profile } = mergePull({ progress, queue: [] }, cursor, records).progress;
    return profile?.settings.activeTrackId;
  }

  test('are replaced at the first sign-in', () => {
    expect(getMergedTrackId(true)).toBe('qc');
  });

  test('are kept at a later sign-in', () => {
    expect(getMergedTrackId(false)).toBe('cnc');
  });
});
