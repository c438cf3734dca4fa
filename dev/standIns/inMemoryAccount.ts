import { createProgress, listRecords, upsertRecords } from '@/src/domain/progress';
import { listRecordKeys, pickRecords, type RecordKey } from '@/src/domain/recordKeys';
import type { ApiSchemas } from '@/src/services/api/api';
import { ApiError } from '@/src/services/api/apiError';

const MAX_PUSH_RECORD_COUNT = 5_000;
const MAX_SELECTED_ANSWER_LENGTH = 200;

/** One user's records. Of the contract's field limits, it checks only that of `selectedAnswer`. */
export function createInMemoryAccount() {
  const progress = createProgress();
  const revisionsByKey = new Map<RecordKey, number>();
  let revision = 0;

  return {
    getRevision: () => revision,

    pullChanges(sinceRevision: number): ApiSchemas['PullResponse'] {
      const changedKeys = [...revisionsByKey]
        .filter(([, recordRevision]) => recordRevision > sinceRevision)
        .map(([key]) => key);
      return { ...pickRecords(listRecords(progress), changedKeys), revision };
    },

    pushChanges({ baseRevision, ...records }: ApiSchemas['PushRequest']) {
      const keys = listRecordKeys(records);
      if (keys.length > MAX_PUSH_RECORD_COUNT) {
        throw new ApiError('payload_too_large', `push has ${keys.length} records`);
      }
      const invalidRecords = records.attempts
        .filter(({ selectedAnswer = '' }) => selectedAnswer.length > MAX_SELECTED_ANSWER_LENGTH)
        .map(({ id }) => ({ type: 'attempts' as const, id }));
      if (invalidRecords.length > 0) {
        throw new ApiError('invalid_records', 'selectedAnswer is too long', { invalidRecords });
      }
      if (baseRevision !== revision) {
        throw new ApiError(
          'stale_revision',
          `baseRevision must be ${revision}, got ${baseRevision}`,
        );
      }

      if (keys.length > 0) revision += 1;
      upsertRecords(progress, records);
      for (const key of keys) revisionsByKey.set(key, revision);
      return { revision };
    },
  };
}
