import { pick, upperFirst } from 'es-toolkit';

import { ClipRegistry, type Voice } from '@/scripts/content/build/clips';
import { resolveEntry, type Lexicon } from '@/scripts/content/build/lexicon';
import { checkLabel } from '@/scripts/content/checks/limits';
import { getTraditional } from '@/scripts/content/language/traditional';
import type { Entry, SentenceSource } from '@/scripts/content/sources/fieldSchemas';
import type { Source } from '@/scripts/content/sources/location';
import type { Expression, Sentence } from '@/src/domain/course';
import { applySandhi, getPronunciation } from '@/src/domain/pinyin/sandhi';
import { joinSyllables } from '@/src/domain/pinyin/syllable';
import { getViReading, hasDifficultSound } from '@/src/domain/pinyin/viReading';

export type ExpressionContext = {
  lexicon: Lexicon;
  clips: ClipRegistry;
  /** If false, only words with a difficult sound get a Vietnamese-style reading. */
  hasFullViReading: boolean;
};

const LATIN_PUNCTUATION: Record<string, string> = {
  '，': ',',
  '、': ',',
  '。': '.',
  '？': '?',
  '！': '!',
  '：': ':',
};

/** `syllables` replaces the entry's pinyin where a sentence changes the tone of 一 or 不. */
export function buildExpression(
  entry: Entry,
  context: ExpressionContext,
  syllables = entry.pinyin,
): Expression {
  const { written, spoken } = getPronunciation({ ...entry, syllables });
  const pinyin = joinSyllables(written);
  const needsViReading = context.hasFullViReading || hasDifficultSound(spoken);
  return {
    hanzi: entry.hanzi,
    traditional: getTraditional(entry),
    pinyin: entry.properNoun ? upperFirst(pinyin) : pinyin,
    viReading: entry.viReading ?? (needsViReading ? getViReading(spoken) : undefined),
    meaningVi: entry.meaning,
    audioFile: context.clips.addWord(entry.hanzi, spoken),
  };
}

function splitPhrases<Item extends { punctuation?: string }>(words: Item[]): Item[][] {
  const phrases: Item[][] = [];
  let startIndex = 0;
  words.forEach((word, index) => {
    if (!word.punctuation && index < words.length - 1) return;
    phrases.push(words.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return phrases;
}

/** Joins the romanized words with Latin punctuation, and capitalizes each sentence. */
function romanizeSentence<Item extends { punctuation?: string }>(
  words: Item[],
  romanizeWord: (word: Item) => string,
): string {
  return words
    .map(
      (word) => romanizeWord(word) + (word.punctuation ? LATIN_PUNCTUATION[word.punctuation] : ''),
    )
    .join(' ')
    .replace(/(?<=^|[.?!] )\p{Letter}/gu, (letter) => letter.toUpperCase());
}

/** Builds a sentence and requests its clips. Unknown words are reported and left out. */
export function buildSentence(
  { data, location }: Source<SentenceSource>,
  context: ExpressionContext,
  voice: Voice = 'primary',
): Sentence {
  checkLabel(data.meaning, location.at('meaning'));
  const resolvedWords = data.text.flatMap(({ wordId, punctuation }) => {
    const entry = resolveEntry(wordId, context.lexicon, location.at('text'));
    return entry ? [{ ...entry, syllables: entry.pinyin, punctuation }] : [];
  });
  const phrases = splitPhrases(resolvedWords).map(applySandhi);
  const spokenPhrases = phrases.map((phrase) => phrase.flatMap((word) => word.spoken));
  const words = phrases.flat();
  const tokens = words.map((word) => ({
    ...buildExpression(word, context, word.written),
    punctuation: word.punctuation,
  }));
  const hanzi = tokens.map((token) => token.hanzi + (token.punctuation ?? '')).join('');

  return {
    hanzi,
    traditional: tokens.map((token) => token.traditional + (token.punctuation ?? '')).join(''),
    pinyin: romanizeSentence(tokens, (token) => token.pinyin),
    viReading: context.hasFullViReading
      ? romanizeSentence(words, (word) => word.viReading ?? getViReading(word.spoken))
      : undefined,
    meaningVi: data.meaning,
    audioFile: context.clips.addSentence(hanzi, spokenPhrases, voice),
    tokens,
  };
}

/** Builds a sentence that is only played as a whole, and so requests no clips for its words. */
export function buildWholeSentence(source: Source<SentenceSource>, context: ExpressionContext) {
  const allClips = new ClipRegistry();
  const sentence = buildSentence(source, { ...context, clips: allClips });
  for (const request of allClips.getRequests()) {
    if (request.kind === 'sentence') context.clips.addRequest(request);
  }
  const tokens = sentence.tokens.map((token) =>
    pick(token, ['hanzi', 'traditional', 'punctuation']),
  );
  return { ...sentence, tokens };
}
