import { FULL_TONES, NEUTRAL_TONE, type Tone } from '@/src/domain/pinyin/tone';

export const TONES: Tone[] = [...FULL_TONES, NEUTRAL_TONE];

export type Syllable = {
  /** Pinyin without tone or erhua, with `v` for ü. */
  base: string;
  tone: Tone;
  hasErhua: boolean;
};

/** Parses one syllable of a clip request, such as `hao3` or `na3r`. */
export function parseSyllable(text: string): Syllable {
  const [, base, toneDigit, erhuaSuffix] = /^([a-z]+)(\d)(r?)$/.exec(text) ?? [];
  const tone = TONES.find((candidate) => candidate === Number(toneDigit));
  if (!base || !tone) {
    throw new Error(`syllable "${text}" must be pinyin, a tone number 1-5 and an optional "r"`);
  }
  return { base, tone, hasErhua: erhuaSuffix === 'r' };
}

export function parsePhrase(phrase: string): Syllable[] {
  return phrase.split(' ').map(parseSyllable);
}

export function formatSyllable({ base, tone, hasErhua }: Syllable): string {
  return `${base}${tone}${hasErhua ? 'r' : ''}`;
}
