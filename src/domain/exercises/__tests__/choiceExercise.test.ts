import { countBy, range } from 'es-toolkit';

import type { Word } from '@/src/domain/course';
import { createTestWord, DISTINCT_WORDS } from '@/src/domain/exercises/__tests__/testWords';
import { createChoiceExercise } from '@/src/domain/exercises/choiceExercise';
import { createRandom } from '@/src/domain/random';

const stop = createTestWord('停', 'tíng', 'dừng', { tags: ['verb', 'unit-1'] });

function getOptionHanzi(subject: Word, distractorPool: Word[], seed = 'seed') {
  const parameters = { id: 'id', type: 'listening', subject, distractorPool } as const;
  const exercise = createChoiceExercise(parameters, createRandom(seed));
  return exercise?.optionExpressions.map((option) => option.hanzi);
}

test.each([
  ['homophones', createTestWord('他', 'tā', 'anh ấy'), createTestWord('她', 'tā', 'chị ấy')],
  [
    'words with one meaning',
    createTestWord('二', 'èr', 'hai'),
    createTestWord('两', 'liǎng', 'Hai'),
  ],
  [
    'words that share one sense',
    createTestWord('拿', 'ná', 'cầm, lấy'),
    createTestWord('取', 'qǔ', 'lấy (ra); rút'),
  ],
  [
    'meanings that contain each other',
    createTestWord('错', 'cuò', 'lỗi'),
    createTestWord('坏', 'huài', 'bị lỗi'),
  ],
  [
    'listed synonyms',
    createTestWord('戴', 'dài', 'đeo'),
    createTestWord('穿', 'chuān', 'mặc', { synonymIds: ['戴'] }),
  ],
  [
    'words that the voice does not separate',
    createTestWord('分', 'fēn', 'phút'),
    createTestWord('封', 'fēng', 'dán kín'),
  ],
])('%s are never options together', (_kind, subject, conflictingWord) => {
  const options = getOptionHanzi(subject, [conflictingWord, ...DISTINCT_WORDS]);
  expect(options).toHaveLength(4);
  expect(options).not.toContain(conflictingWord.hanzi);
});

test('prefers distractors of the same kind and unit', () => {
  const similarWords = [
    createTestWord('搬', 'bān', 'khiêng', { tags: stop.tags }),
    createTestWord('等', 'děng', 'đợi', { tags: stop.tags }),
    createTestWord('打扫', 'dǎ sǎo', 'quét dọn', { tags: stop.tags }),
  ];
  const options = getOptionHanzi(stop, [...DISTINCT_WORDS, ...similarWords]);
  expect(new Set(options)).toEqual(new Set(['停', '搬', '等', '打扫']));
});

test('prefers a distractor of the same length', () => {
  const pool = [...DISTINCT_WORDS, createTestWord('刀', 'dāo', 'dao')];
  expect(getOptionHanzi(stop, pool)).toContain('刀');
});

test('creates no exercise from two distractors', () => {
  expect(getOptionHanzi(stop, DISTINCT_WORDS.slice(0, 2))).toBeUndefined();
});

test("the answer's position is uniform", () => {
  const positions = range(1000).map((seed) =>
    getOptionHanzi(stop, DISTINCT_WORDS, String(seed))?.indexOf('停'),
  );
  const counts = Object.values(countBy(positions, String));
  expect(counts).toHaveLength(4);
  expect(Math.min(...counts)).toBeGreaterThan(210);
});
