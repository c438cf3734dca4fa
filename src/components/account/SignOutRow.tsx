import { useState } from 'react';

import { type SheetProps, SheetRow } from '@/src/components/account/SheetRow';
import { ConfirmSheet } from '@/src/components/ui/ConfirmSheet';
import { IconTile } from '@/src/components/ui/IconTile';
import { useAppDispatch } from '@/src/hooks/useStore';
import { signOut } from '@/src/store/actions';
import { accountStrings } from '@/src/strings/account';

const strings = accountStrings.signOut;

function SignOutSheet({ onClose }: SheetProps) {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);

  function confirmSignOut() {
    setIsPending(true);
    void dispatch(signOut());
  }

  return (
    <ConfirmSheet
      title={strings.title}
      message={strings.message}
      confirmLabel={strings.confirm}
      isLoading={isPending}
      onConfirm={confirmSignOut}
      onCancel={onClose}
    />
  );
}

export function SignOutRow() {
  return (
    <SheetRow title={strings.action} leading={<IconTile icon="logout" />} Sheet={SignOutSheet} />
  );
}
