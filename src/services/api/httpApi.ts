import axios, { AxiosHeaders, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { sessionSchema } from '@/src/domain/account';
import type { Api } from '@/src/services/api/api';
import { ApiError } from '@/src/services/api/apiError';
import {
  accountRevisionSchema,
  authMethodsSchema,
  createdChallengeSchema,
  emptyBodySchema,
  errorSchema,
  pullResponseSchema,
} from '@/src/services/api/responseSchemas';
import { openRevisionSocket } from '@/src/services/api/revisionSocket';
import type { paths } from '@/src/services/api/schema.gen';

const REQUEST_TIMEOUT_MS = 15_000;
/** The first pull of a long history is the largest response. */
const PULL_TIMEOUT_MS = 30_000;
const EVENTS_PATH: keyof paths = '/sync/events';

type RequestConfig = AxiosRequestConfig & { url: keyof paths; sessionToken?: string };

function parseBody<Body>({ config, status, data }: AxiosResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const message = `${config.url} returned status ${status} with an invalid body: ${result.error.message}`;
  throw new ApiError('invalid_response', message);
}

function getRetryAfterSeconds({ headers }: AxiosResponse): number | undefined {
  const headerValue = headers instanceof AxiosHeaders && headers.get('Retry-After');
  return Number(headerValue) || undefined;
}

function parseError(response: AxiosResponse): ApiError {
  const { code, message, invalidRecords } = parseBody(response, errorSchema);
  const retryAfterSeconds = getRetryAfterSeconds(response);
  return new ApiError(code, message, { retryAfterSeconds, invalidRecords });
}

/** `baseUrl` is the server's address, such as `https://api.example.com`. */
export function createHttpApi(baseUrl: string): Api {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  const socketUrl = client.getUri({ url: EVENTS_PATH }).replace(/^http/, 'ws');

  async function sendRequest<Body>(
    schema: z.ZodType<Body>,
    { sessionToken, ...config }: RequestConfig,
  ): Promise<Body> {
    const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
    const response = await client.request({ ...config, headers }).catch((error: unknown) => {
      throw new ApiError('network', `${config.url} did not respond: ${error}`);
    });
    if (response.status >= 400) throw parseError(response);
    return parseBody(response, schema);
  }

  const postJson = <Body>(schema: z.ZodType<Body>, url: keyof paths, data: object) =>
    sendRequest(schema, { method: 'POST', url, data });

  async function deleteResource(url: keyof paths, sessionToken: string) {
    await sendRequest(emptyBodySchema, { method: 'DELETE', url, sessionToken });
  }

  return {
    getAuthMethods: () => sendRequest(authMethodsSchema, { url: '/auth/methods' }),
    requestEmailLink: (data) => postJson(createdChallengeSchema, '/auth/email-link', data),
    verifyEmailLink: (data) => postJson(sessionSchema, '/auth/email-link/verify', data),
    requestOtp: (data) => postJson(createdChallengeSchema, '/auth/otp/request', data),
    verifyOtp: (data) => postJson(sessionSchema, '/auth/otp/verify', data),
    deleteSession: (sessionToken) => deleteResource('/auth/session', sessionToken),
    deleteAccount: (sessionToken) => deleteResource('/account', sessionToken),
    pullChanges: (sessionToken, sinceRevision) =>
      sendRequest(pullResponseSchema, {
        url: '/sync',
        sessionToken,
        params: { sinceRevision },
        timeout: PULL_TIMEOUT_MS,
      }),
    pushChanges: (sessionToken, data) =>
      sendRequest(accountRevisionSchema, { method: 'PUT', url: '/sync', sessionToken, data }),
    subscribeToRevisions: (sessionToken, listener) =>
      openRevisionSocket(socketUrl, { sessionToken }, listener),
  };
}
