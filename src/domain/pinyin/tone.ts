/** 5 is the neutral tone. */
export type Tone = 1 | 2 | 3 | 4 | 5;

export const FULL_TONES = [1, 2, 3, 4] as const;
export const NEUTRAL_TONE = 5;

/** Combining macron, acute, caron and grave. */
const TONE_MARKS = { 1: '\u0304', 2: '\u0301', 3: '\u030c', 4: '\u0300', 5: '' };
const TONE_MARK_PATTERN = /[\u0304\u0301\u030c\u0300]/g;

/** The mark goes on a or e, on the o of ou, and otherwise on the last vowel. */
const MARKED_VOWEL_PATTERN = /[ae]|o(?=u)|[iouü](?![aeiouü])/;

export function getTone(syllable: string): Tone {
  const decomposed = syllable.normalize('NFD');
  return FULL_TONES.find((tone) => decomposed.includes(TONE_MARKS[tone])) ?? NEUTRAL_TONE;
}

/** Any `digit` other than 1 to 4 is the neutral tone, which people type as 5 or as 0. */
export function parseToneDigit(digit: string): Tone {
  return FULL_TONES.find((tone) => tone === Number(digit)) ?? NEUTRAL_TONE;
}

/** Removes tone marks and keeps the diaeresis: `lǜ` becomes `lü`. */
export function removeTone(pinyin: string): string {
  return pinyin.normalize('NFD').replace(TONE_MARK_PATTERN, '').normalize('NFC');
}

export function setTone(syllable: string, tone: Tone): string {
  return removeTone(syllable)
    .replace(MARKED_VOWEL_PATTERN, (vowel) => vowel + TONE_MARKS[tone])
    .normalize('NFC');
}

/** Converts to ASCII with a tone number: `lǜ` becomes `lv4`. */
export function toNumberedSyllable(syllable: string): string {
  return `${removeTone(syllable).replace('ü', 'v')}${getTone(syllable)}`;
}
