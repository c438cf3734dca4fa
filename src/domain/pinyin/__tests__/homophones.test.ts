import { areNearHomophones } from '@/src/domain/pinyin/homophones';

test.each([
  ['equal pinyin', 'tā', 'tā'],
  ['in and ing', 'jīnshǔ', 'jīngshǔ'],
  ['yin and ying', 'yìn', 'yìng'],
  ['en and eng', 'fēn', 'fēng'],
  ['zhu and zu', 'zhǔ', 'zǔ'],
  ['zhuo and zuo', 'zhuó', 'zuó'],
  ['a repaired syllable and its donor', 'kǎo', 'gǎo'],
  ['tones that sandhi makes equal', 'qǐmǎ', 'qímǎ'],
  ['sentences that differ in punctuation', 'Tíngjī le.', 'Tíngjī le?'],
])('the voice does not separate %s', (_contrast, first, second) => {
  expect(areNearHomophones(first, second)).toBe(true);
});

test.each([
  ['tones', 'mǎi', 'mài'],
  ['an and ang', 'bān', 'bāng'],
  ['zhao and zao', 'zhǎo', 'zǎo'],
  ['words of different length', 'jī', 'jīqì'],
])('the voice separates %s', (_contrast, first, second) => {
  expect(areNearHomophones(first, second)).toBe(false);
});
