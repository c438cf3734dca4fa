import { expect, test } from '@playwright/test';

import { createDeckSeed } from '@/dev/testing/testCards';
import { clickButton, openApp } from '@/e2e/support/app';
import { reviewCard } from '@/e2e/support/review';

test.beforeEach(async ({ page }) => {
  await openApp(page, createDeckSeed(['小心', '图纸'], Date.now()));
  await clickButton(page, /^2 thẻ đến hạn ôn/);
});

test('a round with an undone grade is stored with the XP of each card once', async ({ page }) => {
  await reviewCard(page, 'Quên');
  await clickButton(page, /^Chọn lại/);
  await reviewCard(page, 'Nhớ');
  await reviewCard(page, 'Dễ');
  await clickButton(page, 'Về trang chủ');

  await page.reload();

  await expect(page.getByText('4 / 50 XP')).toBeVisible();
  await expect(page.getByText('Không có thẻ nào đến hạn')).toBeVisible();
});

test('a double tap on the card flips it once and grades nothing', async ({ page }) => {
  await page.getByTestId('flashcard-front').dblclick({ position: { x: 40, y: 40 } });

  await expect(page.getByRole('heading', { name: 'cẩn thận' })).toBeVisible();
  await expect(page.getByText('Còn 2 thẻ')).toBeVisible();
});

test('the flip animation ends with only the back opaque', async ({ page }) => {
  await clickButton(page, 'Xem nghĩa');

  await expect(page.getByTestId('flashcard-back-face')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('flashcard-front-face')).toHaveCSS('opacity', '0');
});
