import { act, screen } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import { answerExercise } from '@/dev/testing/lessonActions';
import {
  advanceTime,
  pressButton,
  readStoredData,
  renderApp,
  restartApp,
  waitForIdle,
} from '@/dev/testing/renderApp';
import { createOneLessonProgress } from '@/dev/testing/testProgress';
import { createTestServices } from '@/dev/testing/testServices';
import { getLessonOutlines } from '@/src/data/catalog';
import { generateExtendedSet } from '@/src/data/drills';
import { getWord } from '@/src/data/packs';
import { MINUTE_MS } from '@/src/domain/timestamp';
import { createUnavailableAdUnlock } from '@/src/services/adUnlock/unavailableAdUnlock';

const LOCKED_SET = /^Đọc cho chuẩn/;
const WATCH_AD = 'Xem quảng cáo để mở';
const OFFLINE_MESSAGE = 'Kết nối mạng để xem quảng cáo';
const progress = createOneLessonProgress();

async function openPractice({ seed = progress as Seed, isOnline = true } = {}) {
  const services = createTestServices();
  services.connectivity.setOnline(isOnline);
  await renderApp(seed, services);
  await pressButton('Luyện thêm');
  return services;
}

async function watchAd() {
  await pressButton(LOCKED_SET);
  await pressButton(WATCH_AD);
}

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

test('the first set opens offline and without an ad', async () => {
  await openPractice({ isOnline: false });

  await pressButton(/^Đầu ca/);

  expect(queryButton('Kiểm tra')).toBeOnTheScreen();
});

describe('a set that was left after one answer', () => {
  beforeEach(async () => {
    await openPractice();
    await pressButton('Luyện ngay');
    await answerExercise(generateExtendedSet(progress, 'mixed', '2027-01-13')[0]!);
    await pressButton('Thoát');
    await pressButton('Dừng lại');
  });

  test('shows its answer count', () => {
    expect(queryButton('Đầu ca, Đã làm 1 / 10 câu')).toBeOnTheScreen();
  });

  test('is offered before a set that needs an ad', async () => {
    await pressButton('Luyện ngay');

    expect(queryButton('Kiểm tra')).toBeOnTheScreen();
  });
});

test('no ad is offered before any word is learned', async () => {
  await openPractice({ seed: {} });

  await pressButton(LOCKED_SET);

  expect(screen.getByText('Mở bộ “Đọc cho chuẩn”')).toBeOnTheScreen();
  expect(queryButton(WATCH_AD)).not.toBeOnTheScreen();
});

describe('offline', () => {
  test.each([
    { learner: 'a new learner', seed: {} },
    { learner: 'a learner with words', seed: progress },
  ])('a locked set asks $learner to connect', async ({ seed }) => {
    await openPractice({ seed, isOnline: false });

    await pressButton(LOCKED_SET);

    expect(screen.getByRole('alert', { name: OFFLINE_MESSAGE })).toBeOnTheScreen();
  });

  test('no ad is requested', async () => {
    const { adUnlock } = await openPractice({ isOnline: false });

    await watchAd();

    expect(adUnlock.shownAdCount).toBe(0);
  });

  test('lessons remain open after a tap on a locked set', async () => {
    const laterLesson = getLessonOutlines('basics')[4]!;
    await openPractice({ isOnline: false });
    await pressButton(LOCKED_SET);
    await pressButton('Đóng');
    await pressButton('Quay lại');

    await pressButton('Lộ trình');
    await pressButton(laterLesson.titleVi);

    expect(screen.getByText(getWord(laterLesson.wordIds[0]!).meaningVi)).toBeOnTheScreen();
  });

  test('reconnecting enables the ad', async () => {
    const { connectivity } = await openPractice({ isOnline: false });
    await pressButton(LOCKED_SET);

    act(() => connectivity.setOnline(true));
    await waitForIdle();

    expect(queryButton(WATCH_AD)).toBeEnabled();
  });
});

describe('an earned ad', () => {
  test('starts the set', async () => {
    await openPractice();

    await watchAd();

    expect(queryButton('Kiểm tra')).toBeOnTheScreen();
  });

  test('keeps the set open after a restart', async () => {
    const services = await openPractice();
    await watchAd();

    await restartApp(services);
    await pressButton('Luyện thêm');
    await pressButton(LOCKED_SET);

    expect(queryButton('Kiểm tra')).toBeOnTheScreen();
  });

  test('unlocks the set only until midnight', async () => {
    jest.setSystemTime(Date.parse('2027-01-13T23:59:00+07:00'));
    await openPractice();
    await watchAd();
    await pressButton('Thoát');

    await advanceTime(2 * MINUTE_MS);
    await pressButton(LOCKED_SET);

    expect(queryButton(WATCH_AD)).toBeOnTheScreen();
  });
});

describe.each([
  { result: 'cancelled', expectedToast: /chưa xem hết quảng cáo/ },
  { result: 'failed', expectedToast: /chưa có quảng cáo để xem/ },
] as const)('a $result ad', ({ result, expectedToast }) => {
  beforeEach(async () => {
    const { adUnlock } = await openPractice();
    adUnlock.result = result;
    await watchAd();
  });

  test('unlocks nothing', async () => {
    expect((await readStoredData()).profile?.extendedUnlocks).toEqual([]);
  });

  test('is explained in a toast', () => {
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });
});

test('a second tap while the ad loads requests no second ad', async () => {
  const { adUnlock } = await openPractice();
  jest.spyOn(adUnlock, 'showRewardedAd').mockReturnValue(new Promise(() => {}));

  await watchAd();
  await pressButton(WATCH_AD);

  expect(adUnlock.showRewardedAd).toHaveBeenCalledTimes(1);
});

test('a build without an ad network says that no ad is available', async () => {
  const { adUnlock } = await openPractice();
  Object.assign(adUnlock, createUnavailableAdUnlock());

  await watchAd();

  expect(screen.getByText(/chưa có quảng cáo để xem/)).toBeOnTheScreen();
});
