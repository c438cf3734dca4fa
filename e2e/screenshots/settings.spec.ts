import type { Page } from '@playwright/test';

import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, test } from '@/e2e/support/screenshots';

async function scrollToReminders(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Lời nhắc' }).evaluate((node) => node.scrollIntoView());
}

test('settings', async ({ page }) => {
  await openApp(page, { settings: { activeTrackId: 'cnc' } });
  await clickButton(page, 'Cài đặt', 'tab');
  await captureScreen(page, 'settings');
  await clickButton(page, /^Mục tiêu mỗi ngày/);
  await captureScreen(page, 'settings-goal');
  await clickButton(page, 'Đóng');
  await clickButton(page, /^Tốc độ đọc/);
  await captureScreen(page, 'settings-speed');
  await clickButton(page, 'Đóng');
  await scrollToReminders(page);
  await captureScreen(page, 'settings-reminders');
  await clickButton(page, /^Giờ nhắc/);
  await captureScreen(page, 'settings-reminder-time');
});

test('denied notifications', async ({ page }) => {
  await openApp(page, { settings: { activeTrackId: 'electronics' } });
  await page.getByTestId('dev-menu').click();
  await clickButton(page, 'Notifications denied', 'switch');
  await captureScreen(page, 'dev-menu');
  await clickButton(page, 'Đóng');
  await clickButton(page, 'Cài đặt', 'tab');
  await scrollToReminders(page);
  await captureScreen(page, 'settings-notifications-denied');
});

test('notifications that can still be requested', async ({ page }) => {
  await openApp(page, { settings: { activeTrackId: 'qc' } });
  await page.getByTestId('dev-menu').click();
  await clickButton(page, 'Notifications not requested', 'switch');
  await clickButton(page, 'Đóng');
  await clickButton(page, 'Cài đặt', 'tab');
  await scrollToReminders(page);
  await page.getByRole('button', { name: 'Cho phép thông báo' }).waitFor();
  await captureScreen(page, 'settings-notifications-requestable');
});

test('Taiwan mode', async ({ page }) => {
  await openApp(page, { settings: { activeTrackId: 'cnc', hanziScript: 'traditional' } });
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'lesson-word-taiwan');
});

test('about and licences', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Cài đặt', 'tab');
  await clickButton(page, /^Về Vào Ca/);
  await captureScreen(page, 'about');
  await clickButton(page, 'Quay lại');
  await clickButton(page, /^Giấy phép/);
  await captureScreen(page, 'licenses');
  await clickButton(page, /^GNU LGPL 3/);
  await captureScreen(page, 'license-text');
});
