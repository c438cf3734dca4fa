import { expect, type Locator, test } from '@playwright/test';

import { getTestLesson } from '@/dev/testing/testLesson';
import { clickButton, openApp } from '@/e2e/support/app';

/** Taps one position twice, 100 ms apart on the page's clock, whatever is there by then. */
async function tapTwice(target: Locator): Promise<void> {
  const page = target.page();
  await target.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await target.click();
  await page.clock.runFor(100);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
});

test('a double tap that opens a sheet leaves it open', async ({ page }) => {
  await tapTwice(page.getByRole('button', { name: /^Đổi ngành học/ }));

  await expect(page.getByText('Chọn ngành học')).toBeVisible();
});

test('a double tap that closes a sheet presses nothing under it', async ({ page }) => {
  await clickButton(page, /^Đổi ngành học/);

  await tapTwice(page.getByRole('radio', { name: /^CNC/ }));

  await clickButton(page, 'Vào học');
  await expect(
    page.getByText(getTestLesson('cnc').words[0]!.meaningVi, { exact: true }),
  ).toBeVisible();
});
