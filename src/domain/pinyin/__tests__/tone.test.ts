import { getTone, removeTone, setTone, toNumberedSyllable } from '@/src/domain/pinyin/tone';

test.each([
  ['jī', 1],
  ['chéng', 2],
  ['nǚ', 3],
  ['lǜ', 4],
  ['le', 5],
  ['r', 5],
])('%s has tone %i', (syllable, expectedTone) => {
  expect(getTone(syllable)).toBe(expectedTone);
});

test.each(['hǎo', 'xiǎng', 'xuě', 'gěi', 'zǒu', 'huǒ', 'jiǔ', 'shuǐ', 'nǚ', 'ěr'])(
  'setTone puts the mark of %s on the right vowel',
  (syllable) => {
    expect(setTone(removeTone(syllable), 3)).toBe(syllable);
  },
);

test('setTone replaces an existing mark', () => {
  expect(setTone('lǜ', 2)).toBe('lǘ');
});

test('toNumberedSyllable writes ü as v', () => {
  expect(toNumberedSyllable('lǜ')).toBe('lv4');
});
