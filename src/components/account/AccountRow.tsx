import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsNotSynced, selectIsSessionExpired, selectSyncStatus } from '@/src/store/selectors';
import type { RootState } from '@/src/store/store';
import { accountStrings } from '@/src/strings/account';

function selectDescription(state: RootState): string {
  const syncStatus = selectSyncStatus(state);
  if (syncStatus !== 'signedOut') return accountStrings.syncTitles[syncStatus];
  return selectIsSessionExpired(state)
    ? accountStrings.intro.expiredTitle
    : accountStrings.signInBenefit;
}

/** A row for a `ListSection` that shows the sync status and opens Account. */
export function AccountRow() {
  const navigation = useNavigation();
  const description = useAppSelector(selectDescription);
  const isNotSynced = useAppSelector(selectIsNotSynced);

  return (
    <ListRow
      title={accountStrings.title}
      description={description}
      leading={
        isNotSynced ? (
          <IconTile icon="cloud-alert" color="onRewardContainer" background="rewardContainer" />
        ) : (
          <IconTile icon="account" />
        )
      }
      onPress={() => navigation.navigate('Account')}
    />
  );
}
