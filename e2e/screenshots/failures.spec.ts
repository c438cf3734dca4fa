import { getTestLesson } from '@/dev/testing/testLesson';
import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, test } from '@/e2e/support/screenshots';

/** Runs in the page, where AsyncStorage is localStorage. */
function injectStorageError(methodName: 'getItem' | 'setItem'): void {
  Storage.prototype[methodName] = () => {
    throw new Error(`localStorage.${methodName} failed`);
  };
}

test('render error', async ({ page }) => {
  const { createExerciseSeed, getExercise } = getTestLesson('basics');
  await openApp(page, createExerciseSeed(getExercise('listening')));
  await page.evaluate(() => {
    devStandIns.deviceVolume.isMuted = () => {
      throw new Error('isMuted failed');
    };
  });
  await clickButton(page, 'Vào học');
  await page.getByText('Ứng dụng gặp trục trặc').waitFor();
  await captureScreen(page, 'app-crash');
});

test('failed read', async ({ page }) => {
  await page.addInitScript(injectStorageError, 'getItem' as const);
  await openApp(page);
  await page.getByText('Chưa mở được bài đã học').waitFor();
  await captureScreen(page, 'app-load-failed');
});

test('truncated value', async ({ page }) => {
  await openApp(page, { xpByDay: { '2027-01-22': 30 } });
  // The first launch must finish its read, or it would move the truncated value to a backup key.
  await page.getByText('0 / 50 XP').waitFor();
  await page.evaluate(() => {
    const xpKey = Object.keys(localStorage).find((key) => key.includes('xpByDay'))!;
    localStorage.setItem(xpKey, '{"2027-01');
  });
  await page.reload();
  await page.getByText('Một phần tiến độ bị lỗi').waitFor();
  await captureScreen(page, 'app-unreadable-data');
});

test('failed write', async ({ page }) => {
  await openApp(page);
  await clickButton(page, /^Đổi ngành học/);
  await page.evaluate(injectStorageError, 'setItem' as const);
  await clickButton(page, /^CNC/, 'radio');
  await page.getByText(/^Chưa lưu được tiến độ/).waitFor();
  await captureScreen(page, 'app-write-failed');
});
