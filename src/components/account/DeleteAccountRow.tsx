import { useState } from 'react';

import { AccountErrorNotice } from '@/src/components/account/AccountErrorNotice';
import { type SheetProps, SheetRow } from '@/src/components/account/SheetRow';
import { CheckboxRow } from '@/src/components/ui/CheckboxRow';
import { ConfirmSheet } from '@/src/components/ui/ConfirmSheet';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListSection } from '@/src/components/ui/ListSection';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import { clearAccountError, deleteAccount, resetDevice } from '@/src/store/actions';
import { selectIsAccountRequestPending } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

const strings = accountStrings.deletion;

function DeleteAccountSheet({ onClose }: SheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isPending = useAppSelector(selectIsAccountRequestPending);
  const [shouldReset, setShouldReset] = useState(false);

  async function confirmDeletion() {
    const isDeleted = await dispatch(deleteAccount());
    if (!isDeleted) return;
    showToast(strings.done);
    if (shouldReset) await dispatch(resetDevice({ discardUnsynced: true }));
  }

  function cancelDeletion() {
    dispatch(clearAccountError());
    onClose();
  }

  return (
    <ConfirmSheet
      title={strings.title}
      message={strings.message}
      confirmLabel={strings.confirm}
      isDestructive
      isLoading={isPending}
      onConfirm={confirmDeletion}
      onCancel={cancelDeletion}
    >
      <ListSection>
        <CheckboxRow
          title={accountStrings.reset.action}
          description={shouldReset ? strings.localDataCleared : strings.localDataKept}
          isChecked={shouldReset}
          onChange={setShouldReset}
        />
      </ListSection>
      <AccountErrorNotice />
    </ConfirmSheet>
  );
}

export function DeleteAccountRow() {
  return (
    <SheetRow
      title={strings.action}
      description={strings.description}
      leading={
        <IconTile icon="delete-outline" color="onErrorContainer" background="errorContainer" />
      }
      Sheet={DeleteAccountSheet}
    />
  );
}
