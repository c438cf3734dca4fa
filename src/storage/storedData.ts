import { z } from 'zod';

import { type Challenge, INITIAL_SYNC_CURSOR, type SyncCursor } from '@/src/domain/account';
import type { LessonSession } from '@/src/domain/lessonSession';
import { createProgress, type Progress } from '@/src/domain/progress';
import type { RecordKey } from '@/src/domain/recordKeys';

export const dueReminderTimesSchema = z.object({
  scheduledAtMs: z.number().nullable(),
  lastFiredAtMs: z.number().nullable(),
});
export type DueReminderTimes = z.infer<typeof dueReminderTimesSchema>;

/** Everything that survives a restart, apart from the session token. */
export type StoredData = Progress & {
  lessonSessions: Record<string, LessonSession>;
  adsRemoved: boolean;
  dueReminderTimes: DueReminderTimes;
  challenge: Challenge | null;
  isSessionExpired: boolean;
  syncQueue: RecordKey[];
  syncCursor: SyncCursor;
  ownerIdentifier: string | null;
  ownerUserId: string | null;
};

export const EMPTY_STORED_DATA: StoredData = {
  ...createProgress(),
  lessonSessions: {},
  adsRemoved: false,
  dueReminderTimes: { scheduledAtMs: null, lastFiredAtMs: null },
  challenge: null,
  isSessionExpired: false,
  syncQueue: [],
  syncCursor: INITIAL_SYNC_CURSOR,
  ownerIdentifier: null,
  ownerUserId: null,
};
