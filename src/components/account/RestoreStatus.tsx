import { useNavigation } from '@react-navigation/native';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAppDispatch } from '@/src/hooks/useStore';
import { signOut, syncNow } from '@/src/store/actions';
import type { SyncStatus } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

type Props = { syncStatus: Exclude<SyncStatus, 'signedOut'> };

const { loading, failed, empty, switchAccount } = accountStrings.restore;

const CONTENT_BY_STATUS = {
  pending: { art: 'cloudSync', ...loading },
  syncing: { art: 'cloudSync', ...loading },
  offline: { art: 'offline', ...failed },
  failed: { art: 'offline', ...failed },
  synced: { art: 'book', ...empty },
} as const;

/**
 * Follows a sign-in during onboarding. The navigator leaves for Home as soon as a profile arrives,
 * so `synced` here means that the account has none.
 */
export function RestoreStatus({ syncStatus }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { art, title, message, action } = CONTENT_BY_STATUS[syncStatus];
  const isLoading = syncStatus === 'pending' || syncStatus === 'syncing';
  useAnnouncement(title);

  return (
    <>
      <ScreenBody>
        <EmptyState art={art} title={title} message={message} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={action}
          isLoading={isLoading}
          onPress={syncStatus === 'synced' ? navigation.goBack : () => dispatch(syncNow())}
        />
        <Button
          label={switchAccount}
          variant="text"
          isDisabled={isLoading}
          onPress={() => dispatch(signOut())}
        />
      </ScreenFooter>
    </>
  );
}
