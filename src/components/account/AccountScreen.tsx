import { useEffect } from 'react';

import { AccountOverview } from '@/src/components/account/AccountOverview';
import { OwnerConflict } from '@/src/components/account/OwnerConflict';
import { RestoreStatus } from '@/src/components/account/RestoreStatus';
import { SignInFlow } from '@/src/components/account/SignInFlow';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { clearAccountError } from '@/src/store/actions';
import { selectHasOwnerConflict, selectIsOnboarded, selectSyncStatus } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

function AccountContent() {
  const hasOwnerConflict = useAppSelector(selectHasOwnerConflict);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const syncStatus = useAppSelector(selectSyncStatus);

  if (hasOwnerConflict) return <OwnerConflict />;
  if (syncStatus === 'signedOut') return <SignInFlow />;
  if (!isOnboarded) return <RestoreStatus syncStatus={syncStatus} />;
  return <AccountOverview syncStatus={syncStatus} />;
}

export function AccountScreen() {
  const dispatch = useAppDispatch();
  // An error belongs to one visit of the screen.
  useEffect(() => () => void dispatch(clearAccountError()), [dispatch]);

  return (
    <FormScreen>
      <ScreenHeader title={accountStrings.title} />
      <AccountContent />
    </FormScreen>
  );
}
