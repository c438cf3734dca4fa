import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { API_URL } from '@/e2e/support/account';
import type { ApiSchemas } from '@/src/services/api/api';

const HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' };

/** The answer of an account without records to a pull. It is also a valid answer to a push. */
const EMPTY_PULL: ApiSchemas['PullResponse'] = {
  revision: 1,
  xpByDay: [],
  cards: [],
  lessonProgress: [],
  attempts: [],
};

// In each function, `path` is a glob, and a later stub overrides an earlier one.

async function stubResponse(page: Page, path: string, json: object): Promise<void> {
  await page.route(API_URL + path, (route) => route.fulfill({ json, headers: HEADERS }));
}

export async function stubError(
  page: Page,
  path: string,
  status: number,
  code: ApiSchemas['ErrorCode'],
): Promise<void> {
  const headers = status === 429 ? { ...HEADERS, 'Retry-After': '60' } : HEADERS;
  await page.route(API_URL + path, (route) =>
    route.fulfill({ status, headers, json: { code, message: code } }),
  );
}

export async function stubNetworkFailure(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, (route) => route.abort());
}

/** Leaves requests unanswered. Returns a function that ends them with a network failure. */
export async function holdRequests(page: Page, path: string): Promise<() => void> {
  let releaseRequests = noop;
  const released = new Promise<void>((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(API_URL + path, (route) => released.then(() => route.abort()));
  return releaseRequests;
}

/** Stubs a server that accepts every code as that of `userId`, and every push. */
export async function stubServer(page: Page, userId = 'first-user'): Promise<void> {
  await page.routeWebSocket(/\/sync\/events$/, noop);
  await stubResponse(page, '/auth/**', { challengeId: 'challenge' });
  await stubResponse(page, '/auth/methods', { emailEnabled: true, phoneEnabled: true });
  await stubResponse(page, '/auth/*/verify', { sessionToken: 'token', userId });
  await stubResponse(page, '/sync*', EMPTY_PULL);
}
