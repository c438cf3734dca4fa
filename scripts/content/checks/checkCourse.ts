import { checkEntry, checkSyllables } from '@/scripts/content/checks/checkEntry';
import { checkLesson } from '@/scripts/content/checks/checkLesson';
import { checkLabel } from '@/scripts/content/checks/limits';
import type { Dictionary } from '@/scripts/content/language/dictionary';
import { getEntryId, type Entry } from '@/scripts/content/sources/fieldSchemas';
import { getLessonWordIds } from '@/scripts/content/sources/lessonSchemas';
import {
  getDefinedWords,
  getTrackLessons,
  type CourseSource,
  type TrackSource,
} from '@/scripts/content/sources/loadCourse';
import { locateItems, type Source } from '@/scripts/content/sources/location';

const MAX_UNIT_TITLE_LENGTH = 28;
const MAX_WORD_MEANING_LENGTH = 32;

export function checkUniqueIds(ids: Source<string>[], verb: string): void {
  const filesById = new Map<string, string>();
  for (const { data: id, location } of ids) {
    const firstFile = filesById.get(id);
    if (firstFile) location.report(`${id} is already ${verb} in ${firstFile}`);
    else filesById.set(id, location.file);
  }
}

function locateEntryId({ data, location }: Source<Entry>): Source<string> {
  return { data: getEntryId(data), location };
}

export function checkGlossary(glossary: Source<Entry>[], dictionary: Dictionary): void {
  checkUniqueIds(glossary.map(locateEntryId), 'defined');
  for (const entry of glossary) checkEntry(entry, dictionary);
}

function checkTrack(track: TrackSource, courseWordIds: Set<string>, dictionary: Dictionary): void {
  checkGlossary(track.glossary, dictionary);
  for (const unit of track.units) {
    checkLabel(unit.title, unit.location.at('title'), MAX_UNIT_TITLE_LENGTH);
  }

  const lessons = getTrackLessons(track);
  for (const lesson of lessons) {
    checkLesson(lesson);
    // Only the words that Basics defines always have a Vietnamese-style reading.
    if (track.id === 'basics' && lesson.data.words.some((word) => 'use' in word)) {
      lesson.location.at('words').report('must not have "use" in Basics; define the word here');
    }
    checkGlossary(locateItems(lesson.data.glossary, lesson.location.at('glossary')), dictionary);
  }

  const listedIds = lessons.flatMap(({ data, location }) =>
    locateItems(getLessonWordIds(data), location.at('words')),
  );
  checkUniqueIds(listedIds, 'taught');
  for (const { data: wordId, location } of listedIds) {
    if (!courseWordIds.has(wordId)) location.at('use').report(`no lesson defines ${wordId}`);
  }
}

/** Runs the checks that need only the sources. Building the sentences reports unknown words. */
export function checkCourse(course: CourseSource, dictionary: Dictionary): void {
  checkGlossary(course.glossary, dictionary);
  const units = course.tracks.flatMap((track) => track.units);
  checkUniqueIds(
    units.map(({ id, location }) => ({ data: id, location })),
    'defined',
  );

  const words = course.tracks.flatMap(getTrackLessons).flatMap(getDefinedWords);
  checkUniqueIds(words.map(locateEntryId), 'defined');
  for (const word of words) {
    checkEntry(word, dictionary, MAX_WORD_MEANING_LENGTH);
    if (word.data.taiwan) checkSyllables(word.data.taiwan, word.location.at('taiwan', 'pinyin'));
  }

  const courseWordIds = new Set(words.map(({ data }) => getEntryId(data)));
  for (const track of course.tracks) checkTrack(track, courseWordIds, dictionary);
}
