import type { LocalDate } from '@/src/domain/localDate';
import type { Attempt, Card, LessonProgress, Profile, RecordSet } from '@/src/domain/records';
import { changeSettings, DEFAULT_SETTINGS, type Settings } from '@/src/domain/settings';
import { toTimestamp } from '@/src/domain/timestamp';

export const ATTEMPT_RETENTION_DAYS = 30;

export type XpByDay = Record<LocalDate, number>;

/** Every record of one learner, indexed by date, word ID, lesson ID and attempt ID. */
export type Progress = {
  /** Absent until onboarding ends or an account's profile arrives. */
  profile?: Profile;
  xpByDay: XpByDay;
  cards: Record<string, Card>;
  lessonProgress: Record<string, LessonProgress>;
  attempts: Record<string, Attempt>;
};

export function createProfile(settings: Partial<Settings>, nowMs: number): Profile {
  return {
    settings: changeSettings(DEFAULT_SETTINGS, settings),
    settingsUpdatedAt: toTimestamp(nowMs),
    badges: [],
    extendedUnlocks: [],
  };
}

export function createProgress(records: Partial<RecordSet> = {}): Progress {
  const progress: Progress = { xpByDay: {}, cards: {}, lessonProgress: {}, attempts: {} };
  upsertRecords(progress, records);
  return progress;
}

/** Mutates `progress`: each of `records` replaces the record with the same ID. */
export function upsertRecords(progress: Progress, records: Partial<RecordSet>): void {
  const { profile, xpByDay = [], cards = [], lessonProgress = [], attempts = [] } = records;
  if (profile) progress.profile = profile;
  for (const { date, xp } of xpByDay) progress.xpByDay[date] = xp;
  for (const card of cards) progress.cards[card.wordId] = card;
  for (const lesson of lessonProgress) progress.lessonProgress[lesson.lessonId] = lesson;
  for (const attempt of attempts) progress.attempts[attempt.id] = attempt;
}

export function listRecords(progress: Progress): RecordSet {
  return {
    profile: progress.profile,
    xpByDay: Object.entries(progress.xpByDay).map(([date, xp]) => ({ date, xp })),
    cards: Object.values(progress.cards),
    lessonProgress: Object.values(progress.lessonProgress),
    attempts: Object.values(progress.attempts),
  };
}
