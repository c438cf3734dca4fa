import { range } from 'es-toolkit';

import {
  advanceRound,
  createRound,
  findNextDueMs,
  getForgottenWordIds,
  getLearningState,
  revertLastGrade,
} from '@/src/domain/review';
import { createCard, scheduleCard } from '@/src/domain/scheduler';

const dueCards = range(21).map((index) => createCard(`word-${index}`, index));
const round = createRound(dueCards);

test('a round holds the first 20 due cards', () => {
  expect(round.pendingCards).toEqual(dueCards.slice(0, 20));
});

test('a card without a grade leaves the round uncounted', () => {
  expect(advanceRound(round)).toEqual({ pendingCards: dueCards.slice(1, 20), gradedCards: [] });
});

test('reverting restores the round from before the last grade', () => {
  const expectedRound = advanceRound(round, 'good');

  expect(revertLastGrade(advanceRound(expectedRound, 'again'))).toEqual(expectedRound);
});

test('only a card graded "again" counts as forgotten', () => {
  const gradedRound = advanceRound(advanceRound(round, 'hard'), 'again');

  expect(getForgottenWordIds(gradedRound)).toEqual(['word-1']);
});

test('the next due time is the earliest of all cards', () => {
  expect(findNextDueMs([createCard('电阻', 20), createCard('电容', 10)])).toBe(10);
});

describe('getLearningState', () => {
  const newCard = createCard('电阻', 0);
  const learningCard = scheduleCard(newCard, 'good', 0);

  test.each([
    ['no card', 'unlearned', undefined],
    ['a new card', 'due', newCard],
    ['one "good"', 'learning', learningCard],
    ['two "good"', 'mastered', scheduleCard(learningCard, 'good', 0)],
  ])('a word with %s is %s', (_, expectedState, card) => {
    expect(getLearningState(card, 0)).toBe(expectedState);
  });
});
