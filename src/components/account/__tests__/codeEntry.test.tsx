import { screen } from '@testing-library/react-native';

import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import {
  enterCode,
  fillField,
  openAccount,
  renderAccount,
  requestCode,
} from '@/dev/testing/accountActions';
import { advanceTime, pressButton, restartApp } from '@/dev/testing/renderApp';
import type { TestServices } from '@/dev/testing/testServices';
import { CHALLENGE_LIFETIME_MS, RESEND_DELAY_MS } from '@/src/domain/account';

const WRONG_CODE = '000000';

let server: InMemoryServer;
let services: TestServices;
let code: string;

beforeEach(async () => {
  server = createInMemoryServer();
  services = await renderAccount(server);
  await requestCode('0912 345 678');
  code = server.getLastMessage().code;
});

test('the code field asks the system for autofill', () => {
  expect(screen.getByLabelText('Mã 6 số')).toHaveProp('autoComplete', 'one-time-code');
});

test('five digits cannot be submitted', async () => {
  await enterCode(code.slice(0, 5));

  expect(screen.getByRole('button', { name: 'Xác nhận' })).toBeDisabled();
});

test('a code pasted with a space signs in without a tap', async () => {
  await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(screen.getByText('Đã đăng nhập')).toBeOnTheScreen();
});

test('a wrong code is reported', async () => {
  await enterCode(WRONG_CODE);

  expect(screen.getByText(/^Mã chưa đúng/)).toBeOnTheScreen();
});

test('a wrong code is cleared for the next try', async () => {
  await enterCode(WRONG_CODE);

  expect(screen.getByLabelText('Mã 6 số')).toHaveDisplayValue('');
});

test('a sixth guess asks for a new code', async () => {
  for (let guessCount = 0; guessCount < 6; guessCount++) await enterCode(WRONG_CODE);

  expect(screen.getByText(/^Nhập sai nhiều lần quá/)).toBeOnTheScreen();
});

test('an expired code is reported', async () => {
  jest.setSystemTime(Date.now() + CHALLENGE_LIFETIME_MS);

  await enterCode(code);

  expect(screen.getByText(/^Mã đã hết hạn/)).toBeOnTheScreen();
});

test('an expired code cannot be submitted again', async () => {
  jest.setSystemTime(Date.now() + CHALLENGE_LIFETIME_MS);

  await enterCode(code);

  expect(screen.getByRole('button', { name: 'Xác nhận' })).toBeDisabled();
});

test('after a network failure the same code can be submitted again', async () => {
  server.setFailure('network');
  await enterCode(code);
  server.setFailure(null);

  await pressButton('Xác nhận');

  expect(screen.getByText('Đã đăng nhập')).toBeOnTheScreen();
});

test('the resend button counts down while it is disabled', async () => {
  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Gửi lại mã sau 45 giây' })).toBeDisabled();
});

test('after the countdown the resend button sends a new code', async () => {
  const firstMessage = server.getLastMessage();
  await advanceTime(RESEND_DELAY_MS);

  await pressButton('Gửi lại mã');

  expect(server.getLastMessage()).not.toEqual(firstMessage);
});

test('a resend starts the countdown again', async () => {
  await advanceTime(RESEND_DELAY_MS);

  await pressButton('Gửi lại mã');

  expect(screen.getByRole('button', { name: 'Gửi lại mã sau 60 giây' })).toBeDisabled();
});

test('going back and submitting the same number keeps the code that was sent', async () => {
  await pressButton('Quay lại');
  await pressButton('Gửi mã');

  await enterCode(code);

  expect(screen.getByText('Đã đăng nhập')).toBeOnTheScreen();
});

test('going back lets the learner correct the number', async () => {
  await pressButton('Quay lại');

  await fillField('Số điện thoại', '0987 654 321');
  await pressButton('Gửi mã');

  expect(server.getLastMessage().recipient).toBe('+84987654321');
});

test('the code still signs in after the system has ended the app', async () => {
  await restartApp(services);
  await openAccount();

  await enterCode(code);

  expect(screen.getByText('Đã đăng nhập')).toBeOnTheScreen();
});
