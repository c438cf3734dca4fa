import {
  ERHUA,
  parseSyllable,
  type Final,
  type ParsedSyllable,
} from '@/src/domain/pinyin/syllable';

/** ’ marks aspiration. Initials that are not listed keep their spelling. */
// prettier-ignore
const ONSETS: Record<string, string> = {
  b: 'p', p: 'p’', f: 'ph', d: 't', t: 'th', g: 'c', k: 'kh', j: 'ch', q: 'ch’',
  zh: 'tr', ch: 'tr’', sh: 's', z: 'ch', c: 'ch’', s: 'x',
};

// prettier-ignore
const RIMES: Record<Final, string> = {
  a: 'a', ai: 'ai', ao: 'ao', an: 'an', ang: 'ang', o: 'ô', ou: 'âu', ong: 'ung',
  e: 'ơ', er: 'ơ', ei: 'ây', en: 'ân', eng: 'âng',
  i: 'i', ia: 'ia', ie: 'iê', iao: 'eo', iu: 'iêu', ian: 'en', in: 'in', iang: 'eng',
  ing: 'inh', iong: 'ung',
  u: 'u', ua: 'oa', uo: 'ua', uai: 'oai', ui: 'uây', uan: 'oan', un: 'uân', uang: 'oang',
  ueng: 'uâng', ü: 'uy', üe: 'uê', üan: 'oen', ün: 'uyn',
};

type Spelling = [onset: string, rime: string];

/** The syllables that pinyin spells with y. */
// prettier-ignore
const Y_SPELLINGS: Partial<Record<Final, Spelling>> = {
  i: ['', 'y'], ia: ['d', 'a'], ie: ['d', 'ê'], iao: ['d', 'ao'], iu: ['d', 'âu'],
  ian: ['d', 'en'], iang: ['d', 'ang'], iong: ['d', 'ung'],
  ü: ['d', 'uy'], üe: ['d', 'uê'], üan: ['d', 'oen'], ün: ['d', 'uyn'],
};

/** Combining sắc, hỏi and huyền. */
const TONE_MARKS = { 1: '', 2: '\u0301', 3: '\u0309', 4: '\u0300', 5: '' };

const APICAL_INITIALS = ['z', 'c', 's', 'zh', 'ch', 'sh', 'r'];
const DIFFICULT_INITIALS = ['zh', 'ch', 'sh', 'r', 'z', 'c', 'q'];

function getSpelling({ initial, final }: ParsedSyllable): Spelling {
  const onset = ONSETS[initial] ?? initial;
  const rime = RIMES[final];
  if (initial === '') return Y_SPELLINGS[final] ?? [onset, rime];
  if (final === 'i' && APICAL_INITIALS.includes(initial)) return [onset, 'ư'];
  // Vietnamese spells /kw/ as qu, which absorbs the rime's glide.
  if (initial === 'g' && /^(oa|uâ)/.test(rime)) return ['qu', rime.slice(1)];
  return [onset, rime];
}

/** The mark goes on a vowel with a diacritic, else after the glide of a long rime, else first. */
function getToneMarkIndex(rime: string): number {
  const diacriticIndex = rime.search(/[âêôơư]/);
  if (diacriticIndex >= 0) return diacriticIndex;
  return /^(oa|oe|uy)./.test(rime) ? 1 : 0;
}

function transcribeSyllable(syllable: string): string {
  const parsed = parseSyllable(syllable);
  if (!parsed) throw new Error(`syllable "${syllable}" is not valid pinyin`);
  const [onset, rime] = getSpelling(parsed);
  const splitIndex = getToneMarkIndex(rime) + 1;
  const markedRime = rime.slice(0, splitIndex) + TONE_MARKS[parsed.tone] + rime.slice(splitIndex);
  return onset + markedRime.normalize('NFC');
}

/** Spells syllables the Vietnamese way. `spokenSyllables` must already have tone sandhi applied. */
export function getViReading(spokenSyllables: readonly string[]): string {
  return spokenSyllables
    .map((syllable) => (syllable === ERHUA ? `-${RIMES.er}` : ` ${transcribeSyllable(syllable)}`))
    .join('')
    .trimStart();
}

/** Tells whether a word has a sound that Vietnamese readers misread in pinyin. */
export function hasDifficultSound(syllables: readonly string[]): boolean {
  return syllables
    .map(parseSyllable)
    .some(
      (parsed) =>
        parsed && (DIFFICULT_INITIALS.includes(parsed.initial) || parsed.final.startsWith('ü')),
    );
}
