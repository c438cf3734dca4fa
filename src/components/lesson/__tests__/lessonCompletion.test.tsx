import { screen } from '@testing-library/react-native';

import {
  answerExercise,
  openNextLesson,
  passExercises,
  playFirstLesson,
} from '@/dev/testing/lessonActions';
import { advanceTime, pressButton, readStoredData, restartApp } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import { TRACK_IDS } from '@/src/domain/course';

const { lesson, exercises, createExerciseSeed } = getTestLesson('cnc');
const lastExercise = exercises.at(-1)!;

async function finishLesson() {
  await openNextLesson(createExerciseSeed(lastExercise));
  await passExercises([lastExercise]);
}

test.each(TRACK_IDS)(
  'a lesson of %s plays from its first card to a 100%% summary',
  async (trackId) => {
    await openNextLesson({ settings: { activeTrackId: trackId } });

    await playFirstLesson(trackId);

    expect(screen.getByText('100%')).toBeOnTheScreen();
  },
);

test('the summary of a perfect lesson counts up to 10 XP per exercise plus 30', async () => {
  await finishLesson();

  await advanceTime(1000);

  expect(screen.getByText(`+${exercises.length * 10 + 30}`)).toBeOnTheScreen();
});

test('the summary shows the badges that the lesson earned', async () => {
  await finishLesson();

  const { profile } = await readStoredData();
  expect(screen.getAllByText('Huy hiệu mới')).toHaveLength(profile!.badges.length);
});

test('the words of a finished lesson enter the deck', async () => {
  await finishLesson();

  expect(Object.keys((await readStoredData()).cards).sort()).toEqual([...lesson.wordIds].sort());
});

test('Home offers the second lesson after the first', async () => {
  await finishLesson();

  await pressButton('Về trang chủ');

  expect(screen.getByText(/^Bài 2 ·/)).toBeOnTheScreen();
});

test('a lesson is done although the app is killed on its last feedback', async () => {
  await openNextLesson(createExerciseSeed(lastExercise));
  await answerExercise(lastExercise);

  await restartApp();

  expect(screen.getByText(/^Bài 2 ·/)).toBeOnTheScreen();
});

test('an app that is killed on a feedback resumes at the next exercise without doubling XP', async () => {
  await openNextLesson(createExerciseSeed(exercises[0]!));
  await answerExercise(exercises[0]!);

  await restartApp();
  await pressButton('Học tiếp');
  await answerExercise(exercises[1]!);

  expect(Object.values((await readStoredData()).xpByDay)).toEqual([20]);
});

describe('a wrong exercise', () => {
  beforeEach(async () => {
    await openNextLesson(createExerciseSeed(lastExercise));
    await answerExercise(lastExercise, false);
    await pressButton('Đã hiểu');
  });

  test('returns at the end for 5 XP', async () => {
    await answerExercise(lastExercise);

    expect(screen.getByText('+5 XP')).toBeOnTheScreen();
  });

  test('returns only once', async () => {
    await answerExercise(lastExercise, false);
    await pressButton('Đã hiểu');

    expect(screen.getByText('Xong bài rồi!')).toBeOnTheScreen();
  });

  test('records an attempt for its first try only', async () => {
    await answerExercise(lastExercise);

    expect(Object.values((await readStoredData()).attempts)).toMatchObject([{ correct: false }]);
  });
});
