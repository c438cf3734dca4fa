import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import type { StackParamList } from '@/src/navigation/routes';
import { selectIsWriteFailing } from '@/src/store/selectors';
import { appStrings } from '@/src/strings/app';

/** Reports a failed storage write on any screen but Home, which shows a notice of its own. */
export function useWriteFailureToast(navigationRef: NavigationContainerRef<StackParamList>): void {
  const showToast = useToast();
  const isWriteFailing = useAppSelector(selectIsWriteFailing);

  useEffect(() => {
    if (isWriteFailing && navigationRef.getCurrentRoute()?.name !== 'Home') {
      showToast(appStrings.writeFailed);
    }
  }, [isWriteFailing, navigationRef, showToast]);
}
