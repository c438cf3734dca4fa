import { readFileSync } from 'node:fs';

import { countBy, difference, uniq } from 'es-toolkit';
import { z } from 'zod';

import { clipRequestSchema } from '@/scripts/audio/clipRequest';
import { catalogSchema, packSchema } from '@/src/data/schemas';
import { TRACK_IDS } from '@/src/domain/course';
import { CATEGORIES, type Exercise } from '@/src/domain/exercises/exercise';

const readOutput = (name: string) => readFileSync(`assets/content/${name}.json`, 'utf8');

const packs = TRACK_IDS.map((trackId) => packSchema.parse(JSON.parse(readOutput(trackId))));
const lessons = packs.flatMap((pack) => pack.lessons);
const words = packs.flatMap((pack) => pack.words);
const exercises = packs.flatMap((pack) => pack.exercises);

/** Returns the IDs of the lessons whose exercises do not satisfy `predicate`. */
function findFailingLessons(
  predicate: (lessonExercises: Exercise[], wordIds: string[]) => boolean,
) {
  return lessons
    .filter(
      ({ exerciseIds, wordIds }) =>
        !predicate(
          exercises.filter(({ id }) => exerciseIds.includes(id)),
          wordIds,
        ),
    )
    .map((lesson) => lesson.id);
}

function getOptionExpressions(exercise: Exercise) {
  if (exercise.type === 'match') return exercise.pairExpressions;
  return 'optionExpressions' in exercise && exercise.type !== 'order'
    ? exercise.optionExpressions
    : [];
}

describe.each([
  ['lessons', lessons, 120],
  ['words', words, 900],
  ['exercises', exercises, 1000],
])("the course's %s", (_name, records, minCount) => {
  test('have distinct IDs', () => {
    expect(uniq(records.map(({ id }) => id))).toHaveLength(records.length);
  });

  test(`number at least ${minCount}`, () => {
    expect(records.length).toBeGreaterThanOrEqual(minCount);
  });
});

test("the catalog outlines the packs' lessons", () => {
  expect(lessons).toMatchObject(catalogSchema.parse(JSON.parse(readOutput('catalog'))).lessons);
});

test('every lesson has all six exercise types', () => {
  expect(findFailingLessons((items) => uniq(items.map(({ type }) => type)).length === 6)).toEqual(
    [],
  );
});

test('every lesson covers all categories', () => {
  const hasAllCategories = (items: Exercise[]) =>
    difference(
      CATEGORIES,
      items.map(({ category }) => category),
    ).length === 0;
  expect(findFailingLessons(hasAllCategories)).toEqual([]);
});

test('every lesson tests a word and a whole sentence by ear', () => {
  const hasBothKinds = (items: Exercise[]) => {
    const listenings = items.filter((item) => item.type === 'listening');
    return (
      listenings.some(({ wordId }) => wordId) &&
      listenings.some(({ subject }) => subject.pinyin.includes(' '))
    );
  };
  expect(findFailingLessons(hasBothKinds)).toEqual([]);
});

test('every lesson tests all of its words', () => {
  const testsAllWords = (items: Exercise[], wordIds: string[]) => {
    const testedHanzi = items.flatMap((item) =>
      item.type === 'match' ? item.pairs.map(([hanzi]) => hanzi) : item.prompt,
    );
    return words
      .filter(({ id }) => wordIds.includes(id))
      .every(({ hanzi }) => testedHanzi.includes(hanzi));
  };
  expect(findFailingLessons(testsAllWords)).toEqual([]);
});

test.each(['hanzi', 'pinyin', 'meaningVi'] as const)(
  'no two options of an exercise share their %s',
  (field) => {
    const failingExercises = exercises.filter((exercise) => {
      const values = getOptionExpressions(exercise).map((option) => option[field]);
      return uniq(values).length < values.length;
    });
    expect(failingExercises).toEqual([]);
  },
);

test('each of the four positions holds at least a fifth of the answers', () => {
  const positions = exercises.flatMap(({ options, answer }) =>
    typeof answer === 'string' ? [options.indexOf(answer)] : [],
  );
  const counts = countBy(positions, String);
  expect(Object.keys(counts)).toEqual(['0', '1', '2', '3']);
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(positions.length / 5);
});

test('every word and sentence of Basics has a Vietnamese-style reading', () => {
  const basicsJson = readOutput('basics');
  expect(basicsJson.split('"viReading":')).toHaveLength(basicsJson.split('"meaningVi":').length);
});

test('every clip that a pack names is requested', () => {
  const requests = z.array(clipRequestSchema).parse(JSON.parse(readOutput('clips')));
  const usedFiles = TRACK_IDS.flatMap((trackId) => readOutput(trackId).match(/\w+\.mp3/g) ?? []);
  expect(
    difference(
      usedFiles,
      requests.map((request) => request.audioFile),
    ),
  ).toEqual([]);
});
