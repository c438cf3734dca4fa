import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import type { Plan } from '@/src/services/billing/billing';
import { refreshPlan } from '@/src/store/actions';
import { selectIsOnline } from '@/src/store/selectors';

/**
 * Loads the plan on mount and on each network change. Returns undefined until the first response,
 * and null if the app store is unavailable.
 */
export function usePlan(): Plan | null | undefined {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [plan, setPlan] = useState<Plan | null>();

  useEffect(() => {
    let isLatestRequest = true;
    void dispatch(refreshPlan()).then((loadedPlan) => {
      if (isLatestRequest) setPlan(loadedPlan);
    });
    return () => {
      isLatestRequest = false;
    };
  }, [dispatch, isOnline]);

  return plan;
}
