import { uniq } from 'es-toolkit';
import fc from 'fast-check';

import { createTestWord, DISTINCT_WORDS } from '@/src/domain/exercises/__tests__/testWords';
import { generateDrill, type DrillParameters } from '@/src/domain/exercises/drill';
import { CATEGORIES } from '@/src/domain/exercises/exercise';
import {
  createFillBlankExercise,
  createOrderExercise,
} from '@/src/domain/exercises/sentenceExercises';
import { createRandom } from '@/src/domain/random';

const answer = createTestWord('别', 'bié', 'đừng');
const tiles = [createTestWord('先', 'xiān', 'trước'), answer, createTestWord('动', 'dòng', 'động')];
const sentence = {
  ...createTestWord('先别动', 'xiān bié dòng', 'Khoan hãy động vào.'),
  tokens: tiles,
};
const fillBlank = createFillBlankExercise(
  'blank',
  { sentence, answer, blankIndex: 1, distractors: DISTINCT_WORDS.slice(0, 3) },
  createRandom('seed'),
);
const order = createOrderExercise(
  'order',
  { sentence, tiles, alternativeAnswers: [['别', '先', '动']], distractors: [] },
  createRandom('seed'),
);

function generateTestDrill(overrides: Partial<DrillParameters> = {}) {
  return generateDrill({
    words: DISTINCT_WORDS,
    distractorWords: DISTINCT_WORDS,
    authoredExercises: [fillBlank, order],
    categories: CATEGORIES,
    weakWordIds: [],
    exerciseCount: 10,
    seed: 'seed',
    ...overrides,
  });
}

test('a drill has the requested number of exercises, each with its own ID', () => {
  expect(uniq(generateTestDrill().map((exercise) => exercise.id))).toHaveLength(10);
});

test('a drill is the same for the same seed', () => {
  expect(generateTestDrill()).toEqual(generateTestDrill());
});

test('a drill differs for another seed', () => {
  expect(generateTestDrill({ seed: 'other' })).not.toEqual(generateTestDrill());
});

test('a mixed drill covers all categories', () => {
  const categories = generateTestDrill().map((exercise) => exercise.category);
  expect(new Set(categories)).toEqual(new Set(CATEGORIES));
});

test.each(CATEGORIES)('a %s drill has no other category', (category) => {
  const drill = generateTestDrill({ categories: [category] });
  expect(uniq(drill.map((exercise) => exercise.category))).toEqual([category]);
});

test('a drill tests only learned words', () => {
  const drill = generateTestDrill({ words: DISTINCT_WORDS.slice(0, 1), authoredExercises: [] });
  expect(drill.map((exercise) => exercise.wordId)).toEqual(['开机', '开机', '开机']);
});

test('a drill tests no word twice while other words are untested', () => {
  const drill = generateTestDrill({ categories: ['listening', 'tone'], exerciseCount: 12 });
  expect(uniq(drill.map((exercise) => exercise.wordId))).toHaveLength(12);
});

test('a drill starts with the weak words', () => {
  const weakWordIds = ['图纸', '食堂'];
  const drill = generateTestDrill({ categories: ['tone'], weakWordIds, exerciseCount: 2 });
  expect(new Set(drill.map((exercise) => exercise.wordId))).toEqual(new Set(weakWordIds));
});

test('a drill starts with the sentence of a weak word', () => {
  const authoredExercises = DISTINCT_WORDS.map(({ id }) => ({ ...fillBlank, id, wordId: id }));
  const drill = generateTestDrill({
    categories: ['grammar'],
    authoredExercises,
    weakWordIds: ['工资'],
  });
  expect(drill[0]?.wordId).toBe('工资');
});

test('a drill is empty before any lesson is finished', () => {
  expect(generateTestDrill({ words: [], authoredExercises: [] })).toEqual([]);
});

test('tiles never start in an accepted order', () => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const [exercise] = generateTestDrill({ categories: ['wordOrder'], seed });
      expect(['先动别', '别动先', '动先别', '动别先']).toContain(exercise?.options.join(''));
    }),
    { seed: 1 },
  );
});
