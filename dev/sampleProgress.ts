import { range, sortBy, uniqBy } from 'es-toolkit';

import { getLessonOutlines, getTracks } from '@/src/data/catalog';
import { findNewBadges, getBadgeCounts } from '@/src/domain/badges';
import type { LessonOutline, TrackId } from '@/src/domain/course';
import { CATEGORIES, type Category } from '@/src/domain/exercises/exercise';
import { toLocalDate } from '@/src/domain/localDate';
import {
  ATTEMPT_RETENTION_DAYS,
  createProfile,
  createProgress,
  type Progress,
} from '@/src/domain/progress';
import { createRandom, type Random } from '@/src/domain/random';
import type { Attempt, Card, LessonProgress } from '@/src/domain/records';
import { createCard, type Grade, isCardDue, scheduleCard } from '@/src/domain/scheduler';
import { calculateLongestStreak } from '@/src/domain/streak';
import { DAY_MS, toTimestamp } from '@/src/domain/timestamp';

const FEW_WEEKS_DAY_COUNT = 21;
export const THREE_YEARS_DAY_COUNT = 1095;

/** The learner missed the day this many days ago, which ends the current streak. */
const MISSED_DAYS_AGO = 13;
const TODAY_XP = 30;
const DAILY_ATTEMPTS_PER_CATEGORY = 8;
const ERROR_PERCENTAGES: Record<Category, number> = {
  vocab: 12,
  listening: 24,
  tone: 40,
  grammar: 18,
  wordOrder: 29,
};
const GRADE_SAMPLES: Grade[] = ['again', 'hard', 'good', 'good', 'good', 'good', 'good', 'easy'];
const ACCURACY_SAMPLES = [0.7, 0.8, 0.9, 0.9, 1, 1];

type SampleOptions = {
  nowMs?: number;
  /** Days since onboarding. One lesson is finished a day, until the course ends. */
  dayCount?: number;
  trackId?: TrackId;
  /** Multiplies the days, cards and attempts. The extra cards have IDs outside the course. */
  scale?: number;
};

type StudyDay = { timeMs: number; lesson: LessonOutline };

function pickItem<Item>(random: Random, items: Item[]): Item {
  return items[random.nextInt(0, items.length - 1)] as Item;
}

function createUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    random.nextInt(0, 15).toString(16),
  );
}

/** Returns `newCard` after a review at each due time up to `lastReviewMs`. */
function simulateReviews(random: Random, newCard: Card, lastReviewMs: number): Card {
  let card = newCard;
  while (isCardDue(card, lastReviewMs)) {
    card = scheduleCard(card, pickItem(random, GRADE_SAMPLES), Date.parse(card.due));
  }
  return card;
}

function createAttempts(random: Random, { timeMs, lesson }: StudyDay, scale: number): Attempt[] {
  return range(DAILY_ATTEMPTS_PER_CATEGORY * scale).flatMap((index) =>
    CATEGORIES.map((category) => ({
      id: createUuid(random),
      exerciseId: `${lesson.id}-${category}-${index}`,
      category,
      correct: random.nextInt(1, 100) > ERROR_PERCENTAGES[category],
      at: toTimestamp(timeMs + index * 1000),
      wordId: pickItem(random, lesson.wordIds),
    })),
  );
}

/** Builds the progress of a regular learner of the real course. Equal options give equal results. */
export function createSampleProgress(options: SampleOptions = {}): Progress {
  const {
    nowMs = Date.now(),
    dayCount = FEW_WEEKS_DAY_COUNT,
    trackId = 'electronics',
    scale = 1,
  } = options;
  const random = createRandom(`${trackId} ${dayCount}`);
  const today = toLocalDate(nowMs);
  const tracks = sortBy(getTracks(), [({ id }) => id !== trackId]);
  const lessons = tracks.flatMap(({ id }) => getLessonOutlines(id));

  const studyDays = range(dayCount * scale, 0, -1)
    .filter((daysAgo) => daysAgo !== MISSED_DAYS_AGO)
    .map((daysAgo, index) => ({
      timeMs: nowMs - daysAgo * DAY_MS,
      lesson: lessons[index] ?? pickItem(random, lessons),
    }));
  const lessonDays = studyDays.slice(0, lessons.length);

  const lessonProgress = lessonDays.map(({ timeMs, lesson }): LessonProgress => ({
    lessonId: lesson.id,
    status: 'done',
    bestAccuracy: pickItem(random, ACCURACY_SAMPLES),
    completedAt: toTimestamp(timeMs),
  }));
  const newCards = lessonDays.flatMap(({ timeMs, lesson }) =>
    lesson.wordIds.map((wordId) => createCard(wordId, timeMs)),
  );
  const cards = uniqBy(newCards, ({ wordId }) => wordId).map((card) =>
    simulateReviews(random, card, nowMs - DAY_MS),
  );
  const extraCards = range(1, scale).flatMap((copyIndex) =>
    cards.map((card) => ({ ...card, wordId: `${card.wordId}(${copyIndex})` })),
  );
  const pastXp = studyDays.map(({ timeMs }) => ({
    date: toLocalDate(timeMs),
    xp: 2 * random.nextInt(45, 110),
  }));

  const progress = createProgress({
    lessonProgress,
    cards: cards.concat(extraCards),
    xpByDay: [...pastXp, { date: today, xp: TODAY_XP }],
    attempts: studyDays
      .filter(({ timeMs }) => timeMs > nowMs - ATTEMPT_RETENTION_DAYS * DAY_MS)
      .flatMap((studyDay) => createAttempts(random, studyDay, scale)),
  });

  const counts = getBadgeCounts(
    calculateLongestStreak(progress.xpByDay, today),
    lessonProgress,
    cards,
  );
  const earnedAt = toTimestamp(nowMs - DAY_MS);
  const badges = findNewBadges(counts, []).map(({ id }) => ({ id, earnedAt }));
  const profile = createProfile({ activeTrackId: trackId }, nowMs - dayCount * scale * DAY_MS);
  return { ...progress, profile: { ...profile, badges: sortBy(badges, ['id']) } };
}
