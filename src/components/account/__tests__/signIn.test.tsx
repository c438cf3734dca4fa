import { screen } from '@testing-library/react-native';

import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { renderAccount, requestCode, setOnline, signIn } from '@/dev/testing/accountActions';
import { advanceTime, pressButton, readStoredData } from '@/dev/testing/renderApp';
import { FIRST_LESSON, launchDevice, listLessonIds } from '@/dev/testing/testDevice';
import { MINUTE_MS } from '@/src/domain/timestamp';

let server: InMemoryServer;

beforeEach(() => {
  server = createInMemoryServer();
});

test('Account warns that a reinstall without an account loses the progress', async () => {
  await renderAccount(server);

  expect(screen.getByText(/cài lại ứng dụng hoặc đổi máy là mất tiến độ/)).toBeOnTheScreen();
});

test('phone sign-in is hidden when the server cannot send an SMS', async () => {
  server.setAuthMethods({ emailEnabled: true, phoneEnabled: false });
  await renderAccount(server);

  expect(screen.getByRole('button', { name: /^Dùng/ })).toHaveAccessibleName('Dùng email');
});

describe('when the sign-in methods fail to load', () => {
  beforeEach(() => server.setFailure('network'));

  test('Account asks to check the network', async () => {
    await renderAccount(server);

    expect(screen.getByText(/Hãy kiểm tra mạng/)).toBeOnTheScreen();
  });

  test('a retry loads them', async () => {
    await renderAccount(server);
    server.setFailure(null);

    await pressButton('Thử lại');

    expect(screen.getByRole('button', { name: 'Dùng email' })).toBeOnTheScreen();
  });

  test('reconnecting loads them', async () => {
    const services = await renderAccount(server);
    await setOnline(services, false);
    server.setFailure(null);

    await setOnline(services, true);

    expect(screen.getByRole('button', { name: 'Dùng email' })).toBeOnTheScreen();
  });
});

test.each([
  ['0912 345 678', '0912345678'],
  ['0912.345.678', '0912345678'],
  ['+84 0912345678', '0912345678'],
  ['84912345678', '0912345678'],
  [' Lan@Example.com ', 'lan@example.com'],
])('"%s" signs in to the account of %s', async (typedIdentifier, accountIdentifier) => {
  const otherDevice = await launchDevice({ server });
  await otherDevice.signIn(accountIdentifier);
  await otherDevice.finishLesson();
  await renderAccount(server);

  await signIn(server, typedIdentifier);

  expect(listLessonIds(await readStoredData())).toEqual([FIRST_LESSON.id]);
});

test.each([
  ['0912', /^Số này chưa đúng/],
  ['lan@example', /^Email này chưa đúng/],
])('"%s" is reported as invalid', async (identifier, expectedMessage) => {
  await renderAccount(server);

  await requestCode(identifier);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['network', /Hãy kiểm tra mạng/],
  ['invalid_response', /Hãy thử Wi-Fi khác/],
  ['rate_limited', /Hãy chờ 1 phút nữa/],
  ['method_disabled', /chưa gửi được mã/],
  ['internal_error', /Đang có trục trặc/],
] as const)('a code request that fails with %s says why', async (failure, expectedMessage) => {
  await renderAccount(server);
  server.setFailure(failure);

  await requestCode();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the message of a rate limit ends with the limit', async () => {
  await renderAccount(server);
  server.setFailure('rate_limited');
  await requestCode();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByText(/Hãy chờ/)).not.toBeOnTheScreen();
});

test('going back and forward keeps the typed number', async () => {
  await renderAccount(server);
  await requestCode('0912');

  await pressButton('Quay lại');
  await pressButton('Dùng số điện thoại');

  expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue('0912');
});

test('going back drops the error of the form', async () => {
  await renderAccount(server);
  await requestCode('0912');

  await pressButton('Quay lại');

  expect(screen.queryByText(/^Số này chưa đúng/)).not.toBeOnTheScreen();
});
