import { useState } from 'react';

import type { SetId } from '@/src/domain/extendedSets';
import { useServices } from '@/src/hooks/useServices';
import { useAppDispatch } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import { unlockExtendedSet } from '@/src/store/actions';
import { extendedPracticeStrings } from '@/src/strings/extendedPractice';

export function useAdUnlock() {
  const dispatch = useAppDispatch();
  const { adUnlock } = useServices();
  const showToast = useToast();
  const [isAdPending, setIsAdPending] = useState(false);

  /** Shows an ad, and resolves to whether it unlocked the set. If not, a toast says why. */
  async function unlockWithAd(setId: SetId): Promise<boolean> {
    setIsAdPending(true);
    const result = await adUnlock.showRewardedAd();
    setIsAdPending(false);
    if (result === 'earned') dispatch(unlockExtendedSet(setId));
    else showToast(extendedPracticeStrings.adErrors[result]);
    return result === 'earned';
  }

  return { unlockWithAd, isAdPending };
}
