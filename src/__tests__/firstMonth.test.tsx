import { screen } from '@testing-library/react-native';

import { createInMemoryServer } from '@/dev/standIns/inMemoryServer';
import { renderAccount, setOnline, signIn } from '@/dev/testing/accountActions';
import { openNextLesson, passExercises } from '@/dev/testing/lessonActions';
import { pressButton, renderApp, restartApp, setAppState } from '@/dev/testing/renderApp';
import { reviewCard } from '@/dev/testing/reviewActions';
import { createDeckSeed } from '@/dev/testing/testCards';
import { NOW_MS } from '@/dev/testing/testClock';
import { readAccount } from '@/dev/testing/testDevice';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createOneLessonProgress, createTestAttempts } from '@/dev/testing/testProgress';
import { DAY_MS } from '@/src/domain/timestamp';

const cnc = getTestLesson('cnc');
const dueCardSeed = createDeckSeed([cnc.words[0]!.id], NOW_MS);

/** Keeps the app in the background for `dayCount` days and returns it to the foreground. */
async function advanceDays(dayCount: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await setAppState('active');
}

/** Opens Review from Home, grades the only due card "Good" and returns to Home. */
async function reviewDueCard() {
  await pressButton(/^1 thẻ đến hạn ôn/);
  await reviewCard('Nhớ');
  await pressButton('Về trang chủ');
}

test('a streak ends only after a whole day without XP', async () => {
  await renderApp({ xpByDay: { '2027-01-11': 50, '2027-01-12': 50, '2027-01-13': 50 } });

  await advanceDays(1);
  expect(screen.getByLabelText('Chuỗi 3 ngày học liền')).toBeOnTheScreen();

  await advanceDays(1);
  expect(screen.getByLabelText('Chuỗi 0 ngày học liền')).toBeOnTheScreen();
});

test('a card graded "Good" on two consecutive days is next due six days later', async () => {
  await renderApp(dueCardSeed);
  await reviewDueCard();
  await advanceDays(1);
  await reviewDueCard();

  await advanceDays(5);
  expect(screen.getByText('Không có thẻ nào đến hạn')).toBeOnTheScreen();

  await advanceDays(1);
  expect(screen.getByText('1 thẻ đến hạn ôn')).toBeOnTheScreen();
});

test('a lesson resumed on the next day adds only its remaining XP to that day', async () => {
  const lastTwoExercises = cnc.exercises.slice(-2);
  await openNextLesson(cnc.createExerciseSeed(lastTwoExercises[0]!));
  await passExercises(lastTwoExercises.slice(0, 1));
  await advanceDays(1);
  await restartApp();

  await pressButton('Học tiếp');
  await passExercises(lastTwoExercises.slice(1));
  await pressButton('Về trang chủ');

  // 10 XP for the exercise, 20 XP for the lesson and 10 XP for 100% accuracy.
  expect(screen.getByText('40 / 50 XP')).toBeOnTheScreen();
});

test('mistakes leave the error chart after 30 days', async () => {
  const attempts = createTestAttempts({ category: 'tone', timeMs: NOW_MS, wrongCount: 5 });
  await renderApp(createOneLessonProgress(attempts));
  await pressButton('Thống kê', 'tab');

  await advanceDays(29);
  expect(screen.getByLabelText(/^Thanh điệu, sai 100%/)).toBeOnTheScreen();

  await advanceDays(2);
  expect(screen.getByLabelText('Thanh điệu, Chưa đủ dữ liệu')).toBeOnTheScreen();
});

test('XP earned offline on two days reaches the account under those dates', async () => {
  const server = createInMemoryServer();
  const services = await renderAccount(server, dueCardSeed);
  await signIn(server);
  await setOnline(services, false);
  await pressButton('Quay lại');
  await pressButton('Trang chủ', 'tab');
  await reviewDueCard();
  await advanceDays(1);
  await reviewDueCard();
  await advanceDays(3);
  expect(screen.getByLabelText('Chưa đồng bộ')).toBeOnTheScreen();

  await setOnline(services, true);

  expect((await readAccount(server)).xpByDay).toEqual({ '2027-01-13': 2, '2027-01-14': 2 });
});
