import { applySandhi, getPronunciation } from '@/src/domain/pinyin/sandhi';
import { splitSyllables } from '@/src/domain/pinyin/syllable';

/** Both arguments separate words with spaces. */
function speakPhrase(hanzi: string, pinyin: string) {
  const pinyinWords = pinyin.split(' ');
  const words = hanzi
    .split(' ')
    .map((word, index) => ({ hanzi: word, syllables: splitSyllables(pinyinWords[index] ?? '') }));
  return applySandhi(words)
    .map((word) => word.spoken.join(''))
    .join(' ');
}

test.each([
  ['tone 3 before tone 3 becomes tone 2', '你好', 'nǐhǎo', 'níhǎo'],
  ['tone 3 changes across words', '很 好', 'hěn hǎo', 'hén hǎo'],
  ['tone 3 changes within a word first', '我 可以', 'wǒ kěyǐ', 'wǒ kéyǐ'],
  ['only the last of a run keeps tone 3', '五 点 五', 'wǔ diǎn wǔ', 'wú dián wǔ'],
  ['erhua does not block sandhi', '哪儿 有', 'nǎr yǒu', 'nár yǒu'],
  ['不 is tone 2 before tone 4', '不 对', 'bù duì', 'bú duì'],
  ['不 is tone 4 before other tones', '不行', 'bùxíng', 'bùxíng'],
  ['不 follows the underlying tone of 一', '不 一起', 'bù yīqǐ', 'bù yìqǐ'],
  ['a neutral 不 stays neutral', '看不见', 'kànbujiàn', 'kànbujiàn'],
  ['a homophone of 不 is unchanged', '步骤', 'bùzhòu', 'bùzhòu'],
  ['一 is tone 2 before tone 4', '一 次', 'yī cì', 'yí cì'],
  ['一 is tone 2 before an underlying tone 4', '一 个', 'yī ge', 'yí ge'],
  ['一 is tone 4 before other tones', '一 箱', 'yī xiāng', 'yì xiāng'],
  ['一 is unchanged at the end of a phrase', '三百 一', 'sānbǎi yī', 'sānbǎi yī'],
  ['一 is unchanged at the end of a word', '统一 放', 'tǒngyī fàng', 'tǒngyī fàng'],
  ['一 is unchanged as an ordinal', '第 一 次', 'dì yī cì', 'dì yī cì'],
  ['一 is unchanged as the last digit', '二十 一 个', 'èrshí yī gè', 'èrshí yī gè'],
  ['一 is unchanged in a digit string', '一 零 二', 'yī líng èr', 'yī líng èr'],
  ['a homophone of 一 is unchanged', '医院', 'yīyuàn', 'yīyuàn'],
])('%s', (_rule, hanzi, pinyin, expected) => {
  expect(speakPhrase(hanzi, pinyin)).toBe(expected);
});

test('fixedTone keeps 一 in tone 1', () => {
  const word = { hanzi: '一号', syllables: ['yī', 'hào'], fixedTone: true };
  expect(getPronunciation(word).spoken).toEqual(['yī', 'hào']);
});

test('written pinyin shows the sandhi of 一 but not that of tone 3', () => {
  const word = { hanzi: '一百五', syllables: ['yī', 'bǎi', 'wǔ'] };
  expect(getPronunciation(word).written).toEqual(['yì', 'bǎi', 'wǔ']);
});
