import fc from 'fast-check';

import { type Card, cardSchema } from '@/src/domain/records';
import {
  createCard,
  getDueCards,
  getNextIntervalDays,
  type Grade,
  GRADES,
  scheduleCard,
} from '@/src/domain/scheduler';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@/src/domain/timestamp';

const NOW_MS = Date.parse('2027-01-09T13:00:00Z');

function applyGrades(...grades: Grade[]) {
  return grades.reduce(
    (card, grade) => scheduleCard(card, grade, NOW_MS),
    createCard('电阻', NOW_MS),
  );
}

describe('scheduleCard', () => {
  test('a first "good" makes the card due in 1 day, in the learning state', () => {
    expect(applyGrades('good')).toMatchObject({
      due: toTimestamp(NOW_MS + DAY_MS),
      state: 'learning',
    });
  });

  test('a second "good" gives 6 days and the review state', () => {
    expect(applyGrades('good', 'good')).toMatchObject({ intervalDays: 6, state: 'review' });
  });

  test('a third "good" multiplies the interval by the ease', () => {
    expect(applyGrades('good', 'good', 'good')).toMatchObject({ intervalDays: 15, ease: 2.5 });
  });

  test('"again" sends a review card back to relearning in 10 minutes', () => {
    expect(applyGrades('good', 'good', 'again')).toMatchObject({
      due: toTimestamp(NOW_MS + 10 * MINUTE_MS),
      ease: 2.3,
      reps: 0,
      lapses: 1,
      state: 'relearning',
    });
  });

  test('a lapsed card is still relearning after one "good"', () => {
    expect(applyGrades('good', 'good', 'again', 'good').state).toBe('relearning');
  });

  test('"hard" multiplies the interval by 1.2 and keeps reps', () => {
    expect(applyGrades('good', 'good', 'hard')).toMatchObject({
      intervalDays: expect.closeTo(7.2),
      ease: 2.35,
      reps: 2,
    });
  });

  test('"easy" multiplies the interval by 1.3 and the ease from before the grade', () => {
    expect(applyGrades('good', 'good', 'easy')).toMatchObject({ intervalDays: 19.5, ease: 2.65 });
  });

  test('"hard" gives a new card 12 minutes', () => {
    expect(applyGrades('hard').due).toBe(toTimestamp(NOW_MS + 12 * MINUTE_MS));
  });

  test('"easy" gives a new card 3.25 days', () => {
    expect(applyGrades('easy').intervalDays).toBe(3.25);
  });

  test('lastReviewedAt advances when the clock was set back', () => {
    const card = scheduleCard(applyGrades('good'), 'good', NOW_MS - DAY_MS);

    expect(card.lastReviewedAt).toBe(toTimestamp(NOW_MS + 1));
  });
});

describe('after any grades', () => {
  const cards = fc
    .array(fc.constantFrom(...GRADES), { maxLength: 60, size: 'max' })
    .map((grades) => applyGrades(...grades));

  function assertForAllCards(assertCard: (card: Card) => void) {
    fc.assert(fc.property(cards, assertCard), { seed: 1, numRuns: 500 });
  }

  test('again ≤ hard ≤ good ≤ easy', () => {
    assertForAllCards((card) => {
      const intervals = GRADES.map((grade) => getNextIntervalDays(card, grade));
      expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
    });
  });

  test('the ease is at least 1.3', () => {
    assertForAllCards((card) => expect(card.ease).toBeGreaterThanOrEqual(1.3));
  });

  test('the interval is at most 36,500 days', () => {
    assertForAllCards((card) => expect(card.intervalDays).toBeLessThanOrEqual(36_500));
  });

  test('the card is a valid record', () => {
    assertForAllCards((card) => expect(cardSchema.parse(card)).toEqual(card));
  });
});

test('getDueCards returns the due cards, most overdue first', () => {
  const cards = [
    createCard('电阻', NOW_MS),
    createCard('电容', NOW_MS + 1),
    createCard('芯片', NOW_MS - 1),
  ];

  expect(getDueCards(cards, NOW_MS).map(({ wordId }) => wordId)).toEqual(['芯片', '电阻']);
});
