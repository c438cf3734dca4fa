import { createTestWord } from '@/src/domain/exercises/__tests__/testWords';
import {
  createFillBlankExercise,
  createOrderExercise,
} from '@/src/domain/exercises/sentenceExercises';
import { createRandom } from '@/src/domain/random';

const answer = createTestWord('别', 'bié', 'đừng');
const tiles = [answer, createTestWord('动', 'dòng', 'động')];
const sentence = { ...createTestWord('别动', 'bié dòng', 'Đừng động vào.'), tokens: tiles };
const distractors = [createTestWord('先', 'xiān', 'trước')];

test('a word bank has the answer and the distractors', () => {
  const definition = { sentence, answer, blankIndex: 0, distractors };

  const { options } = createFillBlankExercise('id', definition, createRandom('seed'));

  expect(new Set(options)).toEqual(new Set(['别', '先']));
});

test("the tiles are the sentence's words and the distractors", () => {
  const definition = { sentence, tiles, alternativeAnswers: [], distractors };

  const { options } = createOrderExercise('id', definition, createRandom('seed'));

  expect(new Set(options)).toEqual(new Set(['别', '动', '先']));
});
