import { readdirSync, readFileSync } from 'node:fs';

import { difference, uniq } from 'es-toolkit';
import { create } from 'fontkit';

import { FONT_DIRECTORY } from '@/scripts/fonts/buildFonts';
import { getChineseCharacters, readInterfaceText } from '@/scripts/fonts/characterSets';

const CONTENT_DIRECTORY = 'assets/content';
const LATIN_FONTS = ['Inter-Regular.ttf', 'Inter-SemiBold.ttf', 'Inter-ExtraBold.ttf'];

/** The JSON fields that hold traditional characters. */
const TRADITIONAL_FIELD_PATTERN = /(?:[tT]raditional"|"taiwan":\{"hanzi"): ?"(?:[^"\\]|\\.)*"/g;

// The app does not show the clip list.
const contentText = readdirSync(CONTENT_DIRECTORY)
  .filter((file) => file !== 'clips.json')
  .map((file) => readFileSync(`${CONTENT_DIRECTORY}/${file}`, 'utf8'))
  .join('');
const allText = contentText + readInterfaceText();

function findMissingCharacters(fontFile: string, characters: string[]): string[] {
  const font = create(readFileSync(`${FONT_DIRECTORY}/${fontFile}`));
  const codePoints = new Set<number | undefined>('characterSet' in font ? font.characterSet : []);
  return characters.filter((character) => !codePoints.has(character.codePointAt(0)));
}

test.each(LATIN_FONTS)(
  '%s has every non-Chinese character of the content and interface',
  (fontFile) => {
    const characters = difference(uniq([...allText]), ['\n', ...getChineseCharacters(allText)]);
    expect(findMissingCharacters(fontFile, characters)).toEqual([]);
  },
);

test.each(LATIN_FONTS)(
  '%s has every Vietnamese and pinyin letter that a user can type',
  (fontFile) => {
    const addMarks = (vowels: string, marks: string) =>
      [...vowels].flatMap((vowel) => [...marks].map((mark) => vowel + vowel + mark)).join('');
    const letters = `đ${addMarks('aăâeêioôơuưy', '\u0300\u0301\u0303\u0309\u0323')}${addMarks('aeiouü', '\u0304\u0301\u030c\u0300')}`;
    const text = letters + letters.toUpperCase();
    expect(
      findMissingCharacters(fontFile, [...text.normalize('NFC'), ...text.normalize('NFD')]),
    ).toEqual([]);
  },
);

test('the simplified font has every Chinese character of the content and interface', () => {
  expect(findMissingCharacters('NotoSansSC-Regular.ttf', getChineseCharacters(allText))).toEqual(
    [],
  );
});

test('the traditional font has every character of the traditional texts', () => {
  const characters = getChineseCharacters(
    contentText.match(TRADITIONAL_FIELD_PATTERN)?.join('') ?? '',
  );
  expect(characters).toContain('機');
  expect(findMissingCharacters('NotoSansTC-Regular.ttf', characters)).toEqual([]);
});
