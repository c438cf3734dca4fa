import { createSampleProgress } from '@/dev/sampleProgress';
import { clickButton, openApp } from '@/e2e/support/app';
import { playDrill } from '@/e2e/support/drill';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';
import { generateExtendedSet } from '@/src/data/drills';
import { toLocalDate } from '@/src/domain/localDate';

const nowMs = SCREENSHOT_NOW_MS;
const progress = createSampleProgress({ nowMs, dayCount: 8 });

test('first use', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Luyện thêm');
  await captureScreen(page, 'practice-first-use');
  await page.evaluate(() => Object.assign(devStandIns.billing, { isAvailable: false }));
  await clickButton(page, /^Tắt quảng cáo/);
  await captureScreen(page, 'plan-store-unavailable');
});

test('locked set and plan', async ({ page, context }) => {
  await openApp(page, progress);
  await clickButton(page, 'Luyện thêm');
  await captureScreen(page, 'practice');
  await clickButton(page, /^Nghe cho rõ/);
  await captureScreen(page, 'practice-locked');
  await context.setOffline(true);
  await captureScreen(page, 'practice-offline');
  await clickButton(page, 'Tắt quảng cáo');
  await captureScreen(page, 'plan-offline');
  await context.setOffline(false);
  await captureScreen(page, 'plan');
  await clickButton(page, /^Mua gói/);
  await page.getByText('Bạn đã tắt quảng cáo').waitFor();
  await page.getByText('Đã mua gói tắt quảng cáo.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'plan-owned');
});

test('finished set', async ({ page }) => {
  await openApp(page, progress);
  await clickButton(page, 'Luyện thêm');
  await clickButton(page, 'Luyện ngay');
  await playDrill(page, generateExtendedSet(progress, 'mixed', toLocalDate(nowMs)), 2);
  await captureScreen(page, 'drill-summary');
  await clickButton(page, 'Xong');
  await captureScreen(page, 'practice-set-done');
});
