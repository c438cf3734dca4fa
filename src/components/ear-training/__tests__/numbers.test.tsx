import { screen } from '@testing-library/react-native';

import { createAttemptSeed, getNumberScenario } from '@/dev/testing/earAttempts';
import { getKeyNames } from '@/dev/testing/exerciseTaps';
import { passExercises } from '@/dev/testing/lessonActions';
import { pressButton, readStoredData, renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { getEarDrill } from '@/src/data/earDrills';

async function openExercise(levelId: string, answer: string, services = createTestServices()) {
  const { exercise, rowName, answers } = getNumberScenario(levelId, answer);
  await renderApp(createAttemptSeed(answers), services);
  await pressButton('Luyện tai');
  await pressButton(rowName);
  return { exercise, ...services };
}

async function typeEntry(entry: string) {
  for (const keyName of getKeyNames(entry)) await pressButton(keyName);
}

async function submitEntry(entry: string) {
  await typeEntry(entry);
  await pressButton('Kiểm tra');
}

async function readAttempt(exerciseId: string) {
  const { attempts } = await readStoredData();
  return Object.values(attempts).find((attempt) => attempt.exerciseId === exerciseId);
}

test('the sentence is played, not shown', async () => {
  const { exercise, audio } = await openExercise('thousands', '1.500');

  expect(audio.playingFile).toBe(exercise.audioFile);
  expect(screen.queryByText(/一千五|yìqiān|1\.500/)).not.toBeOnTheScreen();
});

test('the entry is shown with its unit', async () => {
  await openExercise('measurements', '0,3');

  await typeEntry('0,3');

  expect(screen.getByLabelText('Đã bấm 0,3 mm')).toHaveTextContent('0,3mm');
});

test('deleting the only digit disables the check', async () => {
  await openExercise('thousands', '1.500');
  await typeEntry('1');

  await pressButton('Xóa số cuối');

  expect(screen.getByRole('button', { name: 'Kiểm tra' })).toBeDisabled();
});

test.each([
  ['0.30', '0,3', 'measurements'],
  ['1500', '1.500', 'thousands'],
  ['07:30', '7:30', 'times'],
  ['2030', '8:30', 'times'],
])('the entry %s is correct for %s', async (entry, answer, levelId) => {
  await openExercise(levelId, answer);

  await submitEntry(entry);

  expect(screen.getByText('Đúng rồi!')).toBeOnTheScreen();
});

describe('a wrong entry', () => {
  let exerciseId: string;

  beforeEach(async () => {
    exerciseId = (await openExercise('thousands', '1.500')).exercise.id;
    await submitEntry('1005');
  });

  test('shows the correct digits', () => {
    expect(screen.getByText('Đáp án: 1.500 cái')).toBeOnTheScreen();
  });

  test('explains how the number is spoken', () => {
    expect(screen.getByText(/一千五 \(yì qiān wǔ\) là 1\.500/)).toBeOnTheScreen();
  });

  test('is stored as a listening attempt', async () => {
    expect(await readAttempt(exerciseId)).toMatchObject({
      category: 'listening',
      correct: false,
      selectedAnswer: '1005',
    });
  });
});

test('on a muted device, an exercise can be skipped without an attempt', async () => {
  const services = createTestServices();
  services.deviceVolume.volume = 0;
  const { exercise } = await openExercise('thousands', '1.500', services);

  await pressButton('Bỏ qua câu này');

  expect(services.audio.playingFile).not.toBe(exercise.audioFile);
  expect(await readAttempt(exercise.id)).toBeUndefined();
});

test('passing the first level makes the second one the primary action', async () => {
  await renderApp();
  await pressButton('Luyện tai');
  await pressButton('Luyện: Từ 1 đến 10');

  await passExercises(getEarDrill('number', 'ones', []));
  await pressButton('Xong');

  expect(screen.getByRole('button', { name: 'Luyện: Hàng chục' })).toBeOnTheScreen();
});
