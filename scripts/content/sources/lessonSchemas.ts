import { z } from 'zod';

import {
  createKeywordSchema,
  entrySchema,
  getEntryId,
  hanziSchema,
  idSchema,
  pinyinSchema,
  sentenceSourceSchema,
  sentenceTextSchema,
  textSchema,
  wordIdListSchema,
} from '@/scripts/content/sources/fieldSchemas';
import { dialogueSchema } from '@/src/domain/course';

// These schemas check only the structure. Counts and limits are in checks/, so that a lesson that
// exceeds one is still read and its other problems are reported in the same run.

export const LEARNER_ROLE = 'Bạn';

/** A dialogue line number, from 1, or a sentence. */
const exampleSchema = z.union([
  z
    .string()
    .regex(/^\d+$/, 'must be a line number, or have a text and a meaning')
    .transform(Number),
  sentenceSourceSchema,
]);
export type ExampleSource = z.infer<typeof exampleSchema>;

const wordSourceSchema = entrySchema.extend({
  kind: createKeywordSchema(['noun', 'verb', 'adjective', 'phrase', 'number', 'measure', 'other']),
  example: exampleSchema,
  taiwan: z.strictObject({ hanzi: hanziSchema, pinyin: pinyinSchema }).optional(),
  falseFriend: textSchema.optional(),
  note: textSchema.optional(),
  hanViet: textSchema.optional(),
});
export type WordSource = z.infer<typeof wordSourceSchema>;

const fillBlankSchema = sentenceSourceSchema.extend({ distractors: wordIdListSchema });
export type FillBlankSource = z.infer<typeof fillBlankSchema>;

const orderSchema = sentenceSourceSchema.extend({
  alternatives: z.array(sentenceTextSchema).default([]),
  distractors: wordIdListSchema.default([]),
});
export type OrderSource = z.infer<typeof orderSchema>;

export const lessonSourceSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  icon: textSchema,
  words: z.array(z.union([z.strictObject({ use: textSchema }), wordSourceSchema])),
  dialogue: z.strictObject({
    situation: createKeywordSchema(dialogueSchema.shape.situation.options),
    scene: textSchema,
    lines: z.array(sentenceSourceSchema.extend({ role: textSchema })),
  }),
  tip: z.strictObject({ title: textSchema, text: textSchema, example: exampleSchema }),
  fillBlank: z.array(fillBlankSchema),
  order: z.array(orderSchema),
  glossary: z.array(entrySchema).default([]),
});
export type LessonSource = z.infer<typeof lessonSourceSchema>;

export const trackSourceSchema = z.strictObject({
  title: textSchema,
  description: textSchema,
  units: z.array(z.strictObject({ id: idSchema, title: textSchema, lessons: z.array(idSchema) })),
});

export function getLessonWordIds(lesson: LessonSource): string[] {
  return lesson.words.map((word) => ('use' in word ? word.use : getEntryId(word)));
}
