import { AccountErrorNotice } from '@/src/components/account/AccountErrorNotice';
import { MethodButtons } from '@/src/components/account/MethodButtons';
import { SignedOutOverview } from '@/src/components/account/SignedOutOverview';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import type { SignInMethod } from '@/src/domain/account';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsOnboarded } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

type Props = { onSelectMethod: (method: SignInMethod) => void };

export function SignInIntro({ onSelectMethod }: Props) {
  const isOnboarded = useAppSelector(selectIsOnboarded);

  return (
    <>
      <ScreenBody>
        <AccountErrorNotice />
        {isOnboarded ? (
          <SignedOutOverview />
        ) : (
          <EmptyState art="phone" {...accountStrings.newPhone} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <MethodButtons onSelect={onSelectMethod} />
      </ScreenFooter>
    </>
  );
}
