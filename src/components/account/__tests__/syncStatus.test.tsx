import { act, screen } from '@testing-library/react-native';

import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { renderAccount, setOnline, signIn } from '@/dev/testing/accountActions';
import { answerExercise } from '@/dev/testing/lessonActions';
import { advanceTime, pressButton, restartApp, waitForIdle } from '@/dev/testing/renderApp';
import { launchSignedInDevice } from '@/dev/testing/testDevice';
import { getTestLesson } from '@/dev/testing/testLesson';
import type { TestServices } from '@/dev/testing/testServices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/timestamp';

const basics = getTestLesson('basics');
const firstExercise = basics.exercises[0]!;

let server: InMemoryServer;
let services: TestServices;

const queryDot = () => screen.queryByRole('button', { name: 'Chưa đồng bộ' });

async function openHome() {
  await pressButton('Quay lại');
  await pressButton('Trang chủ', 'tab');
}

beforeEach(async () => {
  server = createInMemoryServer();
  services = await renderAccount(server, basics.createExerciseSeed(firstExercise));
  await signIn(server);
});

test('Settings shows that the progress is synced', async () => {
  await pressButton('Quay lại');

  expect(screen.getByRole('button', { name: 'Tài khoản, Đã đồng bộ' })).toBeOnTheScreen();
});

test('a lesson finished on another phone appears on Home', async () => {
  await openHome();

  await act(async () => {
    const otherDevice = await launchSignedInDevice({ server });
    await otherDevice.finishLesson();
  });

  expect(screen.getByText(/^Bài 2 ·/)).toBeOnTheScreen();
});

describe('"sync now"', () => {
  test('updates the time of the last sync', async () => {
    jest.setSystemTime(Date.now() + HOUR_MS);

    await pressButton('Đồng bộ ngay');

    expect(screen.getByText('Lần cuối: 10:00 hôm nay')).toBeOnTheScreen();
  });

  test('shows that it is running', async () => {
    server.setDelay(5000);

    await pressButton('Đồng bộ ngay');

    expect(screen.getByText('Đang đồng bộ…')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    server.setFailure('invalid_response');

    await pressButton('Đồng bộ ngay');

    expect(screen.getByText('Chưa kết nối được. Tiến độ vẫn còn trên máy.')).toBeOnTheScreen();
  });

  test('asks for a network while offline', async () => {
    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Kết nối mạng để đồng bộ' })).toBeDisabled();
  });
});

test('a sync of an earlier day shows its date', async () => {
  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Lần cuối: 09:00 13/1/2027')).toBeOnTheScreen();
});

describe('after study without a network', () => {
  beforeEach(async () => {
    await openHome();
    await setOnline(services, false);
    await pressButton('Vào học');
    await answerExercise(firstExercise);
    await pressButton('Thoát');
    await pressButton('Dừng lại');
  });

  test('the dot on Home opens the explanation in Account', async () => {
    await pressButton('Chưa đồng bộ');

    expect(screen.getByText(/^Đang mất mạng/)).toBeOnTheScreen();
  });

  test('reconnecting removes the dot', async () => {
    await setOnline(services, true);

    expect(queryDot()).not.toBeOnTheScreen();
  });
});

describe('after the session has expired', () => {
  beforeEach(async () => {
    act(() => server.revokeAllSessions());
    await waitForIdle();
  });

  test('Account asks to sign in again', () => {
    expect(screen.getByRole('heading', { name: 'Hãy đăng nhập lại' })).toBeOnTheScreen();
  });

  test('the form starts with the address of that session', async () => {
    await pressButton('Dùng email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('lan@example.com');
  });

  test('Home shows the dot, also after a restart', async () => {
    await restartApp(services);

    expect(queryDot()).toBeOnTheScreen();
  });

  test('signing in again removes the dot', async () => {
    await signIn(server);
    await openHome();

    expect(queryDot()).not.toBeOnTheScreen();
  });

  test('staying signed out removes the dot for good', async () => {
    await pressButton('Học tiếp, không đăng nhập');
    await restartApp(services);

    expect(queryDot()).not.toBeOnTheScreen();
  });
});
