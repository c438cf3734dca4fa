import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/src/components/ui/ConfirmSheet';
import { sessionStrings } from '@/src/strings/session';

type Props = { title: string; message: string };

/** While mounted, asks before the screen closes by its button, Android back or a swipe. */
export function LeaveConfirmation({ title, message }: Props) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={sessionStrings.leave}
      cancelLabel={sessionStrings.stay}
      onCancel={() => setPendingAction(undefined)}
      onConfirm={() => {
        setPendingAction(undefined);
        navigation.dispatch(pendingAction);
      }}
    />
  );
}
