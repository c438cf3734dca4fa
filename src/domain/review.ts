import type { Card } from '@/src/domain/records';
import { type Grade, isCardDue, REVIEW_ROUND_SIZE } from '@/src/domain/scheduler';

export type LearningState = 'unlearned' | 'due' | 'learning' | 'mastered';

type GradedCard = { card: Card; grade: Grade };

/** The first of `pendingCards` is on screen. `gradedCards` is in the order of grading. */
export type ReviewRound = { pendingCards: Card[]; gradedCards: GradedCard[] };

/** `card` is undefined for a word whose lesson is not completed. */
export function getLearningState(card: Card | undefined, nowMs: number): LearningState {
  if (!card) return 'unlearned';
  if (isCardDue(card, nowMs)) return 'due';
  return card.state === 'review' ? 'mastered' : 'learning';
}

/** Returns the earliest due time in epoch milliseconds, or undefined if `cards` is empty. */
export function findNextDueMs(cards: Card[]): number | undefined {
  return cards.length === 0 ? undefined : Math.min(...cards.map(({ due }) => Date.parse(due)));
}

export function createRound(dueCards: Card[]): ReviewRound {
  return { pendingCards: dueCards.slice(0, REVIEW_ROUND_SIZE), gradedCards: [] };
}

/** Moves past the current card. Without a `grade`, the card leaves the round uncounted. */
export function advanceRound(round: ReviewRound, grade?: Grade): ReviewRound {
  const [card, ...pendingCards] = round.pendingCards;
  const gradedCards = card && grade ? [...round.gradedCards, { card, grade }] : round.gradedCards;
  return { pendingCards, gradedCards };
}

/** Makes the last graded card the current card again. */
export function revertLastGrade({ pendingCards, gradedCards }: ReviewRound): ReviewRound {
  const revertedCards = gradedCards.slice(-1).map(({ card }) => card);
  return {
    pendingCards: [...revertedCards, ...pendingCards],
    gradedCards: gradedCards.slice(0, -1),
  };
}

export function getForgottenWordIds({ gradedCards }: ReviewRound): string[] {
  return gradedCards.filter(({ grade }) => grade === 'again').map(({ card }) => card.wordId);
}
