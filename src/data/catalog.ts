import { getRequired, indexById } from '@/src/data/recordIndex';
import type { Catalog } from '@/src/data/schemas';
import type { LessonOutline, Track, TrackId, Unit } from '@/src/domain/course';

const catalog: Catalog = require('@/assets/content/catalog.json');

// Lists are grouped once, so that each getter returns a stable reference for memoized selectors.
const trackIndex = new Map(
  catalog.tracks.map((track) => [
    track.id,
    {
      track,
      units: catalog.units.filter((unit) => unit.trackId === track.id),
      lessons: catalog.lessons.filter((lesson) => lesson.trackId === track.id),
    },
  ]),
);
const unitsById = indexById(catalog.units);
const lessonsById = indexById(catalog.lessons);
const trackIdsByWordId = new Map(
  catalog.tracks.flatMap(({ id }) => catalog.definedWordIds[id].map((wordId) => [wordId, id])),
);

export function getTracks(): Track[] {
  return catalog.tracks;
}

export function getTrack(trackId: TrackId): Track {
  return getRequired(trackIndex, trackId, 'trackId').track;
}

export function getUnits(trackId: TrackId): Unit[] {
  return getRequired(trackIndex, trackId, 'trackId').units;
}

export function getUnit(unitId: string): Unit {
  return getRequired(unitsById, unitId, 'unitId');
}

/** Returns the track's lessons in course order. */
export function getLessonOutlines(trackId: TrackId): LessonOutline[] {
  return getRequired(trackIndex, trackId, 'trackId').lessons;
}

export function findLessonOutline(lessonId: string): LessonOutline | undefined {
  return lessonsById.get(lessonId);
}

export function getLessonOutline(lessonId: string): LessonOutline {
  return getRequired(lessonsById, lessonId, 'lessonId');
}

/** Returns the track whose pack defines the word. */
export function findWordTrackId(wordId: string): TrackId | undefined {
  return trackIdsByWordId.get(wordId);
}

export function getWordTrackId(wordId: string): TrackId {
  return getRequired(trackIdsByWordId, wordId, 'wordId');
}
