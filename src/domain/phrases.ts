import { maxBy, range } from 'es-toolkit';
import { z } from 'zod';

import { expressionSchema, tokenSchema } from '@/src/domain/course';

const phraseSchema = expressionSchema.extend({
  tokens: z.array(tokenSchema.pick({ hanzi: true, traditional: true, punctuation: true })),
});
export type Phrase = z.infer<typeof phraseSchema>;

export const phraseGroupSchema = z.object({
  id: z.string(),
  labelVi: z.string(),
  titleVi: z.string(),
  icon: z.string(),
  isEmergency: z.boolean(),
  phrases: z.array(phraseSchema),
});
export type PhraseGroup = z.infer<typeof phraseGroupSchema>;

export const PHRASE_LINE_HEIGHT_RATIO = 1.2;

type PhraseWord = { hanzi: string; punctuation?: string };
export type Size = { width: number; height: number };

/** A line break replaces each punctuation mark but the question mark, which carries meaning. */
function wrapWords(words: readonly PhraseWord[], maxLineLength: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const { hanzi, punctuation } of words) {
    const text = punctuation === '？' ? hanzi + punctuation : hanzi;
    if (line && line.length + text.length > maxLineLength) {
      lines.push(line);
      line = '';
    }
    line += text;
    if (punctuation) {
      lines.push(line);
      line = '';
    }
  }
  return line ? [...lines, line] : lines;
}

/** Returns the lines, broken between words, that fit `size` at the largest font size. */
export function fitPhrase(words: readonly PhraseWord[], { width, height }: Size) {
  const characterCount = words.map((word) => word.hanzi + (word.punctuation ?? '')).join('').length;
  const layouts = range(characterCount, 0, -1).map((maxLineLength) => {
    const lines = wrapWords(words, maxLineLength);
    // Every hanzi and full-width mark is 1 em wide.
    const widthEm = Math.max(...lines.map((line) => line.length));
    const heightEm = lines.length * PHRASE_LINE_HEIGHT_RATIO;
    return { lines, fontSize: Math.floor(Math.min(width / widthEm, height / heightEm)) };
  });
  return maxBy(layouts, (layout) => layout.fontSize) ?? { lines: [], fontSize: 0 };
}
