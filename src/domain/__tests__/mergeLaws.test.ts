import fc from 'fast-check';

import { TRACK_IDS } from '@/src/domain/course';
import { mergeProgress } from '@/src/domain/merge';
import { createProgress, type Progress } from '@/src/domain/progress';
import { LESSON_STATUSES } from '@/src/domain/records';
import { createCard, GRADES, scheduleCard } from '@/src/domain/scheduler';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { toTimestamp } from '@/src/domain/timestamp';

const PARAMETERS = { seed: 1, numRuns: 300 };

// Few IDs and times, so that records often collide and tie.
const ids = fc.constantFrom('a', 'b', 'c');
const times = fc.integer({ min: 1, max: 3 });
const timestamps = times.map(toTimestamp);
const dates = fc.constantFrom('2027-01-08', '2027-01-09');

const profiles = fc.record({
  settings: fc
    .constantFrom(...TRACK_IDS)
    .map((activeTrackId) => ({ ...DEFAULT_SETTINGS, activeTrackId })),
  settingsUpdatedAt: timestamps,
  badges: fc.uniqueArray(fc.record({ id: ids, earnedAt: timestamps }), {
    selector: ({ id }) => id,
  }),
  extendedUnlocks: fc.uniqueArray(fc.record({ setId: ids, date: dates }), {
    selector: ({ setId, date }) => setId + date,
  }),
});

const cards = fc
  .tuple(ids, times, fc.option(fc.constantFrom(...GRADES)))
  .map(([wordId, timeMs, grade]) => {
    const card = createCard(wordId, timeMs);
    return grade ? scheduleCard(card, grade, timeMs) : card;
  });

const lessons = fc.record({
  lessonId: ids,
  status: fc.constantFrom(...LESSON_STATUSES),
  bestAccuracy: fc.constantFrom(0, 0.5, 1),
  completedAt: fc.option(timestamps, { nil: undefined }),
});

const attempts = ids.map((id) => ({
  id,
  exerciseId: id,
  category: 'tone' as const,
  correct: false,
  at: toTimestamp(1),
}));

const copies = fc
  .record({
    profile: fc.option(profiles, { nil: undefined }),
    xpByDay: fc.array(fc.record({ date: dates, xp: fc.nat(100) })),
    cards: fc.array(cards),
    lessonProgress: fc.array(lessons),
    attempts: fc.array(attempts),
  })
  .map(createProgress);

/** The profile's lists are sets: their order carries no meaning. */
function ignoreListOrder({ profile, ...records }: Progress) {
  const extendedUnlocks = new Set(profile?.extendedUnlocks);
  return { ...records, ...profile, badges: new Set(profile?.badges), extendedUnlocks };
}

test('mergeProgress is commutative', () => {
  const property = fc.property(copies, copies, (first, second) => {
    expect(mergeProgress(first, second)).toEqual(mergeProgress(second, first));
  });
  fc.assert(property, PARAMETERS);
});

test('mergeProgress is associative', () => {
  const property = fc.property(copies, copies, copies, (first, second, third) => {
    expect(mergeProgress(mergeProgress(first, second), third)).toEqual(
      mergeProgress(first, mergeProgress(second, third)),
    );
  });
  fc.assert(property, PARAMETERS);
});

test('mergeProgress is idempotent', () => {
  const property = fc.property(copies, (progress) => {
    expect(ignoreListOrder(mergeProgress(progress, progress))).toEqual(ignoreListOrder(progress));
  });
  fc.assert(property, PARAMETERS);
});
