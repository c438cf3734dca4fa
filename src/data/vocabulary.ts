import { uniq } from 'es-toolkit';

import { getLessonOutlines, getWordTrackId } from '@/src/data/catalog';
import type { LessonOutline, TrackId } from '@/src/domain/course';

/** Returns the word IDs of the tracks' lessons in order, each once. Loads no pack. */
export function listWordIds(trackIds: readonly TrackId[]): string[] {
  return uniq(trackIds.flatMap(getLessonOutlines).flatMap(({ wordIds }) => wordIds));
}

/** Returns the lesson that teaches the word in the track that defines it. */
export function getWordLesson(wordId: string): LessonOutline {
  const lessons = getLessonOutlines(getWordTrackId(wordId));
  const lesson = lessons.find(({ wordIds }) => wordIds.includes(wordId));
  if (!lesson) throw new Error(`No lesson lists wordId "${wordId}"`);
  return lesson;
}
