import { ERHUA, parseSyllable, splitSyllables } from '@/src/domain/pinyin/syllable';
import { getTone, parseToneDigit, setTone } from '@/src/domain/pinyin/tone';

/**
 * Parses pinyin as people type it: spaced or joined, in any case, with tone marks or tone numbers,
 * and with v or u: for ü. Returns tone-marked syllables, or undefined if `text` is not pinyin.
 */
export function parsePinyinText(text: string): string[] | undefined {
  const pinyin = text
    .toLowerCase()
    .normalize('NFKD')
    // A Vietnamese keyboard has the breve (ă) but not the caron (ǎ).
    .replaceAll('\u0306', '\u030c')
    .replace(/v|u:/g, 'ü')
    .normalize('NFC')
    .replace(
      /([a-zü]+)([1-5])/g,
      (_, letters: string, digit: string) => `${setTone(letters, parseToneDigit(digit))} `,
    );

  const syllables = splitSyllables(pinyin);
  const isValid =
    syllables.join('') === pinyin.replace(/[\s'’-]/g, '') &&
    syllables.every(
      (syllable, index) => (index > 0 && syllable === ERHUA) || parseSyllable(syllable),
    );
  return isValid ? syllables.map((syllable) => setTone(syllable, getTone(syllable))) : undefined;
}
