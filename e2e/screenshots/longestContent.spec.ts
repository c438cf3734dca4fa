import type { Page } from '@playwright/test';
import { maxBy } from 'es-toolkit';

import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, test } from '@/e2e/support/screenshots';
import { getLessonOutlines } from '@/src/data/catalog';
import { getAllWords, getDialogue, getLesson } from '@/src/data/packs';
import { getWordLesson } from '@/src/data/vocabulary';
import { type Lesson, TRACK_IDS } from '@/src/domain/course';
import { resumeLessonSession } from '@/src/domain/lessonSession';
import { createProgress } from '@/src/domain/progress';

const lessons = TRACK_IDS.flatMap(getLessonOutlines).map(({ id }) => getLesson(id));

const getTipStepIndex = (lesson: Lesson) => lesson.wordIds.length;

/** Opens Home with `lesson` as the next lesson, saved at `stepIndex`. */
async function openHome(page: Page, lesson: Lesson, stepIndex = 0): Promise<void> {
  const lessonProgress = getLessonOutlines(lesson.trackId)
    .filter(({ order }) => order < lesson.order)
    .map(({ id }) => ({ lessonId: id, status: 'done' as const, bestAccuracy: 1 }));
  await openApp(page, {
    ...createProgress({ lessonProgress }),
    settings: { activeTrackId: lesson.trackId },
    lessonSessions: { [lesson.id]: { ...resumeLessonSession(lesson), stepIndex } },
  });
}

test('longest lesson title', async ({ page }) => {
  const lesson = maxBy(lessons, ({ titleVi }) => titleVi.length)!;
  await openHome(page, lesson);
  await page.getByText(lesson.titleVi).waitFor();
  await captureScreen(page, 'home-longest-title');
  await clickButton(page, 'Lộ trình');
  await captureScreen(page, 'track-map-longest-title');
});

test('longest word notes', async ({ page }) => {
  const word = maxBy(
    getAllWords(),
    ({ noteVi = '', falseFriendVi = '' }) => noteVi.length + falseFriendVi.length,
  )!;
  const lesson = getLesson(getWordLesson(word.id).id);
  await openHome(page, lesson, lesson.wordIds.indexOf(word.id));
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'lesson-longest-notes');
});

test('longest tip', async ({ page }) => {
  const lesson = maxBy(lessons, ({ tip }) => tip.titleVi.length + tip.textVi.length)!;
  await openHome(page, lesson, getTipStepIndex(lesson));
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'lesson-longest-tip');
});

test('longest dialogue line', async ({ page }) => {
  const lines = lessons.flatMap((lesson) =>
    getDialogue(lesson).lines.map((line, lineIndex) => ({ lesson, line, lineIndex })),
  );
  const { lesson, lineIndex } = maxBy(
    lines,
    ({ line: { pinyin, viReading = '', meaningVi } }) => (pinyin + viReading + meaningVi).length,
  )!;
  // The dialogue scrolls to its last line once, so it opens at the size where it is tallest.
  await page.setViewportSize({ width: 320, height: 568 });
  await openHome(page, lesson, getTipStepIndex(lesson) + 1 + lineIndex);
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'lesson-longest-line');
});
