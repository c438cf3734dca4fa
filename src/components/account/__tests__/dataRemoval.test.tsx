import { screen } from '@testing-library/react-native';

import { createSampleProgress } from '@/dev/sampleProgress';
import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { renderAccount, setOnline, signIn, signOut } from '@/dev/testing/accountActions';
import { pressButton, readStoredData } from '@/dev/testing/renderApp';
import { NOW_MS } from '@/dev/testing/testClock';
import { FIRST_LESSON, listLessonIds, readAccount } from '@/dev/testing/testDevice';
import type { TestServices } from '@/dev/testing/testServices';
import { ApiError } from '@/src/services/api/apiError';

const ONBOARDING_TITLE = 'Bạn làm ở bộ phận nào?';

let server: InMemoryServer;
let services: TestServices;

const readLocalLessonIds = async () => listLessonIds(await readStoredData());

beforeEach(async () => {
  server = createInMemoryServer();
  services = await renderAccount(
    server,
    createSampleProgress({ nowMs: NOW_MS, trackId: 'basics', dayCount: 1 }),
  );
});

test('signing out keeps the local progress', async () => {
  await signIn(server);

  await signOut();

  expect(await readLocalLessonIds()).toEqual([FIRST_LESSON.id]);
});

test('a sign-out whose push meets a 401 does not ask to sign in again', async () => {
  const pushChanges = jest.spyOn(services.api, 'pushChanges');
  pushChanges.mockRejectedValue(new ApiError('network', 'timeout'));
  await signIn(server);
  pushChanges.mockRejectedValue(new ApiError('unauthorized', 'revoked'));

  await signOut();

  expect(screen.getByRole('heading', { name: 'Đổi máy vẫn học tiếp' })).toBeOnTheScreen();
});

describe('deleting the account', () => {
  beforeEach(async () => {
    await signIn(server);
    await pressButton(/^Xóa tài khoản/);
  });

  test('removes the progress from the server', async () => {
    await pressButton('Xóa hẳn tài khoản');

    expect(listLessonIds(await readAccount(server))).toEqual([]);
  });

  test('keeps the local progress by default', async () => {
    await pressButton('Xóa hẳn tài khoản');

    expect(await readLocalLessonIds()).toEqual([FIRST_LESSON.id]);
  });

  test('starts onboarding again if "reset on this device" is chosen', async () => {
    await pressButton(/^Đặt lại trên máy này/, 'checkbox');
    await pressButton('Xóa hẳn tài khoản');

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  test('reports a missing network', async () => {
    await setOnline(services, false);

    await pressButton('Xóa hẳn tài khoản');

    expect(screen.getByText(/Hãy kiểm tra mạng/)).toBeOnTheScreen();
  });

  test('does not reset the device if the deletion fails', async () => {
    server.setFailure('internal_error');

    await pressButton(/^Đặt lại trên máy này/, 'checkbox');
    await pressButton('Xóa hẳn tài khoản');

    expect(await readLocalLessonIds()).toEqual([FIRST_LESSON.id]);
  });

  test('says that nothing was deleted if the session has expired', async () => {
    server.setFailure('unauthorized');

    await pressButton('Xóa hẳn tài khoản');

    expect(screen.getByText(/^Chưa xóa được tài khoản/)).toBeOnTheScreen();
  });
});

describe('"reset on this device"', () => {
  async function confirmReset() {
    await pressButton(/^Đặt lại trên máy này/);
    await pressButton('Đặt lại');
  }

  test('warns a learner without an account that the progress will be lost', async () => {
    await pressButton(/^Đặt lại trên máy này/);

    expect(screen.getByText(/tiến độ sẽ mất hẳn/)).toBeOnTheScreen();
  });

  test('starts onboarding again', async () => {
    await confirmReset();

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  test('leaves the progress in the account', async () => {
    await signIn(server);

    await confirmReset();

    expect(listLessonIds(await readAccount(server))).toEqual([FIRST_LESSON.id]);
  });

  describe('when the push fails', () => {
    beforeEach(async () => {
      jest.spyOn(services.api, 'pushChanges').mockRejectedValue(new ApiError('network', 'timeout'));
      await signIn(server);
      await confirmReset();
    });

    test('ignores a second tap on the button', async () => {
      await pressButton('Đặt lại');

      expect(await readLocalLessonIds()).toEqual([FIRST_LESSON.id]);
    });

    test('goes on once the learner accepts the loss', async () => {
      await pressButton('Tôi chấp nhận mất phần đó', 'checkbox');
      await pressButton('Đặt lại');

      expect(await readLocalLessonIds()).toEqual([]);
    });
  });
});
