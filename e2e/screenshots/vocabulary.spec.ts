import { createSampleProgress } from '@/dev/sampleProgress';
import { createDeckSeed } from '@/dev/testing/testCards';
import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';

const nowMs = SCREENSHOT_NOW_MS;

test('list and search', async ({ page }) => {
  await openApp(page, createSampleProgress({ nowMs, dayCount: 7 }));
  await clickButton(page, 'Từ vựng');
  await captureScreen(page, 'vocabulary');
  await page.getByRole('searchbox').fill('tac');
  await page.getByText(/^Tìm thấy/).waitFor();
  await captureScreen(page, 'vocabulary-search');
  await page.getByRole('searchbox').fill('bánh chưng');
  await page.getByText(/^Thử gõ/).waitFor();
  await captureScreen(page, 'vocabulary-no-results');
  await clickButton(page, 'Cơ bản', 'radio');
  await page.getByRole('searchbox').fill('truy to');
  await page.getByText(/^Ngành này/).waitFor();
  await captureScreen(page, 'vocabulary-other-track');
  await clickButton(page, 'Tìm trong mọi ngành');
  await clickButton(page, /^追溯/);
  await captureScreen(page, 'flashcard-front');
  await clickButton(page, 'Xem nghĩa');
  await captureScreen(page, 'flashcard-unlearned');
});

test('Taiwan mode', async ({ page }) => {
  await openApp(page, {
    ...createDeckSeed(['图纸'], nowMs),
    settings: { activeTrackId: 'cnc', hanziScript: 'traditional' },
  });
  await clickButton(page, 'Từ vựng');
  await page.getByRole('searchbox').fill('zhi3');
  await page.getByText(/^Tìm thấy/).waitFor();
  await captureScreen(page, 'vocabulary-taiwan');
  await clickButton(page, /^圖紙/);
  await clickButton(page, 'Xem nghĩa');
  await captureScreen(page, 'flashcard-due-taiwan');
  await clickButton(page, /^Nhớ/);
  await captureScreen(page, 'flashcard-graded');
});
