import { useState } from 'react';

import { type SheetProps, SheetRow } from '@/src/components/account/SheetRow';
import { CheckboxRow } from '@/src/components/ui/CheckboxRow';
import { ConfirmSheet } from '@/src/components/ui/ConfirmSheet';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListSection } from '@/src/components/ui/ListSection';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { resetDevice } from '@/src/store/actions';
import { selectAccountIdentifier } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

const strings = accountStrings.reset;

function ResetSheet({ onClose }: SheetProps) {
  const dispatch = useAppDispatch();
  const hasAccount = useAppSelector(selectAccountIdentifier) !== null;
  const [isPending, setIsPending] = useState(false);
  const [isUnsynced, setIsUnsynced] = useState(false);
  const [discardUnsynced, setDiscardUnsynced] = useState(false);
  useAnnouncement(isUnsynced ? strings.unsyncedMessage : undefined);

  async function confirmReset() {
    setIsPending(true);
    const isReset = await dispatch(resetDevice({ discardUnsynced }));
    if (isReset) return;
    setIsPending(false);
    setIsUnsynced(true);
  }

  const message = hasAccount ? strings.messageWithAccount : strings.messageWithoutAccount;
  return (
    <ConfirmSheet
      title={isUnsynced ? strings.unsyncedTitle : strings.title}
      message={isUnsynced ? strings.unsyncedMessage : message}
      confirmLabel={strings.confirm}
      isDestructive
      isDisabled={isUnsynced && !discardUnsynced}
      isLoading={isPending}
      onConfirm={confirmReset}
      onCancel={onClose}
    >
      {isUnsynced && (
        <ListSection>
          <CheckboxRow
            title={strings.discard}
            isChecked={discardUnsynced}
            onChange={setDiscardUnsynced}
          />
        </ListSection>
      )}
    </ConfirmSheet>
  );
}

export function ResetRow() {
  return (
    <SheetRow
      title={strings.action}
      description={strings.description}
      leading={<IconTile icon="restore" />}
      Sheet={ResetSheet}
    />
  );
}
