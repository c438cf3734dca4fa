import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createSampleProgress } from '@/dev/sampleProgress';
import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { enterCode, renderAccount, requestCode, signIn } from '@/dev/testing/accountActions';
import { advanceTime, launchApp, pressButton, readStoredData } from '@/dev/testing/renderApp';
import { NOW_MS } from '@/dev/testing/testClock';
import { launchDevice, launchSignedInDevice } from '@/dev/testing/testDevice';
import { createTestServices } from '@/dev/testing/testServices';
import { ApiError } from '@/src/services/api/apiError';

const FIVE_LESSONS = createSampleProgress({ nowMs: NOW_MS, trackId: 'cnc', dayCount: 5 });

let server: InMemoryServer;

async function openAccountOnNewPhone() {
  const services = await launchApp(createTestServices(server));
  await pressButton('Tôi đã có tài khoản');
  return services;
}

beforeEach(() => {
  server = createInMemoryServer();
});

describe('signed in with 5 lessons done, a sign-in on a second phone', () => {
  beforeEach(async () => {
    await renderAccount(server, FIVE_LESSONS);
    await signIn(server);
    screen.unmount();
    await advanceTime(0);
    await AsyncStorage.clear();

    await openAccountOnNewPhone();
    await signIn(server);
  });

  test('shows the same lessons', async () => {
    await pressButton('Lộ trình');

    expect(screen.getByText('Đã xong 5 / 30 bài')).toBeOnTheScreen();
  });

  test('restores the same cards', async () => {
    expect((await readStoredData()).cards).toEqual(FIVE_LESSONS.cards);
  });

  test('shows the same streak on Home', () => {
    expect(screen.getByLabelText('Chuỗi 6 ngày học liền')).toBeOnTheScreen();
  });
});

describe('with progress in the account', () => {
  beforeEach(() => launchSignedInDevice({ server, seed: FIVE_LESSONS }));

  test('a sign-in after a fresh onboarding keeps the settings of the account', async () => {
    await renderAccount(server, { settings: { activeTrackId: 'qc' } });

    await signIn(server);
    await pressButton('Quay lại');
    await pressButton('Trang chủ', 'tab');

    expect(screen.getByRole('button', { name: /đang học CNC/ })).toBeOnTheScreen();
  });

  test('a slow restore shows that it is running', async () => {
    await openAccountOnNewPhone();
    await requestCode();
    server.setDelay(5000);

    await enterCode(server.getLastMessage().code);
    await advanceTime(5000);

    expect(screen.getByText('Đang lấy lại tiến độ')).toBeOnTheScreen();
  });

  test('a failed restore can be retried', async () => {
    const { api } = await openAccountOnNewPhone();
    const pullChanges = jest.spyOn(api, 'pullChanges');
    pullChanges.mockRejectedValue(new ApiError('network', 'timeout'));
    await signIn(server);
    pullChanges.mockRestore();

    await pressButton('Thử lại');

    expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
  });
});

describe('an account without a profile', () => {
  beforeEach(async () => {
    await openAccountOnNewPhone();
    await signIn(server);
  });

  test('returns to onboarding', async () => {
    await pressButton('Bắt đầu học');

    expect(screen.getByText('Bạn làm ở bộ phận nào?')).toBeOnTheScreen();
  });

  test('can be left for the account that has the progress, without a question', async () => {
    const oldPhone = await launchDevice({ server, seed: FIVE_LESSONS });
    await oldPhone.signIn('0912345678');

    await pressButton('Dùng tài khoản khác');
    await signIn(server, '0912345678');

    expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
  });
});
