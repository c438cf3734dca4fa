import { range } from 'es-toolkit';

import { NOW_MS } from '@/dev/testing/testClock';
import {
  EMAIL,
  FIRST_LESSON,
  launchDevice,
  launchSignedInDevice,
  listLessonIds,
  type TestDevice,
} from '@/dev/testing/testDevice';
import { CHALLENGE_LIFETIME_MS } from '@/src/domain/account';
import {
  cancelSignIn,
  loadAuthMethods,
  requestSignInCode,
  verifyEmailLink,
  verifySignInCode,
} from '@/src/store/actions';
import {
  selectAccountError,
  selectAuthMethods,
  selectChallenge,
  selectIsSignedIn,
} from '@/src/store/selectors';

let device: TestDevice;

const requestEmailCode = () =>
  device.dispatch(requestSignInCode({ method: 'email', identifier: EMAIL }));
const verifyLastCode = () => device.dispatch(verifySignInCode(device.server.getLastMessage().code));
const openLastLink = () =>
  device.dispatch(verifyEmailLink(device.server.getLastMessage().linkToken));

beforeEach(async () => {
  device = await launchDevice();
});

test('the sign-in methods come from the server', async () => {
  device.server.setAuthMethods({ emailEnabled: true, phoneEnabled: false });

  await device.dispatch(loadAuthMethods());

  expect(selectAuthMethods(device.getState())).toEqual({ emailEnabled: true, phoneEnabled: false });
});

test.each([
  ['0912 345 678', '0912.345.678'],
  ['0912 345 678', '+84 0912345678'],
  ['0912 345 678', '84912345678'],
  ['lan@example.com', ' Lan@Example.com '],
])('%p and %p open one account', async (firstIdentifier, secondIdentifier) => {
  await device.finishLesson();
  await device.signIn(firstIdentifier);
  const secondDevice = await launchDevice({ server: device.server });

  await secondDevice.signIn(secondIdentifier);

  expect(listLessonIds(secondDevice.getState().progress)).toEqual([FIRST_LESSON.id]);
});

describe('requesting a code', () => {
  test('reports an invalid phone number', async () => {
    await device.dispatch(requestSignInCode({ method: 'phone', identifier: '0912' }));

    expect(selectAccountError(device.getState())).toEqual({ code: 'invalid_phone' });
  });

  test('reports a missing network', async () => {
    await device.setOnline(false);

    await requestEmailCode();

    expect(selectAccountError(device.getState())).toEqual({ code: 'network' });
  });

  test('reports when a rate limit ends', async () => {
    device.server.setFailure('rate_limited');

    await requestEmailCode();

    expect(selectAccountError(device.getState())).toEqual({
      code: 'rate_limited',
      retryAtMs: NOW_MS + 60_000,
    });
  });
});

describe('with a pending challenge', () => {
  beforeEach(requestEmailCode);

  test('a code pasted with a space signs in', async () => {
    const { code } = device.server.getLastMessage();

    await device.dispatch(verifySignInCode(`${code.slice(0, 3)} ${code.slice(3)}`));

    expect(selectIsSignedIn(device.getState())).toBe(true);
  });

  test('a wrong code is reported until the right one is entered', async () => {
    await device.dispatch(verifySignInCode('000000'));
    expect(selectAccountError(device.getState())).toEqual({ code: 'invalid_code' });

    await verifyLastCode();

    expect(selectAccountError(device.getState())).toBeNull();
  });

  test('an expired code is reported', async () => {
    jest.setSystemTime(NOW_MS + CHALLENGE_LIFETIME_MS);

    await verifyLastCode();

    expect(selectAccountError(device.getState())).toEqual({ code: 'challenge_expired' });
  });

  test('the right code, submitted 20 times at once, is sent once', async () => {
    const verifyRequest = jest.spyOn(device.services.api, 'verifyEmailLink');

    await Promise.all(range(20).map(verifyLastCode));

    expect(verifyRequest).toHaveBeenCalledTimes(1);
  });

  test('a link that starts the app cold signs in', async () => {
    await device.restartApp();

    await openLastLink();

    expect(selectIsSignedIn(device.getState())).toBe(true);
  });

  test('opening the link a second time is not an error', async () => {
    await openLastLink();
    await openLastLink();

    expect(selectAccountError(device.getState())).toBeNull();
  });

  test('the link does not sign in on another device', async () => {
    device = await launchDevice({ server: device.server });

    await openLastLink();

    expect(selectAccountError(device.getState())).toEqual({ code: 'no_challenge' });
  });

  test('cancelling discards a verification in flight', async () => {
    const verification = verifyLastCode();
    device.dispatch(cancelSignIn());

    expect(await verification).toBe(false);
    expect(selectIsSignedIn(device.getState())).toBe(false);
  });

  test('a launch after the expiry drops the challenge', async () => {
    jest.setSystemTime(NOW_MS + CHALLENGE_LIFETIME_MS);

    await device.restartApp();

    expect(selectChallenge(device.getState())).toBeNull();
  });
});

describe('the stored session', () => {
  beforeEach(async () => {
    device = await launchSignedInDevice();
  });

  test('survives a restart', async () => {
    await device.restartApp();

    expect(selectIsSignedIn(device.getState())).toBe(true);
  });

  test('is discarded after a reinstall that kept the keychain', async () => {
    device.keyValueStore.values.clear();

    await device.restartApp();

    expect(selectIsSignedIn(device.getState())).toBe(false);
    expect(await device.services.tokenStore.loadSession()).toBeNull();
  });

  test('does not block the launch when the keychain is unreadable', async () => {
    jest
      .spyOn(device.services.tokenStore, 'loadSession')
      .mockRejectedValue(new Error('decryption failed'));

    await device.restartApp();

    expect(selectIsSignedIn(device.getState())).toBe(false);
  });
});
