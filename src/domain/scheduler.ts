import { round } from 'es-toolkit';

import type { Card } from '@/src/domain/records';
import {
  compareTimestamps,
  DAY_MS,
  getNextTimestamp,
  MINUTE_MS,
  toTimestamp,
} from '@/src/domain/timestamp';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const REVIEW_ROUND_SIZE = 20;

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const HARD_FACTOR = 1.2;
const EASY_FACTOR = 1.3;
const AGAIN_INTERVAL_DAYS = (10 * MINUTE_MS) / DAY_MS;
const MAX_INTERVAL_DAYS = 36_500;
/** The interval that "good" gives at `reps` 0 and 1. Past these, the card is in review. */
const LEARNING_INTERVALS_DAYS = [1, 6];

/** Returns a card that is due at once. */
export function createCard(wordId: string, nowMs: number): Card {
  return {
    wordId,
    due: toTimestamp(nowMs),
    intervalDays: 0,
    ease: INITIAL_EASE,
    reps: 0,
    lapses: 0,
    state: 'new',
  };
}

/** Returns the interval that `grade` would give. A better grade never gives a shorter one. */
export function getNextIntervalDays({ intervalDays, ease, reps }: Card, grade: Grade): number {
  const goodIntervalDays = LEARNING_INTERVALS_DAYS[reps] ?? intervalDays * ease;
  const intervalsByGrade: Record<Grade, number> = {
    again: AGAIN_INTERVAL_DAYS,
    hard: Math.min(Math.max(intervalDays, AGAIN_INTERVAL_DAYS) * HARD_FACTOR, goodIntervalDays),
    good: goodIntervalDays,
    easy: Math.max(Math.max(intervalDays, 1) * ease * EASY_FACTOR, goodIntervalDays),
  };
  return Math.min(intervalsByGrade[grade], MAX_INTERVAL_DAYS);
}

function getNextReps(reps: number, grade: Grade): number {
  if (grade === 'again') return 0;
  return grade === 'hard' ? reps : reps + 1;
}

function getNextState(state: Card['state'], nextReps: number): Card['state'] {
  if (nextReps >= LEARNING_INTERVALS_DAYS.length) return 'review';
  return state === 'review' || state === 'relearning' ? 'relearning' : 'learning';
}

export function scheduleCard(card: Card, grade: Grade, nowMs: number): Card {
  const intervalDays = getNextIntervalDays(card, grade);
  const reps = getNextReps(card.reps, grade);
  return {
    wordId: card.wordId,
    due: toTimestamp(nowMs + Math.round(intervalDays * DAY_MS)),
    intervalDays,
    ease: Math.max(round(card.ease + EASE_CHANGES[grade], 2), MIN_EASE),
    reps,
    lapses: grade === 'again' ? card.lapses + 1 : card.lapses,
    state: getNextState(card.state, reps),
    lastReviewedAt: getNextTimestamp(card.lastReviewedAt, nowMs),
  };
}

export function isCardDue(card: Card, nowMs: number): boolean {
  return Date.parse(card.due) <= nowMs;
}

/** Returns the cards that are due at `nowMs`, most overdue first. */
export function getDueCards(cards: Card[], nowMs: number): Card[] {
  return cards
    .filter((card) => isCardDue(card, nowMs))
    .sort((first, second) => compareTimestamps(first.due, second.due));
}
