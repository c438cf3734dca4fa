import { getTone, removeTone, type Tone } from '@/src/domain/pinyin/tone';

/** The suffix 儿. It has a character of its own but is spoken as part of the previous syllable. */
export const ERHUA = 'r';

// prettier-ignore
const FINALS = [
  'a', 'ai', 'ao', 'an', 'ang', 'o', 'ou', 'ong', 'e', 'er', 'ei', 'en', 'eng',
  'i', 'ia', 'ie', 'iao', 'iu', 'ian', 'in', 'iang', 'ing', 'iong',
  'u', 'ua', 'uo', 'uai', 'ui', 'uan', 'un', 'uang', 'ueng', 'ü', 'üe', 'üan', 'ün',
] as const;
export type Final = (typeof FINALS)[number];

/** Without an initial, the i, u and ü finals are spelled with y or w. */
// prettier-ignore
const STANDALONE_FINALS: Record<string, Final> = {
  yi: 'i', ya: 'ia', ye: 'ie', yao: 'iao', you: 'iu', yan: 'ian', yin: 'in', yang: 'iang',
  ying: 'ing', yong: 'iong', yu: 'ü', yue: 'üe', yuan: 'üan', yun: 'ün', wu: 'u', wa: 'ua',
  wo: 'uo', wai: 'uai', wei: 'ui', wan: 'uan', wen: 'un', wang: 'uang', weng: 'ueng',
};

const INITIAL_PATTERN = /^(?:[zcs]h|[bpmfdtnlgkhjqxrzcs])/;
const VOWEL = '[aāáǎàeēéěèiīíǐìoōóǒòuūúǔùüǖǘǚǜ]';
const SYLLABLE_PATTERN = new RegExp(
  `[eēéěè]?r(?!${VOWEL})|(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?${VOWEL}+(?:ng?(?!${VOWEL}))?`,
  'g',
);

export type ParsedSyllable = {
  /** Empty for a syllable that starts with a vowel, y or w. */
  initial: string;
  /** The final as pronounced: that of `qù` and `yú` is `ü`. */
  final: Final;
  tone: Tone;
};

/** Returns the initial consonant, or '' if there is none. The letters y and w belong to the final. */
export function getInitial(syllable: string): string {
  return INITIAL_PATTERN.exec(syllable)?.[0] ?? '';
}

/** Parses one tone-marked syllable. Returns undefined for erhua and for text that is not pinyin. */
export function parseSyllable(syllable: string): ParsedSyllable | undefined {
  const letters = removeTone(syllable).replace(/^([jqx])u/, '$1ü');
  const initial = getInitial(letters);
  const spelling = STANDALONE_FINALS[letters] ?? letters.slice(initial.length);
  const final = FINALS.find((candidate) => candidate === spelling);
  return final && { initial, final, tone: getTone(syllable) };
}

/** Joins the syllables of one word, with an apostrophe before a, e and o: `shí'èr`. */
export function joinSyllables(syllables: readonly string[]): string {
  return syllables
    .map((syllable, index) =>
      index > 0 && /^[aeo]/.test(removeTone(syllable)) ? `'${syllable}` : syllable,
    )
    .join('');
}

/** Splits the tone-marked pinyin of a word or sentence into lower-case syllables. */
export function splitSyllables(pinyin: string): string[] {
  return pinyin.toLowerCase().match(SYLLABLE_PATTERN) ?? [];
}
