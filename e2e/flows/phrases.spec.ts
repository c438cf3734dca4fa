import { expect, test } from '@playwright/test';

import { clickButton, openApp } from '@/e2e/support/app';

test('a long urgent phrase fits the full screen of a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await clickButton(page, 'Câu cần gấp');
  await clickButton(page, /^Hóa chất vào mắt/);

  const characters = page.getByLabel('化学品进眼睛了，快帮我冲洗！');
  await expect(characters).toBeInViewport({ ratio: 1 });
  const charactersBox = await characters.boundingBox();
  const areaBox = await page.getByTestId('fitted-phrase').boundingBox();
  expect(charactersBox!.height).toBeLessThanOrEqual(areaBox!.height);
});

test('a rejected wake lock request causes no error', async ({ page }) => {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await openApp(page);
  await clickButton(page, 'Câu cần gấp');
  await page.evaluate(() => {
    navigator.wakeLock.request = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });

  await clickButton(page, 'Gọi xe cấp cứu mau!');
  await expect(page.getByLabel('快叫救护车！')).toBeVisible();
  await clickButton(page, 'Đóng');

  await expect(page.getByRole('tab', { name: 'Bị thương' })).toBeVisible();
  expect(errors).toEqual([]);
});
