import type { Plan, PurchaseResult, RestoreResult } from '@/src/services/billing/billing';
import { selectAdsRemoved, setAdsRemoved } from '@/src/store/deviceSlice';
import type { AppThunk } from '@/src/store/store';

/** Updates `adsRemoved` from the app store. The cached value stays if the store is unavailable. */
export function refreshPlan(): AppThunk<Promise<Plan | null>> {
  return async (dispatch, getState, { billing }) => {
    const cachedAdsRemoved = selectAdsRemoved(getState());
    const plan = await billing.getPlan();
    // A purchase or restore that finished during the request is newer than its response.
    const isStale = selectAdsRemoved(getState()) !== cachedAdsRemoved;
    if (plan && !isStale) dispatch(setAdsRemoved(plan.adsRemoved));
    return plan;
  };
}

export function buyPlan(): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.buyRemoveAds();
    if (result === 'purchased') dispatch(setAdsRemoved(true));
    return result;
  };
}

export function restorePlan(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.restore();
    if (result === 'restored') dispatch(setAdsRemoved(true));
    return result;
  };
}
