import { screen } from '@testing-library/react-native';

import { pressButton, pressElement, renderApp } from '@/dev/testing/renderApp';
import { getLessonOutlines } from '@/src/data/catalog';
import { getWord } from '@/src/data/packs';
import { createProgress } from '@/src/domain/progress';

const lessons = getLessonOutlines('basics');

test('a lesson opens although the lessons before it are not done', async () => {
  const lesson = lessons[7]!;
  const { audio } = await renderApp();
  await pressButton('Lộ trình');

  await pressElement(screen.getByText(lesson.titleVi));

  expect(audio.playingFile).toBe(getWord(lesson.wordIds[0]!).audioFile);
});

test('a done lesson shows its best score', async () => {
  await renderApp(
    createProgress({
      lessonProgress: [{ lessonId: lessons[0]!.id, status: 'done', bestAccuracy: 0.875 }],
    }),
  );

  await pressButton('Lộ trình');

  expect(screen.getByRole('button', { name: /Đã xong ·/ })).toHaveTextContent(/88%/);
});

test('a lesson that was left shows as in progress on return', async () => {
  await renderApp();
  await pressButton('Lộ trình');
  await pressElement(screen.getByText(lessons[1]!.titleVi));

  await pressButton('Tiếp tục');
  await pressButton('Thoát');
  await pressButton('Dừng lại');

  expect(screen.getByRole('button', { name: /Đang học ·/ })).toHaveTextContent(
    lessons[1]!.titleVi,
    { exact: false },
  );
});
