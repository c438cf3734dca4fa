import { normalizeText, removeAccents, removeSpaces } from '@/src/data/search/searchText';
import type { Word } from '@/src/domain/course';
import { splitSyllables } from '@/src/domain/pinyin/syllable';

export type FieldName = 'meaning' | 'pinyin' | 'hanzi' | 'hanViet';

export type IndexedText = {
  /** Each sense or spelling as a whole, without spaces. */
  terms: string[];
  /** The words at which a match may start, each between two spaces. */
  paddedWords: string;
};

export type IndexedField = {
  name: FieldName;
  /** Whether a query's spaces separate words. In pinyin and hanzi they are optional. */
  isSpaced: boolean;
  accented: IndexedText;
  unaccented: IndexedText;
};

type IndexEntry = {
  /** In order of priority. */
  fields: IndexedField[];
  /** Every unaccented term and word of `fields`, each after a space. */
  keywords: string;
};

/** The number of words to index between two frames. */
export const INDEX_BATCH_SIZE = 25;

/** A comma inside brackets does not separate senses: `máy` is not a sense of `kiểm (hàng, máy)`. */
const SENSE_SEPARATOR_PATTERN = /\(|[,;](?![^(]*\))/;

const entriesByWord = new WeakMap<Word, IndexEntry>();

/** `jia gong zhong` becomes `jia gong zhong jiagongzhong gongzhong`. */
function appendJoinedSuffixes(phrase: string): string {
  const syllables = phrase.split(' ');
  const suffixes = syllables.slice(1).map((_, index) => syllables.slice(index).join(''));
  return [phrase, ...suffixes].join(' ');
}

function createField(name: FieldName, normalizedPhrases: string[]): IndexedField {
  const isSpaced = name === 'meaning' || name === 'hanViet';
  const terms = normalizedPhrases.map(removeSpaces);
  const phrases = isSpaced ? normalizedPhrases : normalizedPhrases.map(appendJoinedSuffixes);
  const paddedWords = ` ${phrases.join(' ')} `;
  return {
    name,
    isSpaced,
    accented: { terms, paddedWords },
    unaccented: { terms: terms.map(removeAccents), paddedWords: removeAccents(paddedWords) },
  };
}

/** Keyboards without `ü` type it as `v` or as `u`. */
function listPinyinSpellings(syllables: string[]): string[] {
  const pinyin = normalizeText(syllables.join(' '));
  return pinyin.includes('v') ? [pinyin, pinyin.replaceAll('v', 'u')] : [pinyin];
}

function createFields(word: Word): IndexedField[] {
  const pinyinSpellings = listPinyinSpellings(word.syllables);
  const hanziSpellings = [word.hanzi, word.traditional];
  if (word.taiwan) {
    pinyinSpellings.push(...listPinyinSpellings(splitSyllables(word.taiwan.pinyin)));
    hanziSpellings.push(word.taiwan.hanzi);
  }
  const spacedHanzi = hanziSpellings.map((hanzi) => [...hanzi].join(' '));
  return [
    createField('meaning', word.meaningVi.split(SENSE_SEPARATOR_PATTERN).map(normalizeText)),
    createField('pinyin', pinyinSpellings),
    createField('hanzi', spacedHanzi),
    createField('hanViet', [normalizeText(word.hanViet)]),
  ];
}

function createEntry(word: Word): IndexEntry {
  const fields = createFields(word);
  const texts = fields.map(({ unaccented }) => unaccented.paddedWords + unaccented.terms.join(' '));
  return { fields, keywords: texts.join('') };
}

/** Returns the index entry of `word`. The first call builds it. */
export function indexWord(word: Word): IndexEntry {
  let entry = entriesByWord.get(word);
  if (!entry) {
    entry = createEntry(word);
    entriesByWord.set(word, entry);
  }
  return entry;
}
