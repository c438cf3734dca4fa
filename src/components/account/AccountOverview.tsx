import { DeleteAccountRow } from '@/src/components/account/DeleteAccountRow';
import { IdentifierRow } from '@/src/components/account/IdentifierRow';
import { ProgressTiles } from '@/src/components/account/ProgressTiles';
import { ResetRow } from '@/src/components/account/ResetRow';
import { SignOutRow } from '@/src/components/account/SignOutRow';
import { SyncCard } from '@/src/components/account/SyncCard';
import { Button } from '@/src/components/ui/Button';
import { ListSection } from '@/src/components/ui/ListSection';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { syncNow } from '@/src/store/actions';
import { selectAccountIdentifier, selectIsOnline, type SyncStatus } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

type Props = { syncStatus: Exclude<SyncStatus, 'signedOut'> };

export function AccountOverview({ syncStatus }: Props) {
  const dispatch = useAppDispatch();
  const identifier = useAppSelector(selectAccountIdentifier);
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <>
      <ScreenBody>
        <SyncCard syncStatus={syncStatus} />
        <ProgressTiles />
        <ListSection>
          {identifier !== null && (
            <IdentifierRow identifier={identifier} description={accountStrings.signedIn} />
          )}
          <SignOutRow />
        </ListSection>
        <ListSection title={accountStrings.dataSection}>
          <ResetRow />
          <DeleteAccountRow />
        </ListSection>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isOnline ? accountStrings.syncNow : accountStrings.syncNeedsNetwork}
          icon={isOnline ? 'sync' : 'wifi-off'}
          isDisabled={!isOnline}
          isLoading={syncStatus === 'syncing'}
          onPress={() => dispatch(syncNow())}
        />
      </ScreenFooter>
    </>
  );
}
