import { z } from 'zod';

import { parsePinyinText } from '@/scripts/content/sources/pinyinText';
import { getWordIds, parseSentenceText } from '@/scripts/content/sources/sentenceText';

export const idSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case letters and digits, joined by hyphens');

export const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, 'must not be empty');

/** Accepts one of `keywords` in any letter case, also in full-width letters. */
export function createKeywordSchema<const Keyword extends string>(keywords: readonly Keyword[]) {
  return textSchema
    .normalize('NFKC')
    .toLowerCase()
    .transform((text, context) => {
      const keyword = keywords.find((candidate) => candidate.toLowerCase() === text);
      if (!keyword) context.addIssue(`must be one of ${keywords.join(', ')}, got "${text}"`);
      return keyword ?? z.NEVER;
    });
}

export const hanziSchema = textSchema.regex(/^\p{Script=Han}*$/u, 'must contain only hanzi');

/** Parses to tone-marked syllables. */
export const pinyinSchema = textSchema.transform((text, context) => {
  const syllables = parsePinyinText(text);
  if (!syllables) context.addIssue(`"${text}" is not valid pinyin`);
  return syllables ?? z.NEVER;
});

export const sentenceTextSchema = textSchema.transform(parseSentenceText);

/** YAML reads `[开机，维修]`, with a full-width comma, as one item, so items are split again. */
export const wordIdListSchema = z
  .array(sentenceTextSchema)
  .transform((items) => getWordIds(items.flat()));

export const sentenceSourceSchema = z.strictObject({
  text: sentenceTextSchema,
  meaning: textSchema,
});
export type SentenceSource = z.infer<typeof sentenceSourceSchema>;

/** What a course word and a glossary entry have in common. */
export const entrySchema = z.strictObject({
  hanzi: hanziSchema,
  sense: z
    .string()
    .regex(/^[A-Za-z-]+$/, 'must be one English word')
    .optional(),
  pinyin: pinyinSchema,
  meaning: textSchema,
  fixedTone: z.stringbool().optional(),
  properNoun: z.stringbool().optional(),
  pinyinIntended: z.stringbool().optional(),
  traditional: hanziSchema.optional(),
  viReading: textSchema.optional(),
  synonyms: wordIdListSchema.optional(),
});
export type Entry = z.infer<typeof entrySchema>;

/** A file with only comments parses as null. */
export const glossarySchema = z.preprocess((entries) => entries ?? [], z.array(entrySchema));

export function getEntryId({ hanzi, sense }: Entry): string {
  return sense ? `${hanzi}(${sense})` : hanzi;
}
