import { memoize, once } from 'es-toolkit';

import {
  findWordTrackId,
  getLessonOutline,
  getLessonOutlines,
  getWordTrackId,
} from '@/src/data/catalog';
import { getRequired, indexById } from '@/src/data/recordIndex';
import type { Pack } from '@/src/data/schemas';
import {
  TRACK_IDS,
  type Dialogue,
  type Lesson,
  type TrackId,
  type Word,
} from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';

// Metro evaluates a module at its first `require`, so no pack is loaded at start-up.
const PACK_LOADERS: Record<TrackId, () => Pack> = {
  basics: () => require('@/assets/content/basics.json'),
  electronics: () => require('@/assets/content/electronics.json'),
  cnc: () => require('@/assets/content/cnc.json'),
  qc: () => require('@/assets/content/qc.json'),
};

const getPackIndex = memoize((trackId: TrackId) => {
  const pack = PACK_LOADERS[trackId]();
  return {
    lessons: indexById(pack.lessons),
    words: indexById(pack.words),
    dialogues: indexById(pack.dialogues),
    exercises: indexById(pack.exercises),
  };
});

export function getLesson(lessonId: string): Lesson {
  const { lessons } = getPackIndex(getLessonOutline(lessonId).trackId);
  return getRequired(lessons, lessonId, 'lessonId');
}

export function getWord(wordId: string): Word {
  return getRequired(getPackIndex(getWordTrackId(wordId)).words, wordId, 'wordId');
}

/** Returns undefined for an ID that only another version of the course has. */
export function findWord(wordId: string): Word | undefined {
  return findWordTrackId(wordId) && getWord(wordId);
}

/** Returns the words of the track's lessons in course order, including other tracks' words. */
export const getWords: (trackId: TrackId) => Word[] = memoize((trackId: TrackId) =>
  getLessonOutlines(trackId).flatMap((lesson) => lesson.wordIds.map(getWord)),
);

/** Returns every course word once. Loads all packs. */
export const getAllWords = once((): Word[] =>
  TRACK_IDS.flatMap((trackId) => [...getPackIndex(trackId).words.values()]),
);

export function getDialogue(lesson: Lesson): Dialogue {
  return getRequired(getPackIndex(lesson.trackId).dialogues, lesson.dialogueId, 'dialogueId');
}

export function getExercises(lesson: Lesson): Exercise[] {
  const { exercises } = getPackIndex(lesson.trackId);
  return lesson.exerciseIds.map((exerciseId) => getRequired(exercises, exerciseId, 'exerciseId'));
}
