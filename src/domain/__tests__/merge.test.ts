import { mergeLessonProgress, mergeProfile, mergeProgress } from '@/src/domain/merge';
import { createProfile, createProgress } from '@/src/domain/progress';
import type { Card } from '@/src/domain/records';
import { createCard, scheduleCard } from '@/src/domain/scheduler';
import { toTimestamp } from '@/src/domain/timestamp';

const EARLIER_MS = Date.parse('2027-01-08T13:00:00Z');
const LATER_MS = Date.parse('2027-01-09T13:00:00Z');

describe('cards', () => {
  const newCard = createCard('电阻', LATER_MS);

  function mergeCards(first: Card, second: Card) {
    return mergeProgress(createProgress({ cards: [first] }), createProgress({ cards: [second] }))
      .cards['电阻'];
  }

  test('the later review wins, even with a shorter interval', () => {
    const laterCard = scheduleCard(newCard, 'again', LATER_MS);

    expect(mergeCards(laterCard, scheduleCard(newCard, 'easy', EARLIER_MS))).toEqual(laterCard);
  });

  test('a card that was never reviewed loses', () => {
    const reviewedCard = scheduleCard(newCard, 'again', EARLIER_MS);

    expect(mergeCards(reviewedCard, newCard)).toEqual(reviewedCard);
  });
});

describe('lesson progress', () => {
  const lesson = { lessonId: 'greetings', status: 'done', bestAccuracy: 0.5 } as const;

  test('the higher status and the higher accuracy win separately', () => {
    const merged = mergeLessonProgress(lesson, {
      ...lesson,
      status: 'inProgress',
      bestAccuracy: 0.9,
    });

    expect(merged).toStrictEqual({ ...lesson, bestAccuracy: 0.9 });
  });

  test('the earlier completion wins', () => {
    const merged = mergeLessonProgress(
      { ...lesson, completedAt: toTimestamp(LATER_MS) },
      { ...lesson, completedAt: toTimestamp(EARLIER_MS) },
    );

    expect(merged.completedAt).toBe(toTimestamp(EARLIER_MS));
  });
});

test('each day keeps its higher XP', () => {
  const merged = mergeProgress(
    { ...createProgress(), xpByDay: { '2027-01-08': 50, '2027-01-09': 10 } },
    { ...createProgress(), xpByDay: { '2027-01-08': 20, '2027-01-09': 30 } },
  );

  expect(merged.xpByDay).toEqual({ '2027-01-08': 50, '2027-01-09': 30 });
});

describe('profile', () => {
  const profile = createProfile({ activeTrackId: 'qc' }, EARLIER_MS);

  test('the later settings win', () => {
    const laterProfile = createProfile({ activeTrackId: 'cnc' }, LATER_MS);

    expect(mergeProfile(profile, laterProfile)).toEqual(laterProfile);
  });

  test('badges are united, each with its earliest time', () => {
    const earlierBadge = { id: 'streak-3', earnedAt: toTimestamp(EARLIER_MS) };
    const laterBadge = { id: 'streak-3', earnedAt: toTimestamp(LATER_MS) };
    const otherBadge = { ...laterBadge, id: 'words-20' };

    const merged = mergeProfile(
      { ...profile, badges: [laterBadge, otherBadge] },
      { ...profile, badges: [earlierBadge] },
    );

    expect(merged.badges).toEqual([earlierBadge, otherBadge]);
  });

  test('unlocks are united', () => {
    const unlocks = [
      { setId: 'listening', date: '2027-01-08' },
      { setId: 'listening', date: '2027-01-09' },
      { setId: 'tones', date: '2027-01-09' },
    ];

    const merged = mergeProfile(
      { ...profile, extendedUnlocks: unlocks.slice(0, 2) },
      { ...profile, extendedUnlocks: unlocks.slice(1) },
    );

    expect(merged.extendedUnlocks).toEqual(unlocks);
  });
});
