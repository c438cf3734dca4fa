import { ApiError } from '@/src/services/api/apiError';
import {
  type AccountError,
  requestFailed,
  requestFinished,
  requestStarted,
} from '@/src/store/account/accountSlice';
import type { AppThunk } from '@/src/store/store';

function toAccountError({ code, details: { retryAfterSeconds } }: ApiError): AccountError {
  return retryAfterSeconds ? { code, retryAtMs: Date.now() + retryAfterSeconds * 1000 } : { code };
}

/**
 * Runs `request` with its pending and error states, and resolves to whether it succeeded. It is
 * ignored while another is pending, as when autofill and a tap both submit a single-use code.
 */
export function runAccountRequest(request: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (getState().account.isRequestPending) return false;
    dispatch(requestStarted());
    try {
      if (!getState().device.isOnline) throw new ApiError('network', 'device is offline');
      await dispatch(request);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      dispatch(requestFailed(toAccountError(error)));
      return false;
    } finally {
      dispatch(requestFinished());
    }
  };
}
