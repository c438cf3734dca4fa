import { uniq } from 'es-toolkit';
import fc from 'fast-check';

import type { Word } from '@/src/domain/course';
import { createTestWord, DISTINCT_WORDS } from '@/src/domain/exercises/__tests__/testWords';
import { generateDrill } from '@/src/domain/exercises/drill';
import { CATEGORIES, type Exercise, type ExerciseOfType } from '@/src/domain/exercises/exercise';

// The alphabets are small, so that most vocabularies have homophones and shared meanings.
const characterArbitrary = fc.constantFrom(
  ['他', 'tā'],
  ['她', 'tā'],
  ['在', 'zài'],
  ['再', 'zài'],
  ['买', 'mǎi'],
  ['卖', 'mài'],
  ['埋', 'mái'],
  ['好', 'hǎo'],
  ['了', 'le'],
);
const meaningArbitrary = fc.constantFrom('mua', 'bán', 'tốt', 'ở', 'lại', 'rồi', 'chôn', 'họ');
const wordArbitrary = fc
  .tuple(fc.array(characterArbitrary, { minLength: 1, maxLength: 3 }), meaningArbitrary)
  .map(([characters, meaning]) =>
    createTestWord(
      characters.map(([hanzi]) => hanzi).join(''),
      characters.map(([, syllable]) => syllable).join(' '),
      meaning,
      { tags: ['generated'] },
    ),
  );
const vocabularyArbitrary = fc
  .uniqueArray(wordArbitrary, { minLength: 8, maxLength: 30, selector: (word) => word.id })
  .map((words) => [...words, ...DISTINCT_WORDS.slice(0, 4)]);

/** Asserts `verify` for every exercise of `type` in the drills of 100 random vocabularies. */
function assertForAll<Type extends Exercise['type']>(
  type: Type,
  verify: (exercise: ExerciseOfType<Type>, words: Word[]) => void,
) {
  expect.hasAssertions();
  fc.assert(
    fc.property(vocabularyArbitrary, fc.string(), (words, seed) => {
      generateDrill({
        words,
        distractorWords: words,
        authoredExercises: [],
        categories: CATEGORIES,
        weakWordIds: [],
        exerciseCount: 15,
        seed,
      })
        .filter((exercise): exercise is ExerciseOfType<Type> => exercise.type === type)
        .forEach((exercise) => verify(exercise, words));
    }),
    { seed: 1 },
  );
}

test.each(['meaning', 'listening'] as const)(
  "exactly one %s option is the word's meaning",
  (type) => {
    assertForAll(type, ({ options, answer, wordId }, words) => {
      const meaning = words.find((word) => word.id === wordId)?.meaningVi;
      expect(options.filter((option) => option === meaning)).toEqual([answer]);
    });
  },
);

test.each(['meaning', 'listening', 'reading'] as const)(
  'a %s exercise has four different options',
  (type) => {
    assertForAll(type, ({ options }) => expect(uniq(options)).toHaveLength(4));
  },
);

test('no two listening options have the same pinyin', () => {
  assertForAll('listening', ({ optionExpressions }) => {
    expect(uniq(optionExpressions.map((option) => option.pinyin))).toHaveLength(4);
  });
});

test("exactly one reading option is the word's pinyin", () => {
  assertForAll('reading', ({ options, answer, subject }) => {
    expect(options.filter((option) => option.replaceAll(' ', '') === subject.pinyin)).toEqual([
      answer,
    ]);
  });
});

test('each word of a match has exactly one meaning among the options', () => {
  assertForAll('match', ({ pairs, options }) => {
    for (const [, meaning] of pairs) {
      expect(options.filter((option) => option === meaning)).toHaveLength(1);
    }
  });
});

test('no two words of a match have the same pinyin', () => {
  assertForAll('match', ({ pairExpressions }) => {
    expect(uniq(pairExpressions.map((word) => word.pinyin))).toHaveLength(pairExpressions.length);
  });
});

test('the columns of a match are not already aligned', () => {
  assertForAll('match', ({ options, answer }) => expect(options).not.toEqual(answer));
});
