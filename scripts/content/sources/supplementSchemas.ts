import { z } from 'zod';

import {
  entrySchema,
  idSchema,
  sentenceSourceSchema,
  textSchema,
  wordIdListSchema,
} from '@/scripts/content/sources/fieldSchemas';

const supplementSchema = z.strictObject({ glossary: z.array(entrySchema).default([]) });

export const phrasesSourceSchema = supplementSchema.extend({
  groups: z.array(
    z.strictObject({
      id: idSchema,
      label: textSchema,
      title: textSchema,
      icon: textSchema,
      emergency: z.stringbool().default(false),
      phrases: z.array(sentenceSourceSchema).min(1),
    }),
  ),
});

const bracketedTextSchema = textSchema
  .overwrite((text) => text.replace(/[【［]/g, '[').replace(/[】］]/g, ']'))
  .regex(/^[^[\]]*\[[^[\]]+\][^[\]]*$/, 'must have exactly one number in [brackets]');

const numberItemSchema = z.strictObject({
  text: bracketedTextSchema,
  meaning: bracketedTextSchema,
  unit: textSchema.optional(),
});
export type NumberItemSource = z.infer<typeof numberItemSchema>;

export const numbersSourceSchema = supplementSchema.extend({
  explanations: z.record(z.string(), textSchema),
  levels: z.array(
    z.strictObject({
      id: idSchema,
      title: textSchema,
      description: textSchema,
      items: z.array(numberItemSchema).min(1),
    }),
  ),
});

const explanationSchema = z.strictObject({ title: textSchema, text: textSchema });

export const tonesSourceSchema = supplementSchema.extend({
  sections: z.array(
    explanationSchema.extend({
      examples: z.array(explanationSchema.extend({ word: textSchema })).default([]),
      pairs: z.array(wordIdListSchema).default([]),
    }),
  ),
});
