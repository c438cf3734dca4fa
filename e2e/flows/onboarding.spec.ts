import { expect, test } from '@playwright/test';

import { clickButton } from '@/e2e/support/app';

test('the choices of onboarding show in Settings after a reload', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, /^CNC/, 'radio');
  await clickButton(page, 'Tiếp tục');
  await clickButton(page, /^10 phút/, 'radio');
  await clickButton(page, 'Tiếp tục');
  await clickButton(page, /^Ca đêm/, 'radio');
  await clickButton(page, /Chọn giờ khác$/);
  await clickButton(page, 'Tăng giờ');
  await clickButton(page, 'Bật nhắc và bắt đầu');
  await expect(page.getByRole('button', { name: 'Vào học' })).toBeVisible();

  await page.reload();
  await clickButton(page, 'Cài đặt', 'tab');

  await expect(page.getByRole('button', { name: /^Ngành học, CNC/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Mục tiêu mỗi ngày, 10 phút/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Giờ nhắc, 18:00' })).toBeVisible();
});
