import { parseToneDigit, setTone } from '@/src/domain/pinyin/tone';

const NUMBERED_FINAL_PATTERN = /([aeiouv]{1,3}(?:ng|n|r)?)([0-5])/g;
/** Vietnamese has two conventions for the tone mark of a final oa, oe or uy: `khóa` and `khoá`. */
const MOVABLE_TONE_PATTERN = /([ou])([\u0300\u0301\u0303\u0309\u0323])([aey])(?= |$)/g;
/** After these consonants, Vietnamese writes the same vowel as y or as i: `tỷ lệ` and `tỉ lệ`. */
const VARIANT_Y_PATTERN = /(^| )([hklmst])y/g;
const SEPARATOR_PATTERN = /[^a-zđ0-9\u0300-\u036f\u3400-\u9fff]+/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns lower-case, decomposed words with single spaces between them. `ü` becomes `v`. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('u\u0308', 'v')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(MOVABLE_TONE_PATTERN, '$1$3$2')
    .replace(VARIANT_Y_PATTERN, '$1$2i')
    .trim();
}

function markNumberedFinal(_match: string, final: string, digit: string): string {
  return setTone(final.replace('v', 'ü'), parseToneDigit(digit));
}

/** Like `normalizeText`, and converts tone numbers to marks: `dian4zu3` equals `diànzǔ`. */
export function normalizeQuery(query: string): string {
  return normalizeText(normalizeText(query).replace(NUMBERED_FINAL_PATTERN, markNumberedFinal));
}

export function removeAccents(normalizedText: string): string {
  return normalizedText.replace(ACCENT_PATTERN, '').replaceAll('đ', 'd');
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}
