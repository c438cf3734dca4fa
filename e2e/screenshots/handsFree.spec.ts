import type { Page } from '@playwright/test';
import { maxBy, noop } from 'es-toolkit';

import { createSampleProgress } from '@/dev/sampleProgress';
import { getTestLesson } from '@/dev/testing/testLesson';
import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';
import { getTracks, getUnits } from '@/src/data/catalog';
import { getUnitPlaylist } from '@/src/data/playlists';
import { createProgress } from '@/src/domain/progress';
import { createCard } from '@/src/domain/scheduler';

/** Leaves requests for `urlPattern` unanswered, so that the player stays on the first such clip. */
async function holdClips(page: Page, urlPattern = /\.mp3/) {
  await page.route(urlPattern, noop);
}

test('dialogues', async ({ page }) => {
  await holdClips(page);
  await openApp(page, createSampleProgress({ nowMs: SCREENSHOT_NOW_MS }));
  await clickButton(page, 'Nghe rảnh tay');
  await captureScreen(page, 'hands-free');
  await clickButton(page, /Chương 2 ·/);
  await clickButton(page, 'Câu sau');
  await clickButton(page, 'Câu sau');
  await captureScreen(page, 'hands-free-player');
  await clickButton(page, 'Cách nghe');
  await captureScreen(page, 'hands-free-options');
});

test('the longest line of the course', async ({ page }) => {
  const lines = getTracks()
    .flatMap((track) => getUnits(track.id))
    .flatMap((unit) => getUnitPlaylist(unit).map((item, index) => ({ unit, item, index })));
  const { unit, index } = maxBy(lines, ({ item }) => item.pinyin.length + item.meaningVi.length)!;
  await holdClips(page, /silence_/);
  await openApp(page, { settings: { activeTrackId: unit.trackId } });
  await clickButton(page, 'Nghe rảnh tay');
  await captureScreen(page, 'hands-free-first-use');
  await clickButton(page, new RegExp(`Chương ${unit.order} ·`));
  for (let skipCount = 0; skipCount < index; skipCount++) await clickButton(page, 'Câu sau');
  await page.getByText('Bạn nói theo').waitFor();
  await captureScreen(page, 'hands-free-repeat');
});

test('due words', async ({ page }) => {
  const word = getTestLesson('basics').words[0]!;
  await holdClips(page);
  await openApp(page, createProgress({ cards: [createCard(word.id, SCREENSHOT_NOW_MS)] }));
  await clickButton(page, 'Nghe rảnh tay');
  await clickButton(page, /^Từ đến hạn ôn/);
  await clickButton(page, 'Tạm dừng');
  await captureScreen(page, 'hands-free-paused');
  await clickButton(page, 'Câu sau');
  await captureScreen(page, 'hands-free-finished');
});
