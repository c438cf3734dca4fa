import dayjs from 'dayjs';

import { AppText } from '@/src/components/ui/AppText';
import { Banner } from '@/src/components/ui/Banner';
import type { Timestamp } from '@/src/domain/timestamp';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsNotSynced, selectLastSyncedAt, type SyncStatus } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

type Props = { syncStatus: Exclude<SyncStatus, 'signedOut'> };

const ART_BY_STATUS = {
  synced: 'cloud',
  syncing: 'cloudSync',
  pending: 'cloudSync',
  offline: 'offline',
  failed: 'warning',
} as const;

function formatSyncTime(syncedAt: Timestamp, nowMs: number): string {
  const time = dayjs(syncedAt);
  const day = time.isSame(nowMs, 'day') ? accountStrings.today : time.format('D/M/YYYY');
  return accountStrings.lastSynced(time.format('HH:mm'), day);
}

export function SyncCard({ syncStatus }: Props) {
  const now = useNow();
  const isNotSynced = useAppSelector(selectIsNotSynced);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const title = accountStrings.syncTitles[syncStatus];
  useAnnouncement(title);

  return (
    <Banner
      art={ART_BY_STATUS[syncStatus]}
      title={title}
      message={accountStrings.syncMessages[syncStatus]}
      isWarning={isNotSynced}
    >
      {lastSyncedAt && (
        <AppText
          variant="captionStrong"
          color={isNotSynced ? 'onRewardContainer' : 'onPrimaryContainer'}
        >
          {formatSyncTime(lastSyncedAt, now)}
        </AppText>
      )}
    </Banner>
  );
}
