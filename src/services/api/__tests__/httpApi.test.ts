import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createProfile } from '@/src/domain/progress';
import { createHttpApi } from '@/src/services/api/httpApi';

const NO_RECORDS = { xpByDay: [], cards: [], lessonProgress: [], attempts: [] };
const EMPTY_PUSH = { ...NO_RECORDS, baseRevision: 0 };
const SESSION = { sessionToken: 'token', userId: 'user' };
const CHALLENGE = { challengeId: 'challenge' };
const PORTAL_PAGE = '<html><body>Đăng nhập Wi-Fi</body></html>';

const adapter = jest.fn<Promise<AxiosResponse>, [InternalAxiosRequestConfig]>();
axios.defaults.adapter = adapter;
const api = createHttpApi('https://api.example.com');

function stubResponse(status: number, body: object | string, headers = {}) {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  adapter.mockImplementation(async (config) => ({ config, data, headers, status, statusText: '' }));
}

const getLastRequest = () => adapter.mock.lastCall![0];

describe('requests', () => {
  test.each<[string, () => Promise<unknown>, object | string]>([
    ['get /auth/methods', () => api.getAuthMethods(), { emailEnabled: true, phoneEnabled: false }],
    ['post /auth/email-link', () => api.requestEmailLink({ email: 'lan@example.com' }), CHALLENGE],
    [
      'post /auth/email-link/verify',
      () => api.verifyEmailLink({ ...CHALLENGE, code: '123456' }),
      SESSION,
    ],
    ['post /auth/otp/request', () => api.requestOtp({ phone: '0912345678' }), CHALLENGE],
    ['post /auth/otp/verify', () => api.verifyOtp({ ...CHALLENGE, code: '123456' }), SESSION],
    ['delete /auth/session', () => api.deleteSession('token'), ''],
    ['delete /account', () => api.deleteAccount('token'), ''],
    [
      'get /sync?sinceRevision=7',
      () => api.pullChanges('token', 7),
      { ...NO_RECORDS, revision: 7 },
    ],
    ['put /sync', () => api.pushChanges('token', EMPTY_PUSH), { revision: 1 }],
  ])('a call is sent as %s', async (expectedRequestLine, sendRequest, body) => {
    stubResponse(200, body);

    await sendRequest();

    const { method, url, params } = getLastRequest();
    expect(`${method} ${axios.getUri({ url, params })}`).toBe(expectedRequestLine);
  });

  test('a push carries its body, the bearer token and a timeout', async () => {
    stubResponse(200, { revision: 1 });

    await api.pushChanges('token', EMPTY_PUSH);

    expect(getLastRequest()).toMatchObject({ data: JSON.stringify(EMPTY_PUSH), timeout: 15_000 });
    expect(getLastRequest().headers.Authorization).toBe('Bearer token');
  });
});

test('a pull keeps settings that this app version does not know', async () => {
  const profile = createProfile({}, 0);
  const settings = { ...profile.settings, fontScale: 2 };
  const body = { ...NO_RECORDS, revision: 1, profile: { ...profile, settings } };
  stubResponse(200, body);

  expect(await api.pullChanges('token', 0)).toEqual(body);
});

describe('errors', () => {
  test.each<[string, () => Promise<unknown>]>([
    ['a pull', () => api.pullChanges('token', 0)],
    ['a push', () => api.pushChanges('token', EMPTY_PUSH)],
    ['an account deletion', () => api.deleteAccount('token')],
  ])('a Wi-Fi portal that answers %s with 200 and HTML is a failure', async (_, sendRequest) => {
    stubResponse(200, PORTAL_PAGE);

    await expect(sendRequest()).rejects.toMatchObject({ code: 'invalid_response' });
  });

  test('the 401 of a Wi-Fi portal is not taken for a revoked session', async () => {
    stubResponse(401, PORTAL_PAGE);

    await expect(api.pullChanges('token', 0)).rejects.toMatchObject({ code: 'invalid_response' });
  });

  test('a pull with a malformed record is a failure', async () => {
    stubResponse(200, { ...NO_RECORDS, revision: 1, xpByDay: [{ date: '09/01/2027', xp: 10 }] });

    await expect(api.pullChanges('token', 0)).rejects.toMatchObject({ code: 'invalid_response' });
  });

  test('a timeout is a network error', async () => {
    adapter.mockRejectedValue(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED));

    await expect(api.getAuthMethods()).rejects.toMatchObject({ code: 'network' });
  });

  test('a 429 carries its Retry-After', async () => {
    stubResponse(429, { code: 'rate_limited', message: 'limit reached' }, { 'Retry-After': '42' });

    await expect(api.requestOtp({ phone: '0912345678' })).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 42 },
    });
  });

  test('a 422 carries its invalid records', async () => {
    const invalidRecords = [{ type: 'cards', id: '电阻' }];
    stubResponse(422, { code: 'invalid_records', message: 'ease is out of range', invalidRecords });

    await expect(api.pushChanges('token', EMPTY_PUSH)).rejects.toMatchObject({
      details: { invalidRecords },
    });
  });
});
