import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { compact } from 'es-toolkit';

import { glossarySchema, type Entry } from '@/scripts/content/sources/fieldSchemas';
import {
  lessonSourceSchema,
  trackSourceSchema,
  type LessonSource,
  type WordSource,
} from '@/scripts/content/sources/lessonSchemas';
import {
  createLocation,
  locateItems,
  type Problem,
  type Source,
  type SourceLocation,
} from '@/scripts/content/sources/location';
import { readSource } from '@/scripts/content/sources/readSource';
import { TRACK_IDS, type TrackId } from '@/src/domain/course';

const GLOSSARY_FILE = 'glossary.yaml';
const TRACK_FILE = 'track.yaml';

export type UnitSource = {
  id: string;
  title: string;
  location: SourceLocation;
  lessons: Source<LessonSource>[];
};

export type TrackSource = {
  id: TrackId;
  title: string;
  description: string;
  location: SourceLocation;
  units: UnitSource[];
  glossary: Source<Entry>[];
};

export type CourseSource = {
  tracks: TrackSource[];
  glossary: Source<Entry>[];
};

export function getTrackLessons(track: TrackSource): Source<LessonSource>[] {
  return track.units.flatMap((unit) => unit.lessons);
}

/** Returns the words that a lesson defines, without those that it lists with `use`. */
export function getDefinedWords(lesson: Source<LessonSource>): Source<WordSource>[] {
  return locateItems(lesson.data.words, lesson.location.at('words')).flatMap(
    ({ data, location }) => ('use' in data ? [] : [{ data, location }]),
  );
}

function loadGlossary(directory: string, problems: Problem[]): Source<Entry>[] {
  const glossary = readSource(path.join(directory, GLOSSARY_FILE), glossarySchema, problems);
  return glossary ? locateItems(glossary.data, glossary.location) : [];
}

function loadTrack(id: TrackId, directory: string, problems: Problem[]): TrackSource | undefined {
  const track = readSource(path.join(directory, TRACK_FILE), trackSourceSchema, problems);
  if (!track) return undefined;
  const loadedFiles = new Set([TRACK_FILE, GLOSSARY_FILE]);

  function loadLesson({ data: lessonId, location }: Source<string>) {
    const fileName = `${lessonId.slice(`${id}-`.length)}.yaml`;
    const file = path.join(directory, fileName);
    if (!lessonId.startsWith(`${id}-`) || !existsSync(file)) {
      location.report(`"${lessonId}" must be "${id}-" followed by the name of a lesson file`);
      return undefined;
    }
    if (loadedFiles.has(fileName)) {
      location.report(`"${lessonId}" is listed twice`);
      return undefined;
    }
    loadedFiles.add(fileName);
    const lesson = readSource(file, lessonSourceSchema, problems);
    if (lesson && lesson.data.id !== lessonId) {
      lesson.location.at('id').report(`must be "${lessonId}", got "${lesson.data.id}"`);
    }
    return lesson;
  }

  const units = locateItems(track.data.units, track.location.at('units')).map(
    ({ data, location }) => ({
      ...data,
      location,
      lessons: compact(locateItems(data.lessons, location.at('lessons')).map(loadLesson)),
    }),
  );
  for (const fileName of readdirSync(directory)) {
    if (/^[^.].*\.ya?ml$/.test(fileName) && !loadedFiles.has(fileName)) {
      createLocation(path.join(directory, fileName), problems).report(
        `is not listed in ${TRACK_FILE}`,
      );
    }
  }
  const glossary = loadGlossary(directory, problems);
  return { ...track.data, id, location: track.location, units, glossary };
}

/** Reads all tracks. A file that cannot be read is added to `problems` and left out. */
export function loadCourse(contentDirectory: string, problems: Problem[]): CourseSource {
  return {
    glossary: loadGlossary(contentDirectory, problems),
    tracks: compact(
      TRACK_IDS.map((id) => loadTrack(id, path.join(contentDirectory, id), problems)),
    ),
  };
}
