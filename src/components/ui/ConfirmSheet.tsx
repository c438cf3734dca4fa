import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';

import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { commonStrings } from '@/src/strings/common';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Set it while the confirmed action runs. The sheet then cannot be cancelled. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: Props) {
  return (
    <BottomSheet title={title} onClose={isLoading ? noop : onCancel}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'error' : 'primary'}
        isDisabled={isDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="tonal" isDisabled={isLoading} onPress={onCancel} />
    </BottomSheet>
  );
}
