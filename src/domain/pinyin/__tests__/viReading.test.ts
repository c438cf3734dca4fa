import { getViReading, hasDifficultSound } from '@/src/domain/pinyin/viReading';

test.each([
  ['xiǎo xīn', 'xẻo xin'],
  ['láo bǎn', 'láo pản'],
  ['bāng máng', 'pang máng'],
  ['shí èr', 'sứ ờ'],
  ['kāi guān', 'khai quan'],
  ['chē jiān', 'tr’ơ chen'],
  ['guà guó guì gǔn', 'quà cúa quầy quẩn'],
  ['yí yòu yuè yǐng', 'ý dầu duề ỉnh'],
  ['wǔ wǒ wài wèn', 'ủ ủa oài uần'],
  ['qù xùn quán lǜ', 'ch’ùy xuỳn ch’oén lùy'],
  ['huà huáng', 'hòa hoáng'],
  ['jǐ zǐ', 'chỉ chử'],
  ['xiè xie', 'xiề xiê'],
  ['nǎ r', 'nả-ơ'],
])('reads %s as %s', (pinyin, expected) => {
  expect(getViReading(pinyin.split(' '))).toBe(expected);
});

test('names a syllable that is not pinyin', () => {
  expect(() => getViReading(['xyz'])).toThrow('syllable "xyz" is not valid pinyin');
});

test.each(['zhǎng', 'chē', 'shì', 'rè', 'zǔ', 'cuò', 'qì', 'lǜ', 'xù', 'yuán'])(
  '%s is a difficult sound',
  (syllable) => {
    expect(hasDifficultSound(['dà', syllable])).toBe(true);
  },
);

test('a word without those sounds is not difficult', () => {
  expect(hasDifficultSound(['kāi', 'jī'])).toBe(false);
});
