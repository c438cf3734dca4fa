import { expect, test } from '@playwright/test';

import { clickButton, openApp } from '@/e2e/support/app';

test('Taiwan mode survives a reload and changes the word card', async ({ page }) => {
  await openApp(page, { settings: { activeTrackId: 'cnc' } });
  await clickButton(page, 'Cài đặt', 'tab');
  await page.getByRole('switch', { name: /^Chế độ Đài Loan/ }).check();

  await page.reload();
  await clickButton(page, 'Vào học');

  await expect(page.getByLabel('機床, jīchuáng')).toBeVisible();
  await expect(page.getByText(/^(Ở Đài Loan|Giản thể):/)).toHaveText([/工具機/, /Giản thể: 机床/]);
});
