import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { range, uniq } from 'es-toolkit';

const STRINGS_DIRECTORY = 'src/strings';

/** Users type into text fields, so the Latin fonts keep whole blocks, whatever the content uses. */
const LATIN_BLOCKS = [
  [0x0020, 0x007e], // ASCII
  [0x00a0, 0x017f], // Latin-1 and Latin Extended-A
  [0x01a0, 0x01b0], // Vietnamese ơ and ư
  [0x01cd, 0x01dc], // Pinyin's carons and the tones of ü
  [0x0300, 0x0323], // Combining marks, which some Vietnamese keyboards emit
  [0x1ea0, 0x1ef9], // Vietnamese vowels with tone marks
  [0x2010, 0x203a], // General punctuation
  [0x2190, 0x2199], // Arrows
] as const;
const SYMBOLS = '₫€™−≈≠≤≥✓★℃ΩΦφμ⌀';

export const LATIN_CHARACTERS =
  String.fromCodePoint(...LATIN_BLOCKS.flatMap(([first, last]) => range(first, last + 1))) +
  SYMBOLS;

/** Hanzi, CJK punctuation and full-width forms. */
const CHINESE_CHARACTER_PATTERN = /[\p{Script=Han}\u3000-\u303f\uff00-\uffef]/gu;

export function getChineseCharacters(text: string): string[] {
  return uniq(text.match(CHINESE_CHARACTER_PATTERN) ?? []);
}

/** Returns the source text of the interface strings. */
export function readInterfaceText(): string {
  return readdirSync(STRINGS_DIRECTORY)
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(path.join(STRINGS_DIRECTORY, file), 'utf8'))
    .join('');
}
