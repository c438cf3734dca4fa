import { RIME_DONORS } from '@/scripts/audio/parameters';
import { createLexicon } from '@/scripts/content/build/lexicon';
import { findHanViet } from '@/scripts/content/language/hanViet';
import { convertProse, getTraditional } from '@/scripts/content/language/traditional';
import { REPAIRED_SYLLABLES } from '@/src/domain/pinyin/homophones';

const createEntry = (hanzi: string, pinyin: string) => ({
  hanzi,
  pinyin: pinyin.split(' '),
  meaning: '',
});

test.each([
  ['干', 'gān', '乾'],
  ['干', 'gàn', '幹'],
  ['只', 'zhī', '隻'],
  ['只', 'zhǐ', '只'],
  ['松', 'sōng', '鬆'],
  ['后面', 'hòu miàn', '後面'],
  ['里', 'lǐ', '裡'],
  ['手表', 'shǒu biǎo', '手錶'],
  ['报表', 'bào biǎo', '報表'],
  ['头发', 'tóu fa', '頭髮'],
  ['发现', 'fā xiàn', '發現'],
  ['复位', 'fù wèi', '復位'],
  ['重复', 'chóng fù', '重複'],
  ['制程', 'zhì chéng', '製程'],
  ['批准', 'pī zhǔn', '批准'],
  ['标准', 'biāo zhǔn', '標準'],
  ['机台', 'jī tái', '機台'],
])('the traditional form of %s (%s) is %s', (hanzi, pinyin, expected) => {
  expect(getTraditional(createEntry(hanzi, pinyin))).toBe(expected);
});

test("the traditional form keeps the mainland's vocabulary", () => {
  expect(getTraditional(createEntry('软件', 'ruǎn jiàn'))).toBe('軟件');
});

describe('convertProse', () => {
  const lexicon = createLexicon([{ ...createEntry('不准', 'bù zhǔn'), traditional: '不准' }]);

  test('selects a form by the pinyin that follows the hanzi', () => {
    expect(convertProse('干 (gān) khác 干 (gàn).', lexicon)).toBe('乾 (gān) khác 幹 (gàn).');
  });

  test("uses a word's override", () => {
    expect(convertProse('不准 mạnh hơn 别.', lexicon)).toBe('不准 mạnh hơn 別.');
  });

  test('returns undefined if both scripts are equal', () => {
    expect(convertProse('Chào là 你好.', lexicon)).toBeUndefined();
  });
});

test.each([
  ['電阻', 'diàn zǔ', 'điện trở'],
  ['組長', 'zǔ zhǎng', 'tổ trưởng'],
  ['長度', 'cháng dù', 'trường độ'],
  ['良率', 'liáng lǜ', 'lương suất'],
  ['化學', 'huà xué', 'hóa học'],
  ['結果', 'jié guǒ', 'kết quả'],
  ['點兒', 'diǎn r', 'điểm nhi'],
])('the Hán-Việt reading of %s (%s) is "%s"', (traditional, pinyin, expected) => {
  expect(findHanViet(traditional, pinyin.split(' '))).toBe(expected);
});

test('the exercise generator knows every syllable that the audio build repairs', () => {
  const repairedSyllables = Object.keys(RIME_DONORS).map((syllable) => syllable.replace('v', 'ü'));
  expect(REPAIRED_SYLLABLES).toEqual(new Set(repairedSyllables));
});
