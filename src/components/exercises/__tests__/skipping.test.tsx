import { screen } from '@testing-library/react-native';

import { openNextLesson } from '@/dev/testing/lessonActions';
import { pressButton, readStoredData } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createTestServices } from '@/dev/testing/testServices';

const { lesson, exercises, getExercise, createExerciseSeed } = getTestLesson('cnc');
const exercise = getExercise('listening');
const seed = createExerciseSeed(exercise);

async function readOutcome() {
  const { lessonSessions } = await readStoredData();
  return lessonSessions[lesson.id]?.outcomes[exercises.indexOf(exercise)];
}

describe.each(['missingFiles', 'corruptFiles'] as const)(
  'an exercise whose clip is in %s',
  (fileSet) => {
    beforeEach(async () => {
      const services = createTestServices();
      services.audio[fileSet].add(exercise.audioFile);
      await openNextLesson(seed, services);
    });

    test('says that the audio is unavailable', () => {
      expect(screen.getByText('Không có âm thanh')).toBeOnTheScreen();
    });

    test('is skipped without an attempt', async () => {
      await pressButton('Tiếp tục');

      expect(await readOutcome()).toBe('skipped');
      expect((await readStoredData()).attempts).toEqual({});
    });
  },
);

describe('a listening exercise on a muted device', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.deviceVolume.volume = 0;
    await openNextLesson(seed, services);
  });

  test('is skipped after the learner confirms', async () => {
    await pressButton('Bỏ qua câu này');

    expect(await readOutcome()).toBe('skipped');
  });

  test('stays after the learner declines', async () => {
    await pressButton('Tôi nghe được');

    expect(screen.getByRole('radio', { name: exercise.answer })).toBeEnabled();
  });
});

test('a learner who cannot listen now can skip after the same confirmation', async () => {
  await openNextLesson(seed);

  await pressButton('Không nghe được lúc này');
  await pressButton('Bỏ qua câu này');

  expect(await readOutcome()).toBe('skipped');
});
