type TokenSource = {
  /** The word's hanzi, followed by `(sense)` if it has one. */
  wordId: string;
  punctuation?: string;
  isBlank: boolean;
};

const FULL_WIDTH_PUNCTUATION: Record<string, string> = {
  ',': '，',
  '.': '。',
  '?': '？',
  '!': '！',
  ':': '：',
};

const TOKEN_PATTERN = /(\[\s*)?([^\s,.。?!、:[\]]+)(\s*\])?\s*([,.。?!、:])?/g;

/** Splits `机器 [报警] 了。` into words. Accepts full-width and half-width punctuation alike. */
export function parseSentenceText(text: string): TokenSource[] {
  const halfWidthText = text.normalize('NFKC').replaceAll('【', '[').replaceAll('】', ']');
  return [...halfWidthText.matchAll(TOKEN_PATTERN)].map(
    ([, openingBracket, wordId = '', closingBracket, mark]) => ({
      wordId,
      punctuation: mark && (FULL_WIDTH_PUNCTUATION[mark] ?? mark),
      isBlank: Boolean(openingBracket && closingBracket),
    }),
  );
}

export function getWordIds(tokens: readonly TokenSource[]): string[] {
  return tokens.map((token) => token.wordId);
}
