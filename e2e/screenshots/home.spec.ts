import { createSampleProgress } from '@/dev/sampleProgress';
import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';

const nowMs = SCREENSHOT_NOW_MS;

test('first use', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-first-use');
});

test('regular learner', async ({ page }) => {
  await openApp(page, createSampleProgress({ nowMs, trackId: 'cnc', dayCount: 8 }));
  await captureScreen(page, 'home');
  await clickButton(page, /^Đổi ngành học/);
  await captureScreen(page, 'home-switch-track');
});

test('finished track', async ({ page }) => {
  await openApp(page, createSampleProgress({ nowMs, trackId: 'qc', dayCount: 31 }));
  await captureScreen(page, 'home-track-finished');
});

test('finished course', async ({ page }) => {
  await openApp(page, createSampleProgress({ nowMs, dayCount: 121 }));
  await page.getByText('Bạn đã học hết cả bốn ngành!').waitFor();
  await captureScreen(page, 'home-course-finished');
});

test('track map', async ({ page }) => {
  await openApp(page, createSampleProgress({ nowMs, dayCount: 2 }));
  await clickButton(page, 'Lộ trình');
  await captureScreen(page, 'track-map');
});
