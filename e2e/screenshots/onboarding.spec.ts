import { clickButton } from '@/e2e/support/app';
import { captureScreen, test } from '@/e2e/support/screenshots';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, /^CNC/, 'radio');
  await captureScreen(page, 'onboarding-track');
  await clickButton(page, 'Tiếp tục');
  await captureScreen(page, 'onboarding-goal');
  await clickButton(page, 'Tiếp tục');
  await captureScreen(page, 'onboarding-reminder');
});
