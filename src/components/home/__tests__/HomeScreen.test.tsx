import { screen } from '@testing-library/react-native';

import { createSampleProgress } from '@/dev/sampleProgress';
import { answerExercise, openNextLesson } from '@/dev/testing/lessonActions';
import { advanceTime, pressButton, renderApp, setAppState } from '@/dev/testing/renderApp';
import { NOW_MS } from '@/dev/testing/testClock';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createProgress } from '@/src/domain/progress';
import { createCard } from '@/src/domain/scheduler';
import { DAY_MS, MINUTE_MS } from '@/src/domain/timestamp';

const cnc = getTestLesson('cnc');
const firstExercise = cnc.exercises[0]!;

test.each([
  { yesterdayXp: 10, expectedStreak: 4 },
  { yesterdayXp: 8, expectedStreak: 1 },
])(
  '10 XP today after $yesterdayXp XP yesterday makes the streak $expectedStreak',
  async ({ yesterdayXp, expectedStreak }) => {
    const xpByDay = { '2027-01-10': 40, '2027-01-11': 40, '2027-01-12': yesterdayXp };
    await openNextLesson({ ...cnc.createExerciseSeed(firstExercise), xpByDay });

    await answerExercise(firstExercise);
    await pressButton('Thoát');
    await pressButton('Dừng lại');

    expect(screen.getByText(`${expectedStreak} ngày`)).toBeOnTheScreen();
  },
);

describe('left open over midnight', () => {
  beforeEach(async () => {
    const midnightMs = Date.parse('2027-01-14T00:00:00+07:00');
    jest.setSystemTime(midnightMs - MINUTE_MS);
    await renderApp(
      createProgress({
        xpByDay: [{ date: '2027-01-13', xp: 30 }],
        cards: [createCard(cnc.words[0]!.id, midnightMs)],
      }),
    );
    await advanceTime(2 * MINUTE_MS);
  });

  test('Home resets today’s XP', () => {
    expect(screen.getByText('0 / 50 XP')).toBeOnTheScreen();
  });

  test('Home counts the cards that fell due', () => {
    expect(screen.getByText('1 thẻ đến hạn ôn')).toBeOnTheScreen();
  });
});

test('returning to the app on the next day shows that day’s XP at once', async () => {
  await renderApp({ xpByDay: { '2027-01-13': 30 } });
  await setAppState('background');

  jest.setSystemTime(NOW_MS + DAY_MS);
  await setAppState('active');

  expect(screen.getByText('0 / 50 XP')).toBeOnTheScreen();
});

test('switching the track changes the next lesson', async () => {
  await renderApp();

  await pressButton(/^Đổi ngành học/);
  await pressButton(/^CNC/, 'radio');

  expect(screen.getByText(cnc.lesson.titleVi)).toBeOnTheScreen();
});

test('a finished track offers another track', async () => {
  await renderApp(createSampleProgress({ dayCount: 31 }));

  await pressButton('Học ngành khác');

  expect(screen.getByText('Chọn ngành học')).toBeOnTheScreen();
});

test('a finished course offers review', async () => {
  await renderApp(createSampleProgress({ dayCount: 121 }));

  expect(screen.getByRole('button', { name: 'Ôn lại từ' })).toBeOnTheScreen();
});

test('an answer does not re-render the covered Home screen', async () => {
  await openNextLesson(cnc.createExerciseSeed(firstExercise));

  await answerExercise(firstExercise);

  expect(screen.getByText('0 / 50 XP', { includeHiddenElements: true })).toBeOnTheScreen();
});
