import { useEffect } from 'react';

import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import { dismissUnreadableDataNotice } from '@/src/store/actions';
import { selectHasUnreadableData, selectIsWriteFailing } from '@/src/store/selectors';
import { appStrings } from '@/src/strings/app';

/** Tells the learner, on any screen, that stored data was unreadable or that a write failed. */
export function StorageNotices() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasUnreadableData = useAppSelector(selectHasUnreadableData);
  const isWriteFailing = useAppSelector(selectIsWriteFailing);
  const dismissNotice = () => dispatch(dismissUnreadableDataNotice());

  useEffect(() => {
    if (isWriteFailing) showToast(appStrings.writeFailed);
  }, [isWriteFailing, showToast]);

  if (!hasUnreadableData) return null;
  return (
    <BottomSheet title={appStrings.corruptDataTitle} onClose={dismissNotice}>
      <AppText color="textMuted">{appStrings.corruptDataMessage}</AppText>
      <Button label={appStrings.acknowledge} onPress={dismissNotice} />
    </BottomSheet>
  );
}
