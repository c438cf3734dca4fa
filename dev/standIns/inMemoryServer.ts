import { delay, memoize } from 'es-toolkit';

import { createInMemoryAccount } from '@/dev/standIns/inMemoryAccount';
import { createInMemoryAuth, normalizeEmail, normalizePhone } from '@/dev/standIns/inMemoryAuth';
import type { Api, ApiSchemas, RevisionListener } from '@/src/services/api/api';
import { ApiError, type ApiErrorCode } from '@/src/services/api/apiError';

const RETRY_AFTER_SECONDS = 60;

/** With `lost_response`, the server handles each request and the client gets a network error. */
type ForcedFailure = ApiErrorCode | 'lost_response';

type Subscription = { sessionToken: string; listener: RevisionListener; sentRevision?: number };

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

function copyAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** Stands in for the Go server. Give each simulated device its own `createClient()`. */
export function createInMemoryServer() {
  const auth = createInMemoryAuth();
  const getAccount = memoize((_userId: string) => createInMemoryAccount());
  const subscriptions = new Set<Subscription>();
  let authMethods: ApiSchemas['AuthMethods'] = { emailEnabled: true, phoneEnabled: true };
  let delayMs = 0;
  let forcedFailure: ForcedFailure | null = null;

  function authenticateToken(sessionToken: string): string {
    const userId = auth.findUserId(sessionToken);
    if (!userId) throw new ApiError('unauthorized', `${sessionToken} is unknown or revoked`);
    return userId;
  }

  function notifySubscriptions() {
    for (const subscription of subscriptions) {
      const userId = auth.findUserId(subscription.sessionToken);
      if (!userId) {
        subscriptions.delete(subscription);
        subscription.listener.onUnauthorized();
      } else if (subscription.sentRevision !== getAccount(userId).getRevision()) {
        subscription.sentRevision = getAccount(userId).getRevision();
        subscription.listener.onRevision(subscription.sentRevision);
      }
    }
  }

  async function handleRequest<Response>(createResponse: () => Response): Promise<Response> {
    const failure = forcedFailure;
    await (delayMs > 0 ? delay(delayMs) : Promise.resolve());
    if (failure && failure !== 'lost_response') {
      const details = failure === 'rate_limited' ? { retryAfterSeconds: RETRY_AFTER_SECONDS } : {};
      throw new ApiError(failure, `forced failure: ${failure}`, details);
    }
    const response = copyAsJson(createResponse());
    notifySubscriptions();
    if (failure) throw new ApiError('network', `forced failure: ${failure}`);
    return response;
  }

  function createClient(): Api {
    return {
      getAuthMethods: () => handleRequest(() => authMethods),
      requestEmailLink: ({ email }) =>
        handleRequest(() => auth.createChallenge(normalizeEmail(email))),
      requestOtp: ({ phone }) => handleRequest(() => auth.createChallenge(normalizePhone(phone))),
      verifyEmailLink: (request) => handleRequest(() => auth.verifyChallenge(request)),
      verifyOtp: (request) => handleRequest(() => auth.verifyChallenge(request)),
      deleteSession: (token) => handleRequest(() => void auth.revokeSession(token)),
      deleteAccount: (token) => handleRequest(() => auth.deleteUser(authenticateToken(token))),
      pullChanges: (token, sinceRevision) =>
        handleRequest(() => getAccount(authenticateToken(token)).pullChanges(sinceRevision)),
      pushChanges: (token, request) =>
        handleRequest(() => getAccount(authenticateToken(token)).pushChanges(copyAsJson(request))),
      subscribeToRevisions(sessionToken, listener) {
        const subscription = { sessionToken, listener };
        subscriptions.add(subscription);
        if (!forcedFailure) void Promise.resolve().then(notifySubscriptions);
        return () => subscriptions.delete(subscription);
      },
    };
  }

  return {
    createClient,
    /** Returns the code and link token that were sent last. `000000` is always a wrong code. */
    getLastMessage: auth.getLastMessage,
    getSubscriptionCount: () => subscriptions.size,
    setAuthMethods(nextAuthMethods: ApiSchemas['AuthMethods']) {
      authMethods = nextAuthMethods;
    },
    setDelay(nextDelayMs: number) {
      delayMs = nextDelayMs;
    },
    /** Makes every later request fail, until it is called with null. */
    setFailure(failure: ForcedFailure | null) {
      forcedFailure = failure;
    },
    revokeAllSessions() {
      auth.revokeAllSessions();
      notifySubscriptions();
    },
  };
}
