import { createProfile, createProgress, upsertRecords } from '@/src/domain/progress';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';

test('a new profile has the chosen settings over the defaults', () => {
  expect(createProfile({ activeTrackId: 'cnc' }, 0).settings).toEqual({
    ...DEFAULT_SETTINGS,
    activeTrackId: 'cnc',
  });
});

test('an upsert replaces only the record with the same ID', () => {
  const progress = { ...createProgress(), xpByDay: { '2027-01-08': 50, '2027-01-09': 12 } };

  upsertRecords(progress, { xpByDay: [{ date: '2027-01-09', xp: 10 }] });

  expect(progress.xpByDay).toEqual({ '2027-01-08': 50, '2027-01-09': 10 });
});
