import { MINUTE_MS } from '@/src/domain/timestamp';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import type { AccountError } from '@/src/store/account/accountSlice';
import { selectAccountError } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

const MESSAGES: Partial<Record<AccountError['code'], string>> = accountStrings.errors;

/** Returns the last failed account request's message, until its `retryAtMs` if it has one. */
export function useAccountErrorMessage(): string | undefined {
  const error = useAppSelector(selectAccountError);
  const now = useNow();

  if (!error) return undefined;
  if (error.retryAtMs === undefined) return MESSAGES[error.code] ?? accountStrings.unknownError;
  if (error.retryAtMs <= now) return undefined;
  return accountStrings.rateLimited(Math.max(1, Math.round((error.retryAtMs - now) / MINUTE_MS)));
}
