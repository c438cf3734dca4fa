import { z } from 'zod';

export const TRACK_IDS = ['basics', 'electronics', 'cnc', 'qc'] as const;
export const trackIdSchema = z.enum(TRACK_IDS);
export type TrackId = z.infer<typeof trackIdSchema>;

/** Any Chinese word or sentence that the app can show, translate and play. */
export const expressionSchema = z.object({
  hanzi: z.string(),
  traditional: z.string(),
  pinyin: z.string(),
  viReading: z.string().optional(),
  meaningVi: z.string(),
  audioFile: z.string(),
});
export type Expression = z.infer<typeof expressionSchema>;

/** One word of a sentence, with the punctuation mark that follows it. */
export const tokenSchema = expressionSchema.extend({ punctuation: z.string().optional() });
export type Token = z.infer<typeof tokenSchema>;

export const sentenceSchema = expressionSchema.extend({ tokens: z.array(tokenSchema) });
export type Sentence = z.infer<typeof sentenceSchema>;

export const wordSchema = expressionSchema.extend({
  id: z.string(),
  trackId: trackIdSchema,
  tags: z.array(z.string()),
  /** One tone-marked syllable per character of `hanzi`; erhua is `r`. */
  syllables: z.array(z.string()),
  hanViet: z.string(),
  falseFriendVi: z.string().optional(),
  noteVi: z.string().optional(),
  /** A `…Traditional` field repeats its text in traditional characters, if any of them differ. */
  falseFriendViTraditional: z.string().optional(),
  noteViTraditional: z.string().optional(),
  taiwan: z.object({ hanzi: z.string(), pinyin: z.string(), audioFile: z.string() }).optional(),
  /** Words that must never be options of the same exercise as this one. */
  synonymIds: z.array(z.string()).optional(),
  example: sentenceSchema,
});
export type Word = z.infer<typeof wordSchema>;

export const dialogueLineSchema = sentenceSchema.extend({
  role: z.string(),
  isLearner: z.boolean(),
});
export type DialogueLine = z.infer<typeof dialogueLineSchema>;

export const dialogueSchema = z.object({
  id: z.string(),
  situation: z.enum(['handover', 'leave', 'machineFault', 'directions', 'defectReport', 'other']),
  sceneVi: z.string(),
  lines: z.array(dialogueLineSchema),
});
export type Dialogue = z.infer<typeof dialogueSchema>;

export const tipSchema = z.object({
  titleVi: z.string(),
  textVi: z.string(),
  titleViTraditional: z.string().optional(),
  textViTraditional: z.string().optional(),
  example: sentenceSchema,
});
export type Tip = z.infer<typeof tipSchema>;

export const trackSchema = z.object({
  id: trackIdSchema,
  titleVi: z.string(),
  descriptionVi: z.string(),
  order: z.int(),
});
export type Track = z.infer<typeof trackSchema>;

export const unitSchema = z.object({
  id: z.string(),
  trackId: trackIdSchema,
  titleVi: z.string(),
  /** Position in the track, from 1. */
  order: z.int(),
});
export type Unit = z.infer<typeof unitSchema>;

/** The part of a lesson that lists show. It loads without the track's pack. */
export const lessonOutlineSchema = z.object({
  id: z.string(),
  trackId: trackIdSchema,
  unitId: z.string(),
  /** Position in the track, from 1. */
  order: z.int(),
  titleVi: z.string(),
  icon: z.string(),
  estMinutes: z.int().min(5).max(10),
  wordIds: z.array(z.string()),
});
export type LessonOutline = z.infer<typeof lessonOutlineSchema>;

export const lessonSchema = lessonOutlineSchema.extend({
  tip: tipSchema,
  dialogueId: z.string(),
  exerciseIds: z.array(z.string()).max(10),
  /** Checksum of the lesson's steps. A saved step index is valid only for the same value. */
  contentVersion: z.int(),
});
export type Lesson = z.infer<typeof lessonSchema>;
