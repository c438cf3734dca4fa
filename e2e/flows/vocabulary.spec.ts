import { expect, test } from '@playwright/test';

import { clickButton, openApp } from '@/e2e/support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Từ vựng');
});

test('a word typed without accents is found and opens its flashcard', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('dien tro');
  await expect(page.getByTestId('word-row').first()).toContainText('电阻');

  await clickButton(page, /^电阻,/);
  await clickButton(page, 'Xem nghĩa');

  await expect(page.getByRole('heading', { name: 'điện trở', exact: true })).toBeVisible();
});

test('a search in a scrolled list shows its best match', async ({ page }) => {
  await page.getByTestId('word-row').nth(20).scrollIntoViewIfNeeded();

  await page.getByRole('searchbox').fill('may');

  await expect(page.getByText(/^Tìm thấy/)).toBeInViewport();
  await expect(page.getByTestId('word-row').first()).toBeInViewport();
});
