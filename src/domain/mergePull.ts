import { difference, union } from 'es-toolkit';

import type { SyncCursor } from '@/src/domain/account';
import { mergeProfile, mergeProgress } from '@/src/domain/merge';
import { createProgress, listRecords, type Progress } from '@/src/domain/progress';
import { listEqualRecordKeys, listRecordKeys, type RecordKey } from '@/src/domain/recordKeys';
import type { Profile, RecordSet } from '@/src/domain/records';

type Replica = { progress: Progress; queue: RecordKey[] };

function replaceSettings(progress: Progress, accountProfile?: Profile): Progress {
  if (!progress.profile || !accountProfile) return progress;
  const { settings, settingsUpdatedAt } = accountProfile;
  return { ...progress, profile: { ...progress.profile, settings, settingsUpdatedAt } };
}

/**
 * Merges the records pulled since `cursor` into `local`. The returned queue holds what the account
 * still lacks; after a full pull, every local record is considered for it.
 */
export function mergePull(local: Replica, cursor: SyncCursor, pulledRecords: RecordSet): Replica {
  const isFullPull = cursor.revision === null;
  const pulledKeys = listRecordKeys(pulledRecords);
  if (!isFullPull && pulledKeys.length === 0) return local;

  const pulled = createProgress(pulledRecords);
  // This sorts the profile's lists, so that their order does not count as a difference.
  pulled.profile &&= mergeProfile(pulled.profile, pulled.profile);
  const progress = mergeProgress(
    cursor.prefersAccountSettings
      ? replaceSettings(local.progress, pulled.profile)
      : local.progress,
    pulled,
  );

  const records = listRecords(progress);
  const candidateKeys = isFullPull ? listRecordKeys(records) : union(local.queue, pulledKeys);
  const syncedKeys = listEqualRecordKeys(listRecords(pulled), records);
  return { progress, queue: difference(candidateKeys, syncedKeys) };
}
