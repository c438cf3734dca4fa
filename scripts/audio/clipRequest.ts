import { z } from 'zod';

/** The content build writes this list of every clip that the app needs; the audio build reads it. */
export const CLIP_REQUESTS_PATH = 'assets/content/clips.json';

export const clipRequestSchema = z.object({
  audioFile: z.string().regex(/^[a-z0-9_]+\.mp3$/),
  /** The text, for a person who records or looks up the clip. */
  hanzi: z.string(),
  kind: z.enum(['word', 'sentence']),
  voice: z.enum(['primary', 'secondary']),
  /**
   * One entry per phrase; a pause separates phrases. A phrase is space-separated syllables with tone
   * numbers after sandhi: 5 is neutral, `v` is ü, and a trailing `r` is erhua (`ni2 hao3`, `na3r`).
   */
  phrases: z.array(z.string()).min(1),
});
export type ClipRequest = z.infer<typeof clipRequestSchema>;
