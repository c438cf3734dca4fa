import { screen } from '@testing-library/react-native';

import { createSampleProgress } from '@/dev/sampleProgress';
import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { renderAccount, signIn, signOut } from '@/dev/testing/accountActions';
import { pressButton, readStoredData } from '@/dev/testing/renderApp';
import { NOW_MS } from '@/dev/testing/testClock';
import {
  FIRST_LESSON,
  launchDevice,
  listLessonIds,
  readAccount,
  SECOND_LESSON,
} from '@/dev/testing/testDevice';
import type { TestServices } from '@/dev/testing/testServices';
import { ApiError } from '@/src/services/api/apiError';

const OTHER_EMAIL = 'minh@example.com';
const UNSYNCED_WARNING = /còn phần học chưa đồng bộ/;

let server: InMemoryServer;
let services: TestServices;

beforeEach(async () => {
  server = createInMemoryServer();
  const otherDevice = await launchDevice({ server });
  await otherDevice.signIn(OTHER_EMAIL);
  await otherDevice.finishLesson(SECOND_LESSON);
  services = await renderAccount(
    server,
    createSampleProgress({ nowMs: NOW_MS, trackId: 'basics', dayCount: 1 }),
  );
});

describe('after the owner has signed out', () => {
  beforeEach(async () => {
    await signIn(server);
    await signOut();
  });

  test('the form does not suggest the address of the owner', async () => {
    await pressButton('Dùng email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });

  test('the owner signs in again without a question', async () => {
    await signIn(server);

    expect(screen.getByText('Đã đăng nhập')).toBeOnTheScreen();
  });

  describe('the sign-in of another account', () => {
    beforeEach(() => signIn(server, OTHER_EMAIL));

    test('names the owner in its question', () => {
      expect(screen.getByText(/tiến độ của lan@example\.com/)).toBeOnTheScreen();
    });

    test('has no warning when everything is synced', () => {
      expect(screen.queryByText(UNSYNCED_WARNING)).not.toBeOnTheScreen();
    });

    test('replaces the local progress by default', async () => {
      await pressButton('Tiếp tục');

      expect(listLessonIds(await readStoredData())).toEqual([SECOND_LESSON.id]);
    });

    test('can merge the local progress into that account', async () => {
      await pressButton(/^Gộp vào/, 'radio');
      await pressButton('Tiếp tục');

      const account = await readAccount(server, OTHER_EMAIL);
      expect(listLessonIds(account)).toEqual([FIRST_LESSON.id, SECOND_LESSON.id]);
    });

    test.each(['Thôi, không đăng nhập', 'Quay lại'])('is cancelled by "%s"', async (label) => {
      await pressButton(label);

      expect(screen.getByRole('button', { name: 'Dùng email' })).toBeOnTheScreen();
    });
  });
});

test('replacing progress that the account of its owner lacks comes with a warning', async () => {
  jest.spyOn(services.api, 'pushChanges').mockRejectedValue(new ApiError('network', 'timeout'));
  await signIn(server);
  await signOut();

  await signIn(server, OTHER_EMAIL);

  expect(screen.getByText(UNSYNCED_WARNING)).toBeOnTheScreen();
});
