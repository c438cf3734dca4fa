import { z } from 'zod';

import { trackIdSchema } from '@/src/domain/course';

export const settingsSchema = z.object({
  activeTrackId: trackIdSchema,
  dailyGoalMin: z.literal([5, 10]),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  reminderOn: z.boolean(),
  dueReminderOn: z.boolean(),
  audioSpeed: z.literal([0.75, 1]),
  showViReading: z.boolean(),
  hanziScript: z.enum(['simplified', 'traditional']),
  /** Hands-free listening leaves more time to repeat. */
  longRepeatPause: z.boolean().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Settings as stored and synced. They may hold the keys and the track of a newer app version. */
export const storedSettingsSchema = z.looseObject({
  ...settingsSchema.shape,
  activeTrackId: z.string(),
});
type StoredSettings = z.infer<typeof storedSettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  activeTrackId: 'basics',
  dailyGoalMin: 5,
  reminderTime: '20:00',
  reminderOn: true,
  dueReminderOn: true,
  audioSpeed: 1,
  showViReading: true,
  hanziScript: 'simplified',
};

const knownSettingsSchema = settingsSchema.extend({
  activeTrackId: trackIdSchema.catch(DEFAULT_SETTINGS.activeTrackId),
});

/** Returns the part of `storedSettings` that this app version can act on. */
export function getKnownSettings(storedSettings: StoredSettings): Settings {
  return knownSettingsSchema.parse(storedSettings);
}

/** Returns `settings` with `changes` applied. Throws a ZodError for an out-of-range value. */
export function changeSettings(
  settings: StoredSettings,
  changes: Partial<Settings>,
): StoredSettings {
  return storedSettingsSchema.parse({ ...settings, ...changes });
}
