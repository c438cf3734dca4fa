import {
  type FieldName,
  type IndexedField,
  type IndexedText,
  indexWord,
} from '@/src/data/search/searchIndex';
import { normalizeQuery, removeAccents, removeSpaces } from '@/src/data/search/searchText';
import type { Word } from '@/src/domain/course';

type SearchResult = { wordId: string; matchedField: FieldName };

/** How closely a text matches a query. Lower is closer. */
const MATCH_LEVELS = { exact: 0, firstWords: 1, wholeWords: 2, prefix: 3, anyOrder: 4 };
/** Ranks a match that differs in its accents after every match that has the accents as typed. */
const ACCENT_MISMATCH_PENALTY = Object.keys(MATCH_LEVELS).length;

type Pattern = { term: string; prefix: string; wholeWords: string; wordPrefixes: string[] };
/** `accented` is absent for a query without accents. */
type Patterns = { unaccented: Pattern; accented?: Pattern };

function createPattern(text: string): Pattern {
  return {
    term: removeSpaces(text),
    prefix: ` ${text}`,
    wholeWords: ` ${text} `,
    wordPrefixes: text.split(' ').map((word) => ` ${word}`),
  };
}

function createPatterns(text: string): Patterns {
  const unaccentedText = removeAccents(text);
  return {
    unaccented: createPattern(unaccentedText),
    accented: text === unaccentedText ? undefined : createPattern(text),
  };
}

function includesAll(text: string, parts: string[]): boolean {
  return parts.every((part) => text.includes(part));
}

function matchText({ terms, paddedWords }: IndexedText, pattern: Pattern): number | undefined {
  if (terms.includes(pattern.term)) return MATCH_LEVELS.exact;
  if (paddedWords.includes(pattern.prefix)) {
    if (paddedWords.startsWith(pattern.wholeWords)) return MATCH_LEVELS.firstWords;
    return paddedWords.includes(pattern.wholeWords) ? MATCH_LEVELS.wholeWords : MATCH_LEVELS.prefix;
  }
  const { wordPrefixes } = pattern;
  const hasAllWords = wordPrefixes.length > 1 && includesAll(paddedWords, wordPrefixes);
  return hasAllWords ? MATCH_LEVELS.anyOrder : undefined;
}

function matchField(field: IndexedField, patterns: Patterns): number | undefined {
  const level = matchText(field.unaccented, patterns.unaccented);
  if (level === undefined || !patterns.accented) return level;
  return matchText(field.accented, patterns.accented) ?? level + ACCENT_MISMATCH_PENALTY;
}

function findBestMatch(fields: IndexedField[], spaced: Patterns, joined: Patterns) {
  let bestMatch: { rank: number; matchedField: FieldName } | undefined;
  fields.forEach((field, fieldIndex) => {
    const level = matchField(field, field.isSpaced ? spaced : joined);
    if (level === undefined) return;
    const rank = level * fields.length + fieldIndex;
    if (!bestMatch || rank < bestMatch.rank) bestMatch = { rank, matchedField: field.name };
  });
  return bestMatch;
}

/**
 * Returns the matches of `query` among `words`, ordered by match level, then by field, then as in
 * `words`. A query without a letter, digit or hanzi matches nothing.
 */
export function searchWords(words: readonly Word[], query: string): SearchResult[] {
  const text = normalizeQuery(query);
  if (removeAccents(text).trim() === '') return [];
  const spacedPatterns = createPatterns(text);
  const joinedPatterns = createPatterns(removeSpaces(text));
  // Every kind of match contains this text, so one comparison rules out most words.
  const requiredText = ` ${removeAccents(text).split(' ')[0]}`;

  // A bucket sort: the first keystroke can match half of the words.
  const resultsByRank: SearchResult[][] = [];
  for (const word of words) {
    const { fields, keywords } = indexWord(word);
    if (!keywords.includes(requiredText)) continue;
    const match = findBestMatch(fields, spacedPatterns, joinedPatterns);
    if (!match) continue;
    (resultsByRank[match.rank] ??= []).push({ wordId: word.id, matchedField: match.matchedField });
  }
  return resultsByRank.flat();
}
