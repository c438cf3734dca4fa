import { useState } from 'react';

import { useAppDispatch } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import { restorePlan } from '@/src/store/actions';
import { removeAdsStrings } from '@/src/strings/removeAds';

/** Restores the remove-ads plan and shows the result in a toast. */
export function useRestorePurchases() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    if (isRestoring) return;
    setIsRestoring(true);
    const result = await dispatch(restorePlan());
    setIsRestoring(false);
    showToast(removeAdsStrings.restoreResults[result]);
  }

  return { restorePurchases, isRestoring };
}
