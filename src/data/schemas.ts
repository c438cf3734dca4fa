import { z } from 'zod';

import {
  dialogueSchema,
  lessonOutlineSchema,
  lessonSchema,
  trackIdSchema,
  trackSchema,
  unitSchema,
  wordSchema,
} from '@/src/domain/course';
import { exerciseSchema } from '@/src/domain/exercises/exercise';

// The content build validates its output with these schemas, so the app only imports their types.

export const packSchema = z.object({
  track: trackSchema,
  units: z.array(unitSchema),
  lessons: z.array(lessonSchema),
  /** The words that this track defines. Its lessons may also list words of other packs. */
  words: z.array(wordSchema),
  dialogues: z.array(dialogueSchema),
  exercises: z.array(exerciseSchema),
});
export type Pack = z.infer<typeof packSchema>;

export const catalogSchema = z.object({
  tracks: z.array(trackSchema),
  units: z.array(unitSchema),
  lessons: z.array(lessonOutlineSchema),
  definedWordIds: z.record(trackIdSchema, z.array(z.string())),
});
export type Catalog = z.infer<typeof catalogSchema>;
