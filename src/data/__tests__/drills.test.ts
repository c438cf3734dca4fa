import { createOneLessonProgress, createTestAttempts } from '@/dev/testing/testProgress';
import { getLessonOutlines } from '@/src/data/catalog';
import { generateCategoryDrill, generateExtendedSet } from '@/src/data/drills';
import { TRACK_IDS } from '@/src/domain/course';
import { CATEGORIES } from '@/src/domain/exercises/exercise';
import { SET_DEFINITIONS, SET_IDS } from '@/src/domain/extendedSets';
import { createProgress, listRecords } from '@/src/domain/progress';
import { createCard } from '@/src/domain/scheduler';

const TODAY = '2027-01-13';
const lessons = TRACK_IDS.flatMap(getLessonOutlines);
const progress = createOneLessonProgress();
const { cards, lessonProgress } = listRecords(progress);
const mixedSet = generateExtendedSet(progress, 'mixed', TODAY);

test.each(SET_IDS)('any one finished lesson fills the %s set', (setId) => {
  const insufficientLessons = lessons.filter((lesson) => {
    const exercises = generateExtendedSet(createOneLessonProgress([], lesson), setId, TODAY);
    return exercises.length !== SET_DEFINITIONS[setId].exerciseCount;
  });
  expect(insufficientLessons.map(({ id }) => id)).toEqual([]);
});

test.each(CATEGORIES)('any one finished lesson gives a %s drill', (category) => {
  const insufficientLessons = lessons.filter(
    (lesson) =>
      generateCategoryDrill(createOneLessonProgress([], lesson), category, TODAY).length === 0,
  );
  expect(insufficientLessons.map(({ id }) => id)).toEqual([]);
});

test('a set does not depend on the order of the stored cards', () => {
  const reordered = createProgress({ cards: [...cards].reverse(), lessonProgress });
  expect(generateExtendedSet(reordered, 'mixed', TODAY)).toEqual(mixedSet);
});

test('a set has other questions on the next day', () => {
  const nextSet = generateExtendedSet(progress, 'mixed', '2027-01-14');
  expect(nextSet.map(({ prompt }) => prompt)).not.toEqual(mixedSet.map(({ prompt }) => prompt));
});

test('a set ignores the words and lessons of a newer app version', () => {
  const newerProgress = createProgress({
    cards: [...cards, createCard('unknown-word', 0)],
    lessonProgress: [
      ...lessonProgress,
      { lessonId: 'unknown-lesson', status: 'done', bestAccuracy: 1 },
    ],
  });
  expect(generateExtendedSet(newerProgress, 'mixed', TODAY)).toEqual(mixedSet);
});

test('a category drill changes after an answer', () => {
  const attempts = createTestAttempts({ category: 'vocab', timeMs: 0, correctCount: 1 });
  expect(generateCategoryDrill(createOneLessonProgress(attempts), 'vocab', TODAY)).not.toEqual(
    generateCategoryDrill(progress, 'vocab', TODAY),
  );
});
