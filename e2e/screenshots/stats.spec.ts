import type { Page } from '@playwright/test';

import { createSampleProgress } from '@/dev/sampleProgress';
import { createOneLessonProgress, createTestAttempts } from '@/dev/testing/testProgress';
import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';

const nowMs = SCREENSHOT_NOW_MS;

async function scrollToCard(page: Page, title: string): Promise<void> {
  await page.getByRole('heading', { name: title }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

test('first use', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Thống kê', 'tab');
  await captureScreen(page, 'stats-first-use');
  await clickButton(page, /^Thanh điệu/);
  await captureScreen(page, 'drill-empty');
});

test('not enough data', async ({ page }) => {
  const progress = createOneLessonProgress([
    ...createTestAttempts({ category: 'vocab', timeMs: nowMs, correctCount: 6 }),
    ...createTestAttempts({ category: 'listening', timeMs: nowMs, correctCount: 6, wrongCount: 2 }),
  ]);
  await openApp(page, { ...progress, xpByDay: { '2027-01-22': 110, '2027-01-23': 45 } });
  await clickButton(page, 'Thống kê', 'tab');
  await captureScreen(page, 'stats-not-enough-data');
});

test('regular learner', async ({ page }) => {
  await openApp(page, createSampleProgress({ nowMs, trackId: 'cnc', dayCount: 26 }));
  await clickButton(page, 'Thống kê', 'tab');
  await captureScreen(page, 'stats');
  await scrollToCard(page, 'Tháng 1, 2027');
  await captureScreen(page, 'stats-calendar');
  await scrollToCard(page, 'Huy hiệu');
  await captureScreen(page, 'stats-badges');
  await clickButton(page, /^Thợ chính/);
  await captureScreen(page, 'stats-badge-progress');
  await clickButton(page, 'Đóng');
  await clickButton(page, /^Qua thử việc/);
  await captureScreen(page, 'stats-badge-earned');
});
