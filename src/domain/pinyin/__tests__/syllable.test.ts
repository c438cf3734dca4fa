import { joinSyllables, parseSyllable, splitSyllables } from '@/src/domain/pinyin/syllable';

test.each([
  ['zhuāng', { initial: 'zh', final: 'uang', tone: 1 }],
  ['qù', { initial: 'q', final: 'ü', tone: 4 }],
  ['yuán', { initial: '', final: 'üan', tone: 2 }],
  ['wǒ', { initial: '', final: 'uo', tone: 3 }],
  ['a', { initial: '', final: 'a', tone: 5 }],
])('parses %s', (syllable, expected) => {
  expect(parseSyllable(syllable)).toEqual(expected);
});

test.each(['', 'r', 'xyz', 'haoo', 'máy'])('rejects "%s" as a syllable', (text) => {
  expect(parseSyllable(text)).toBeUndefined();
});

const words: [string, string[]][] = [
  ['diànzǔ', ['diàn', 'zǔ']],
  ["shí'èr", ['shí', 'èr']],
  ["bǎo'ān", ['bǎo', 'ān']],
  ['fǎngōng', ['fǎn', 'gōng']],
  ['kěnéng', ['kě', 'néng']],
  ['gōngrén', ['gōng', 'rén']],
  ['zhèr', ['zhè', 'r']],
];

test.each(words)('joins the syllables of %s', (pinyin, syllables) => {
  expect(joinSyllables(syllables)).toBe(pinyin);
});

test.each(words)('splits %s into syllables', (pinyin, syllables) => {
  expect(splitSyllables(pinyin)).toEqual(syllables);
});

test('splitting a sentence drops capitals and punctuation', () => {
  expect(splitSyllables('Xiān tíngjī, bié dòng.')).toEqual(['xiān', 'tíng', 'jī', 'bié', 'dòng']);
});
