import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { dismissUnreadableDataNotice } from '@/src/store/actions';
import { selectHasUnreadableData } from '@/src/store/selectors';
import { appStrings } from '@/src/strings/app';

/** Tells the learner, on any screen, that stored data was unreadable. */
export function UnreadableDataSheet() {
  const dispatch = useAppDispatch();
  const hasUnreadableData = useAppSelector(selectHasUnreadableData);
  const dismissNotice = () => dispatch(dismissUnreadableDataNotice());

  if (!hasUnreadableData) return null;
  return (
    <BottomSheet title={appStrings.corruptDataTitle} onClose={dismissNotice}>
      <AppText color="textMuted">{appStrings.corruptDataMessage}</AppText>
      <Button label={appStrings.acknowledge} onPress={dismissNotice} />
    </BottomSheet>
  );
}
