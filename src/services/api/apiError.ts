import type { ApiSchemas } from '@/src/services/api/api';

/**
 * The server's codes, plus `network` for no response (offline or timeout) and `invalid_response`
 * for a body that is not the API's, such as a Wi-Fi portal's page.
 */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'network' | 'invalid_response';

type ApiErrorDetails = {
  retryAfterSeconds?: number;
  invalidRecords?: ApiSchemas['InvalidRecord'][];
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
