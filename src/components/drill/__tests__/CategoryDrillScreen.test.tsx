import { screen } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import { answerExercise, passExercises } from '@/dev/testing/lessonActions';
import { pressButton, readStoredData, renderApp } from '@/dev/testing/renderApp';
import { NOW_MS } from '@/dev/testing/testClock';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createOneLessonProgress, createTestAttempts } from '@/dev/testing/testProgress';
import { generateCategoryDrill } from '@/src/data/drills';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { toLocalDate } from '@/src/domain/localDate';

const today = toLocalDate(NOW_MS);
const { words } = getTestLesson('basics');
const progress = createOneLessonProgress();
const grammarDrill = generateCategoryDrill(progress, 'grammar', today);
const firstExercise = grammarDrill[0] as ExerciseOfType<'fillBlank'>;

async function openDrill(categoryName: RegExp, seed?: Seed) {
  const services = await renderApp(seed);
  await pressButton('Thống kê', 'tab');
  await pressButton(categoryName);
  return services;
}

test('a drill starts with the word that the learner got wrong', async () => {
  const { id: wordId, meaningVi } = words[3]!;
  const attempts = createTestAttempts({
    category: 'vocab',
    timeMs: NOW_MS,
    wrongCount: 1,
    wordId,
  });
  await openDrill(/^Từ vựng, /, createOneLessonProgress(attempts));

  await pressButton(meaningVi, 'radio');
  await pressButton('Kiểm tra');

  expect(screen.getByText('Đúng rồi!')).toBeOnTheScreen();
});

test('an empty drill leads to the first lesson', async () => {
  await openDrill(/^Thanh điệu/);

  await pressButton('Học một bài');

  expect(screen.getByText(words[0]!.meaningVi)).toBeOnTheScreen();
});

test('leaving after an answer asks for confirmation', async () => {
  await openDrill(/^Ngữ pháp/, progress);
  await answerExercise(firstExercise);

  await pressButton('Thoát');

  expect(screen.getByText('Dừng bài luyện?')).toBeOnTheScreen();
});

test('a drill earns exercise XP and no completion bonus', async () => {
  await openDrill(/^Ngữ pháp/, progress);

  await passExercises(grammarDrill);

  expect((await readStoredData()).xpByDay).toEqual({ [today]: 10 * grammarDrill.length });
});

describe('the summary after one mistake', () => {
  async function openSummary() {
    const services = await openDrill(/^Ngữ pháp/, progress);
    await answerExercise(firstExercise, false);
    await pressButton('Đã hiểu');
    await passExercises([...grammarDrill.slice(1), firstExercise]);
    return services;
  }

  test('lists only the missed expression', async () => {
    await openSummary();

    expect(screen.getByLabelText(/^Nghe “/)).toHaveAccessibleName(
      `Nghe “${firstExercise.subject.meaningVi}”`,
    );
  });

  test('plays the missed expression', async () => {
    const { audio } = await openSummary();
    audio.finishClip();

    await pressButton(/^Nghe “/);

    expect(audio.playingFile).toBe(firstExercise.audioFile);
  });
});
