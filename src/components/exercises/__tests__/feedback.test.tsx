import { fireEvent, screen } from '@testing-library/react-native';

import { answerExercise, openNextLesson } from '@/dev/testing/lessonActions';
import { advanceTime, pressButton, readStoredData } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';

const { getExercise, createExerciseSeed } = getTestLesson('cnc');

describe.each(['meaning', 'listening', 'reading', 'fillBlank', 'match', 'order'] as const)(
  'a %s exercise',
  (type) => {
    test.each([
      { isCorrect: true, expectedTitle: 'Đúng rồi!', expectedCue: 'success' },
      { isCorrect: false, expectedTitle: 'Chưa đúng', expectedCue: 'error' },
    ])('gives $expectedCue feedback', async ({ isCorrect, expectedTitle, expectedCue }) => {
      const exercise = getExercise(type);
      const { haptics } = await openNextLesson(createExerciseSeed(exercise));

      await answerExercise(exercise, isCorrect);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(haptics.playedCues.at(-1)).toBe(expectedCue);
    });
  },
);

test('wrong feedback plays the answer', async () => {
  const exercise = getExercise('meaning');
  const { audio } = await openNextLesson(createExerciseSeed(exercise));
  audio.playedClips.length = 0;

  await answerExercise(exercise, false);

  expect(audio.playedClips).toMatchObject([{ audioFile: exercise.subject.audioFile }]);
});

test('wrong feedback shows the answer', async () => {
  const exercise = getExercise('listening');
  await openNextLesson(createExerciseSeed(exercise));

  await answerExercise(exercise, false);

  expect(screen.getByText(exercise.subject.pinyin)).toBeOnTheScreen();
});

test('wrong feedback says what the chosen option means', async () => {
  const exercise = getExercise('fillBlank');
  const chosenOption = exercise.optionExpressions.find(({ hanzi }) => hanzi !== exercise.answer)!;
  await openNextLesson(createExerciseSeed(exercise));

  await answerExercise(exercise, false);

  expect(screen.getByText(/^Bạn chọn/)).toHaveTextContent(chosenOption.meaningVi, { exact: false });
});

test('a match exercise with one wrong pair is one wrong attempt', async () => {
  const exercise = getExercise('match');
  await openNextLesson(createExerciseSeed(exercise));

  await answerExercise(exercise, false);

  expect(Object.values((await readStoredData()).attempts)).toMatchObject([{ correct: false }]);
});

describe('two taps on the check button, 100 ms apart,', () => {
  beforeEach(async () => {
    const exercise = getExercise('meaning');
    await openNextLesson(createExerciseSeed(exercise));
    await pressButton(exercise.answer, 'radio');

    fireEvent.press(screen.getByRole('button', { name: 'Kiểm tra' }));
    await advanceTime(100);
    await pressButton(/^(Kiểm tra|Tiếp tục)$/);
  });

  test('record one answer', async () => {
    const { attempts, xpByDay } = await readStoredData();

    expect(Object.values(attempts)).toHaveLength(1);
    expect(Object.values(xpByDay)).toEqual([10]);
  });

  test('do not skip the feedback', () => {
    expect(screen.getByText('Đúng rồi!')).toBeOnTheScreen();
  });
});
