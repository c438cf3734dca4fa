import { range } from 'es-toolkit';

import type { Word } from '@/src/domain/course';
import { createTestWord } from '@/src/domain/exercises/__tests__/testWords';
import { createReadingExercise } from '@/src/domain/exercises/readingExercise';
import { createRandom } from '@/src/domain/random';

/** Returns every option that appears for `word` under any of 50 seeds. */
function collectOptions(word: Word) {
  const exercises = range(50).map((seed) =>
    createReadingExercise('id', word, createRandom(String(seed))),
  );
  return new Set(exercises.flatMap((exercise) => exercise?.options ?? []));
}

test('offers all four tones of a monosyllable', () => {
  const options = collectOptions(createTestWord('刀', 'dāo', 'dao'));
  expect(options).toEqual(new Set(['dāo', 'dáo', 'dǎo', 'dào']));
});

test('sets tone 1 against tone 4 where the word has them', () => {
  const options = collectOptions(createTestWord('安全帽', 'ān quán mào', 'mũ bảo hộ'));
  expect(options).toEqual(new Set(['ān quán mào', 'àn quán mào', 'ān quán māo', 'àn quán māo']));
});

test('does not vary a neutral syllable', () => {
  const options = collectOptions(createTestWord('师傅', 'shī fu', 'thợ cả'));
  expect(options).toEqual(new Set(['shī fu', 'shí fu', 'shǐ fu', 'shì fu']));
});

const taiwan = { hanzi: '綜合', pinyin: 'zònghé', audioFile: 'zong4he2.mp3' };

test.each([
  ['the spoken form of two third tones', createTestWord('你好', 'nǐ hǎo', 'xin chào'), 'ní hǎo'],
  ['a spelling that sounds like the answer', createTestWord('图纸', 'tú zhǐ', 'bản vẽ'), 'tǔ zhǐ'],
  ['the dictionary tone of 不', createTestWord('不对', 'bú duì', 'sai'), 'bù duì'],
  ['the dictionary tone of 一', createTestWord('一起', 'yì qǐ', 'cùng nhau'), 'yī qǐ'],
  ["Taiwan's reading", createTestWord('综合', 'zōng hé', 'tổng hợp', { taiwan }), 'zòng hé'],
])('%s is not a distractor', (_kind, word, correctVariant) => {
  const options = collectOptions(word);
  expect(options).toContain(word.syllables.join(' '));
  expect(options).not.toContain(correctVariant);
});

test('creates no exercise for a word without a fixed tone', () => {
  expect(collectOptions(createTestWord('不', 'bù', 'không')).size).toBe(0);
});
