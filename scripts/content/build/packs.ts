import { compact } from 'es-toolkit';

import type { ClipRegistry } from '@/scripts/content/build/clips';
import { buildLesson, draftLesson, type LessonDraft } from '@/scripts/content/build/lesson';
import { createTrackLexicon } from '@/scripts/content/build/lexicon';
import type { CourseSource, TrackSource } from '@/scripts/content/sources/loadCourse';
import { indexById } from '@/src/data/recordIndex';
import { catalogSchema, type Catalog, type Pack } from '@/src/data/schemas';
import { TRACK_IDS, type Word } from '@/src/domain/course';

function draftTrack(track: TrackSource, course: CourseSource, clips: ClipRegistry): LessonDraft[] {
  const lexicon = createTrackLexicon(track, course);
  const context = { lexicon, clips, hasFullViReading: track.id === 'basics' };
  return track.units
    .flatMap((unit) => unit.lessons.map((source) => ({ source, unitId: unit.id })))
    .map(({ source, unitId }, index) =>
      draftLesson(source, { trackId: track.id, unitId, order: index + 1 }, context),
    );
}

function buildPack(track: TrackSource, drafts: LessonDraft[], wordsById: Map<string, Word>): Pack {
  const builtLessons = track.units.flatMap((unit) => {
    const unitDrafts = drafts.filter((draft) => draft.placement.unitId === unit.id);
    const unitWordIds = unitDrafts.flatMap((draft) => draft.wordIds);
    const unitWords = compact(unitWordIds.map((wordId) => wordsById.get(wordId)));
    return compact(unitDrafts.map((draft) => buildLesson(draft, unitWords)));
  });
  return {
    track: {
      id: track.id,
      titleVi: track.title,
      descriptionVi: track.description,
      order: TRACK_IDS.indexOf(track.id) + 1,
    },
    units: track.units.map((unit, index) => ({
      id: unit.id,
      trackId: track.id,
      titleVi: unit.title,
      order: index + 1,
    })),
    lessons: builtLessons.map(({ lesson }) => lesson),
    words: drafts.flatMap((draft) => draft.definedWords),
    dialogues: drafts.map((draft) => draft.dialogue),
    exercises: builtLessons.flatMap(({ exercises }) => exercises),
  };
}

export function buildPacks(course: CourseSource, clips: ClipRegistry): Pack[] {
  const tracks = course.tracks.map((track) => ({
    track,
    drafts: draftTrack(track, course, clips),
  }));
  const words = tracks.flatMap(({ drafts }) => drafts).flatMap((draft) => draft.definedWords);
  const wordsById = indexById(words);
  return tracks.map(({ track, drafts }) => buildPack(track, drafts, wordsById));
}

export function buildCatalog(packs: Pack[]): Catalog {
  // Parsing strips each lesson to its outline.
  return catalogSchema.parse({
    tracks: packs.map((pack) => pack.track),
    units: packs.flatMap((pack) => pack.units),
    lessons: packs.flatMap((pack) => pack.lessons),
    definedWordIds: Object.fromEntries(
      packs.map((pack) => [pack.track.id, pack.words.map((word) => word.id)]),
    ),
  });
}
