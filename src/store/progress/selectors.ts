import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { findLessonOutline, findWordTrackId, getLessonOutlines } from '@/src/data/catalog';
import { BADGES, getBadgeCounts, getBadgeProgress } from '@/src/domain/badges';
import type { LocalDate } from '@/src/domain/localDate';
import { getDueCards } from '@/src/domain/scheduler';
import { DEFAULT_SETTINGS, getKnownSettings } from '@/src/domain/settings';
import { calculateLongestStreak, calculateStreak } from '@/src/domain/streak';
import { compareTimestamps } from '@/src/domain/timestamp';
import { calculateTotalXp } from '@/src/domain/xp';
import type { RootState } from '@/src/store/store';

const selectTodayArgument = (_: RootState, today: LocalDate) => today;

export const selectIsOnboarded = (state: RootState) => state.progress.profile !== undefined;

export const selectSettings = createSelector(
  [(state: RootState) => state.progress.profile?.settings ?? DEFAULT_SETTINGS],
  getKnownSettings,
);

export const selectXpByDay = (state: RootState) => state.progress.xpByDay;

export const selectDayXp = (state: RootState, date: LocalDate) => selectXpByDay(state)[date] ?? 0;

export const selectTotalXp = createSelector([selectXpByDay], calculateTotalXp);

export const selectStreak = createSelector([selectXpByDay, selectTodayArgument], calculateStreak);

export const selectLongestStreak = createSelector(
  [selectXpByDay, selectTodayArgument],
  calculateLongestStreak,
);

export const selectCard = (state: RootState, wordId: string) => state.progress.cards[wordId];

/** Leaves out the cards of words that only a newer app version has. */
export const selectCards = createSelector([(state: RootState) => state.progress.cards], (cards) =>
  Object.values(cards).filter(({ wordId }) => findWordTrackId(wordId)),
);

/** Most overdue first. */
export const selectDueCards = createSelector(
  [selectCards, (_: RootState, nowMs: number) => nowMs],
  getDueCards,
  // The default cache would keep one result for every value of `nowMs`.
  { memoize: lruMemoize },
);

/** Indexed by lesson ID. A lesson that was never opened has no entry. */
export const selectLessonProgress = (state: RootState) => state.progress.lessonProgress;

export const selectCompletedLessons = createSelector([selectLessonProgress], (lessonProgress) =>
  Object.values(lessonProgress).filter(
    ({ lessonId, status }) => status === 'done' && findLessonOutline(lessonId),
  ),
);

export const selectLessonSession = (state: RootState, lessonId: string) =>
  state.study.lessonSessions[lessonId];

/** Returns the active track's first lesson that is not done, or undefined for a finished track. */
export const selectNextLesson = (state: RootState) =>
  getLessonOutlines(selectSettings(state).activeTrackId).find(
    ({ id }) => selectLessonProgress(state)[id]?.status !== 'done',
  );

export const selectCanUndoGrade = (state: RootState) => state.study.undoableGrade !== null;

/** Oldest first. */
export const selectAttempts = createSelector(
  [(state: RootState) => state.progress.attempts],
  (attempts) =>
    Object.values(attempts).sort((first, second) => compareTimestamps(first.at, second.at)),
);

/** Leaves out the badges that only a newer app version has. */
export const selectEarnedBadges = createSelector(
  [(state: RootState) => state.progress.profile?.badges],
  (earnedBadges = []) => earnedBadges.filter(({ id }) => BADGES.some((badge) => badge.id === id)),
);

export const selectBadgeCounts = createSelector(
  [selectLongestStreak, selectCompletedLessons, selectCards],
  getBadgeCounts,
);

export const selectBadgeProgress = createSelector(
  [selectBadgeCounts, selectEarnedBadges],
  getBadgeProgress,
);

/** Returns the IDs of the extended sets that an ad unlocked for `today`. */
export const selectUnlockedSetIds = createSelector(
  [(state: RootState) => state.progress.profile?.extendedUnlocks, selectTodayArgument],
  (unlocks = [], today) => unlocks.filter(({ date }) => date === today).map(({ setId }) => setId),
);
