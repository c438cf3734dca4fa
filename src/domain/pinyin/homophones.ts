import { zip } from 'es-toolkit';

import { getPronunciation } from '@/src/domain/pinyin/sandhi';
import { ERHUA, parseSyllable, splitSyllables } from '@/src/domain/pinyin/syllable';
import { removeTone } from '@/src/domain/pinyin/tone';

/** The voice splices these syllables from two recordings, which makes their initials unreliable. */
// prettier-ignore
export const REPAIRED_SYLLABLES = new Set([
  'ce', 'cou', 'cuan', 'dei', 'fou', 'gei', 'gun', 'jiong', 'kao', 'ken', 'kuo', 'lüe', 'mu',
  'nei', 'nuan', 'nü', 'nüe', 'pie', 'pou', 'rang', 're', 'ruan', 'rui', 'run', 'ruo', 'se',
  'shun', 'te', 'zen', 'zhuai', 'zui',
]);

/** Merges the contrasts that the voice barely makes: in/ing, en/eng and some of zh/z. */
function mergeWeakContrasts(syllable: string) {
  const parsed = parseSyllable(syllable);
  if (!parsed) return { initial: '', rime: syllable };
  const { initial, final, tone } = parsed;
  return {
    initial: initial === 'zh' && /^(ai|ou|u|un|uo)$/.test(final) ? 'z' : initial,
    rime: `${final.replace(/^([ie]n)g$/, '$1').replace('ueng', 'un')}${tone}`,
  };
}

function areSyllablesConfusable(first: string, second: string): boolean {
  const firstSound = mergeWeakContrasts(first);
  const secondSound = mergeWeakContrasts(second);
  return (
    firstSound.rime === secondSound.rime &&
    (firstSound.initial === secondSound.initial ||
      REPAIRED_SYLLABLES.has(removeTone(first)) ||
      REPAIRED_SYLLABLES.has(removeTone(second)))
  );
}

/** Displayed pinyin already shows the sandhi of 一 and 不, so the characters are not needed. */
export function getSpokenSyllables(displayedPinyin: string): string[] {
  const syllables = splitSyllables(displayedPinyin).filter((syllable) => syllable !== ERHUA);
  return getPronunciation({ hanzi: '', syllables }).spoken;
}

/** Tells whether two words or sentences sound the same, or nearly so, in the course's voice. */
export function areNearHomophones(firstPinyin: string, secondPinyin: string): boolean {
  const firstSyllables = getSpokenSyllables(firstPinyin);
  const secondSyllables = getSpokenSyllables(secondPinyin);
  return (
    firstSyllables.length === secondSyllables.length &&
    zip(firstSyllables, secondSyllables).every((pair) => areSyllablesConfusable(...pair))
  );
}
