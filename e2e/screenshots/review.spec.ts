import { createSampleProgress } from '@/dev/sampleProgress';
import { createDeckSeed } from '@/dev/testing/testCards';
import { clickButton, openApp } from '@/e2e/support/app';
import { reviewCard } from '@/e2e/support/review';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';
import { MINUTE_MS } from '@/src/domain/timestamp';

const nowMs = SCREENSHOT_NOW_MS;
const LONGEST_WORD_ID = '作业指导书';
const LONGEST_MEANING_WORD_ID = '冷焊';

test('round', async ({ page }) => {
  const wordIds = ['小心', '图纸', LONGEST_WORD_ID, LONGEST_MEANING_WORD_ID];
  await openApp(page, {
    ...createSampleProgress({ nowMs, trackId: 'cnc', dayCount: 8 }),
    ...createDeckSeed(wordIds, nowMs, { state: 'review', reps: 2, intervalDays: 6 }),
  });
  await clickButton(page, /^4 thẻ đến hạn ôn/);
  await captureScreen(page, 'review-front');
  await clickButton(page, 'Hiện phiên âm');
  await captureScreen(page, 'review-front-pinyin');
  await reviewCard(page, 'Nhớ');

  for (const [name, grade] of [
    ['review-back', /^Nhớ/],
    ['review-longest-word', /^Quên/],
    ['review-longest-meaning', /^Quên/],
  ] as const) {
    await clickButton(page, 'Xem nghĩa');
    await captureScreen(page, name);
    await clickButton(page, grade);
  }
  await captureScreen(page, 'review-summary');
  await page.clock.fastForward('11:00');
  await captureScreen(page, 'review-summary-next-round');
});

test('no cards due', async ({ page }) => {
  await openApp(page, createDeckSeed(['你好', '小心'], nowMs + 30.5 * MINUTE_MS));
  await clickButton(page, /^Không có thẻ nào đến hạn/);
  await captureScreen(page, 'review-empty');
  await page.clock.fastForward('31:00');
  await captureScreen(page, 'review-newly-due');
});

test('first use', async ({ page }) => {
  await openApp(page);
  await clickButton(page, /^Không có thẻ nào đến hạn/);
  await captureScreen(page, 'review-first-use');
});
