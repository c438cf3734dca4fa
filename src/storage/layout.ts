import { z } from 'zod';

import { findWordTrackId } from '@/src/data/catalog';
import { challengeSchema, syncCursorSchema } from '@/src/domain/account';
import { lessonSessionSchema } from '@/src/domain/lessonSession';
import { localDateSchema, toLocalDate } from '@/src/domain/localDate';
import { upsertRecords } from '@/src/domain/progress';
import {
  attemptSchema,
  cardSchema,
  lessonProgressSchema,
  profileSchema,
  xpDaySchema,
} from '@/src/domain/records';
import { createPartitionedSection, createValueSection, type Section } from '@/src/storage/section';
import { dueReminderTimesSchema } from '@/src/storage/storedData';

const QUEUE_PARTITION_COUNT = 10;

/**
 * Returns the sections in write order. The app may be killed between any two writes, so:
 * - the queue precedes the records, which leaves no changed record unqueued;
 * - cards and lessons precede the lesson's session, which can finish the lesson again;
 * - all of those precede the XP, which is then never awarded twice;
 * - the cursor follows the records that it covers, and precedes a new owner.
 */
export function createSections(): Section[] {
  return [
    createPartitionedSection('syncQueue', {
      itemSchema: z.string(),
      getId: (recordKey) => recordKey,
      getPartition: (recordKey) =>
        recordKey.charCodeAt(recordKey.length - 1) % QUEUE_PARTITION_COUNT,
      listItems: (data) => data.syncQueue,
      addItems: (data, recordKeys) => {
        data.syncQueue = data.syncQueue.concat(recordKeys);
      },
    }),
    createPartitionedSection('cards', {
      itemSchema: cardSchema,
      getId: (card) => card.wordId,
      getPartition: (card) => findWordTrackId(card.wordId) ?? 'unknown',
      listItems: (data) => Object.values(data.cards),
      addItems: (data, cards) => upsertRecords(data, { cards }),
    }),
    createValueSection('lessonProgress', z.record(z.string(), lessonProgressSchema)),
    createValueSection('lessonSessions', z.record(z.string(), lessonSessionSchema)),
    createPartitionedSection('attempts', {
      itemSchema: attemptSchema,
      getId: (attempt) => attempt.id,
      getPartition: (attempt) => toLocalDate(Date.parse(attempt.at)),
      listItems: (data) => Object.values(data.attempts),
      addItems: (data, attempts) => upsertRecords(data, { attempts }),
    }),
    createValueSection('xpByDay', z.record(localDateSchema, xpDaySchema.shape.xp)),
    createValueSection('profile', profileSchema),
    createValueSection('adsRemoved', z.boolean()),
    createValueSection('dueReminderTimes', dueReminderTimesSchema),
    createValueSection('challenge', challengeSchema),
    createValueSection('isSessionExpired', z.boolean()),
    createValueSection('syncCursor', syncCursorSchema),
    createValueSection('ownerUserId', z.string()),
    createValueSection('ownerIdentifier', z.string()),
  ];
}
