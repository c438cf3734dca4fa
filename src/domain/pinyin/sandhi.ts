import { ERHUA } from '@/src/domain/pinyin/syllable';
import { getTone, NEUTRAL_TONE, setTone } from '@/src/domain/pinyin/tone';

type SandhiWord = {
  hanzi: string;
  /** One tone-marked syllable per character of `hanzi`. */
  syllables: readonly string[];
  /** Keeps 一 in tone 1, for ordinals and digits. */
  fixedTone?: boolean;
};

type Pronunciation = {
  /** The syllables as pinyin shows them: with the sandhi of 一 and 不, without that of tone 3. */
  written: string[];
  spoken: string[];
};

type PhraseSyllable = {
  word: SandhiWord;
  wordIndex: number;
  character: string;
  /** True for the last character of a word of several characters, as in 统一. */
  isWordSuffix: boolean;
  written: string;
  spoken: string;
};

/** 一 is an ordinal or a digit after or before these characters. */
const NUMBER_PREFIX_PATTERN = /[第十零]/;
const DIGIT_PATTERN = /[零一二三四五六七八九十]/;

function applyYiBuSandhi(syllables: PhraseSyllable[]): void {
  syllables.forEach((current, index) => {
    const next = syllables[index + 1];
    if (!next || current.isWordSuffix) return;
    const nextTone = getTone(next.written);

    if (current.character === '不' && current.written === 'bù' && nextTone === 4) {
      current.written = 'bú';
    }
    if (current.character === '一' && current.written === 'yī') {
      const isNumeral =
        current.word.fixedTone ||
        NUMBER_PREFIX_PATTERN.test(syllables[index - 1]?.character ?? '') ||
        DIGIT_PATTERN.test(next.character);
      // A neutral syllable after 一 (一个, 一下) has an underlying tone 4.
      if (!isNumeral) current.written = nextTone === 4 || nextTone === NEUTRAL_TONE ? 'yí' : 'yì';
    }
    current.spoken = current.written;
  });
}

function applyThirdToneSandhi(syllables: PhraseSyllable[]): void {
  syllables.forEach((current, index) => {
    const next = syllables[index + 1];
    if (next && getTone(current.spoken) === 3 && getTone(next.spoken) === 3) {
      current.spoken = setTone(current.spoken, 2);
    }
  });
}

/** Adds its pronunciation to each word of a phrase, which is a run of words without a pause. */
export function applySandhi<Item extends SandhiWord>(
  words: readonly Item[],
): (Item & Pronunciation)[] {
  const syllables = words.flatMap((word, wordIndex) =>
    word.syllables.map((syllable, index) => ({
      word,
      wordIndex,
      character: word.hanzi.charAt(index),
      isWordSuffix: index > 0 && index === word.syllables.length - 1,
      written: syllable,
      spoken: syllable,
    })),
  );
  const tonalSyllables = syllables.filter((syllable) => syllable.written !== ERHUA);

  applyYiBuSandhi(tonalSyllables);
  for (const wordIndex of words.keys()) {
    applyThirdToneSandhi(tonalSyllables.filter((syllable) => syllable.wordIndex === wordIndex));
  }
  applyThirdToneSandhi(tonalSyllables);

  return words.map((word, wordIndex) => {
    const wordSyllables = syllables.filter((syllable) => syllable.wordIndex === wordIndex);
    return {
      ...word,
      written: wordSyllables.map((syllable) => syllable.written),
      spoken: wordSyllables.map((syllable) => syllable.spoken),
    };
  });
}

/** Returns the pronunciation of a word that is spoken alone. */
export function getPronunciation(word: SandhiWord): Pronunciation {
  const phrase = applySandhi([word]);
  return {
    written: phrase.flatMap(({ written }) => written),
    spoken: phrase.flatMap(({ spoken }) => spoken),
  };
}
