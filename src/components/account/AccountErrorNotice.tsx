import { useAccountErrorMessage } from '@/src/components/account/useAccountErrorMessage';
import { Notice } from '@/src/components/ui/Notice';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

/** Shows a failed account request where there is no field to show it. */
export function AccountErrorNotice() {
  const message = useAccountErrorMessage();
  useAnnouncement(message);

  if (message === undefined) return null;
  return <Notice severity="error" icon="alert-circle" message={message} />;
}
