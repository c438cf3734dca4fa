import { createAction } from '@reduxjs/toolkit';

import type { Session } from '@/src/domain/account';
import type { LocalDate } from '@/src/domain/localDate';
import type { Progress } from '@/src/domain/progress';
import type { RecordKey } from '@/src/domain/recordKeys';
import type { Profile, RecordSet } from '@/src/domain/records';

// Several slices handle each of these actions, so that their states change in one step.

export const recordsChanged = createAction<Partial<RecordSet>>('recordsChanged');

export const recordsExpired = createAction<{ attemptIds: string[]; today: LocalDate }>(
  'recordsExpired',
);

export const pullMerged = createAction<{
  progress: Progress;
  queue: RecordKey[];
  revision: number;
}>('pullMerged');

/** Drops all progress and its owner. Without a `profile`, onboarding starts again. */
export const localDataCleared = createAction<{ profile?: Profile }>('localDataCleared');

export type SignIn = { session: Session; identifier: string };
export const signedIn = createAction<SignIn>('signedIn');

export type SignOutReason = 'requested' | 'unauthorized' | 'accountDeleted';
export const signedOut = createAction<SignOutReason>('signedOut');
