import { z } from 'zod';

import { expressionSchema, tokenSchema } from '@/src/domain/course';

export const CATEGORIES = ['vocab', 'listening', 'tone', 'grammar', 'wordOrder'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

const baseSchema = z.object({
  id: z.string(),
  category: categorySchema,
  prompt: z.string(),
  options: z.array(z.string()),
  /** The course word under test. Attempts record it, so that drills can favour weak words. */
  wordId: z.string().optional(),
});

/** An exercise about one word or sentence, `subject`, which the feedback shows and plays. */
const subjectSchema = baseSchema.extend({ subject: expressionSchema, audioFile: z.string() });

/** `optionExpressions[i]` is the word or sentence behind `options[i]`. */
const optionExpressions = z.array(expressionSchema);

/** `prompt` is the Vietnamese sentence with a blank for `answer`; there are no `options`. */
export const numberExerciseSchema = subjectSchema.extend({
  type: z.literal('number'),
  /** The digits as Vietnamese writes them: `1.500`, `0,05`, `8:30`. */
  answer: z.string(),
  format: z.enum(['number', 'time']),
  /** A time is in minutes from midnight, and may have a 12-hour and a 24-hour value. */
  acceptedValues: z.array(z.number()),
  unitVi: z.string().optional(),
  noteVi: z.string().optional(),
  noteViTraditional: z.string().optional(),
});
export type NumberFormat = z.infer<typeof numberExerciseSchema>['format'];

export const exerciseSchema = z.discriminatedUnion('type', [
  // `prompt` is hanzi; `options` are Vietnamese meanings.
  subjectSchema.extend({ type: z.literal('meaning'), answer: z.string(), optionExpressions }),
  // `prompt` is the spoken hanzi, hidden until the feedback; `options` are Vietnamese meanings.
  subjectSchema.extend({ type: z.literal('listening'), answer: z.string(), optionExpressions }),
  // `prompt` is hanzi; `options` are tone-marked pinyin with a space between syllables.
  subjectSchema.extend({ type: z.literal('reading'), answer: z.string() }),
  // `prompt` is the Vietnamese sentence; `options` are hanzi for `tokens[blankIndex]`.
  subjectSchema.extend({
    type: z.literal('fillBlank'),
    answer: z.string(),
    optionExpressions,
    tokens: z.array(tokenSchema),
    blankIndex: z.int(),
  }),
  // `pairs` are [hanzi, meaning]; `options` are the meanings shuffled; `answer` has them in order.
  baseSchema.extend({
    type: z.literal('match'),
    answer: z.array(z.string()),
    pairs: z.array(z.tuple([z.string(), z.string()])),
    pairExpressions: z.array(expressionSchema),
  }),
  // `prompt` is the Vietnamese sentence; `options` are the shuffled tiles' hanzi.
  subjectSchema.extend({
    type: z.literal('order'),
    answer: z.array(z.string()),
    alternativeAnswers: z.array(z.array(z.string())),
    optionExpressions,
  }),
  // A reading exercise that is answered by ear: `prompt` is hidden until the feedback.
  subjectSchema.extend({ type: z.literal('tone'), answer: z.string() }),
  numberExerciseSchema,
]);
export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseOfType<Type extends Exercise['type']> = Extract<Exercise, { type: Type }>;
