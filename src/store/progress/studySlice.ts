import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Badge } from '@/src/domain/badges';
import type { LessonSession } from '@/src/domain/lessonSession';
import type { LocalDate } from '@/src/domain/localDate';
import type { Card } from '@/src/domain/records';
import { localDataCleared } from '@/src/store/sharedActions';

type UndoableGrade = { previousCard: Card; xpDate: LocalDate };

type StudyState = {
  /** Indexed by lesson ID. */
  lessonSessions: Record<string, LessonSession>;
  undoableGrade: UndoableGrade | null;
  /** Badges that the next summary screen will show. */
  unannouncedBadges: Badge[];
};

const initialState: StudyState = { lessonSessions: {}, undoableGrade: null, unannouncedBadges: [] };

/** Lessons, drills and review rounds that are under way on this phone. */
export const studySlice = createSlice({
  name: 'study',
  initialState,
  reducers: {
    lessonSessionSaved(state, action: PayloadAction<LessonSession>) {
      state.lessonSessions[action.payload.lessonId] = action.payload;
    },
    lessonSessionEnded(state, action: PayloadAction<string>) {
      delete state.lessonSessions[action.payload];
    },
    undoableGradeSaved(state, action: PayloadAction<UndoableGrade>) {
      state.undoableGrade = action.payload;
    },
    undoableGradeCleared(state) {
      state.undoableGrade = null;
    },
    badgesAwarded(state, action: PayloadAction<Badge[]>) {
      state.unannouncedBadges.push(...action.payload);
    },
    badgesAnnounced(state) {
      state.unannouncedBadges = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(localDataCleared, () => initialState);
  },
});

export const {
  lessonSessionSaved,
  lessonSessionEnded,
  undoableGradeSaved,
  undoableGradeCleared,
  badgesAwarded,
  badgesAnnounced,
} = studySlice.actions;
