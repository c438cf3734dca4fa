import { compact } from 'es-toolkit';

import { getEntryId, type Entry } from '@/scripts/content/sources/fieldSchemas';
import { getLessonWordIds } from '@/scripts/content/sources/lessonSchemas';
import {
  getDefinedWords,
  getTrackLessons,
  type CourseSource,
  type TrackSource,
} from '@/scripts/content/sources/loadCourse';
import type { SourceLocation } from '@/scripts/content/sources/location';

/** Resolves a word of a sentence to the course word or glossary entry that defines it. */
export type Lexicon = (wordId: string) => Entry | undefined;

/** Creates a lexicon that looks in `entries` first, then in `fallback`. */
export function createLexicon(entries: readonly Entry[], fallback?: Lexicon): Lexicon {
  const entriesById = new Map(entries.map((entry) => [getEntryId(entry), entry]));
  return (wordId) => entriesById.get(wordId) ?? fallback?.(wordId);
}

function createWordLexicon(course: CourseSource): Lexicon {
  const words = course.tracks.flatMap(getTrackLessons).flatMap(getDefinedWords);
  return createLexicon(words.map(({ data }) => data));
}

/** Looks in the shared glossary, then in the words of all tracks. */
export function createCourseLexicon(course: CourseSource): Lexicon {
  return createLexicon(
    course.glossary.map(({ data }) => data),
    createWordLexicon(course),
  );
}

/** Looks in the words that the track's lessons list, then in its glossary, then in the course. */
export function createTrackLexicon(track: TrackSource, course: CourseSource): Lexicon {
  const listedIds = getTrackLessons(track).flatMap(({ data }) => getLessonWordIds(data));
  const listedWords = compact(listedIds.map(createWordLexicon(course)));
  const glossary = track.glossary.map(({ data }) => data);
  return createLexicon(listedWords, createLexicon(glossary, createCourseLexicon(course)));
}

/** Looks up `wordId`, and reports it at `location` if it is unknown. */
export function resolveEntry(
  wordId: string,
  lexicon: Lexicon,
  location: SourceLocation,
): Entry | undefined {
  const entry = lexicon(wordId);
  if (entry) return entry;
  location.report(
    /^\p{Script=Han}+(\(.+\))?$/u.test(wordId)
      ? `${wordId} is in no lesson or glossary; add it to a glossary or split it with spaces`
      : `"${wordId}" must be hanzi; the voice cannot speak digits, letters or symbols`,
  );
  return undefined;
}
