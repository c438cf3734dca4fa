import { randomInt, randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { createSampleProgress } from '@/dev/sampleProgress';
import { API_URL, fillField, openAccount, openHome, requestCode } from '@/e2e/support/account';
import { clickButton, openApp } from '@/e2e/support/app';
import { playFirstLesson } from '@/e2e/support/lesson';

// These tests run against the Go server's dev entry, on PostgreSQL.

/** `secondPage` is a second phone: a browser context with storage of its own. */
const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

const createEmail = () => `${randomUUID()}@example.com`;
const createFiveLessons = () => createSampleProgress({ trackId: 'cnc', dayCount: 5 });

/** `recipient` is `identifier` as the server normalizes it. */
async function signIn(page: Page, identifier: string, recipient = identifier) {
  await requestCode(page, identifier);
  const response = await page.request.get(`${API_URL}/dev/inbox`, { params: { recipient } });
  const { code } = await response.json();
  await fillField(page, 'Mã 6 số', code);
}

async function signInFromSettings(page: Page, identifier: string) {
  await openAccount(page);
  await signIn(page, identifier);
  await expect(page.getByText('Tiến độ đã được lưu an toàn.')).toBeVisible();
  await openHome(page);
}

async function signInOnNewPhone(page: Page, identifier: string, recipient = identifier) {
  await page.goto('/');
  await clickButton(page, 'Tôi đã có tài khoản');
  await signIn(page, identifier, recipient);
  await expect(page.getByRole('button', { name: 'Vào học' })).toBeVisible();
}

test('a second phone shows the same lessons, cards and streak', async ({ page, secondPage }) => {
  const email = createEmail();
  await openApp(page, createFiveLessons());
  await signInFromSettings(page, email);
  const expectedDueCards = await page.getByText(/^\d+ thẻ đến hạn ôn$/).innerText();

  await signInOnNewPhone(secondPage, email);

  await expect(secondPage.getByText(expectedDueCards)).toBeVisible();
  await expect(secondPage.getByLabel('Chuỗi 6 ngày học liền')).toBeVisible();
  await clickButton(secondPage, 'Lộ trình');
  await expect(secondPage.getByText('Đã xong 5 / 30 bài')).toBeVisible();
});

test('a lesson finished on one phone appears on the other without a reload', async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await openApp(page);
  await signInFromSettings(page, email);
  await signInOnNewPhone(secondPage, email);
  await clickButton(secondPage, 'Lộ trình');
  await expect(secondPage.getByText('Đã xong 0 / 30 bài')).toBeVisible();

  await clickButton(page, 'Vào học');
  await playFirstLesson(page, 'basics');

  await expect(secondPage.getByText('Đã xong 1 / 30 bài')).toBeVisible();
});

test('Taiwan mode reaches a second phone', async ({ page, secondPage }) => {
  const email = createEmail();
  await openApp(page, { settings: { activeTrackId: 'cnc', hanziScript: 'traditional' } });
  await signInFromSettings(page, email);

  await signInOnNewPhone(secondPage, email);
  await clickButton(secondPage, 'Vào học');

  await expect(secondPage.getByLabel('機床, jīchuáng')).toBeVisible();
});

test('the long hands-free pause reaches a second phone', async ({ page, secondPage }) => {
  const email = createEmail();
  await openApp(page, { settings: { longRepeatPause: true } });
  await signInFromSettings(page, email);

  await signInOnNewPhone(secondPage, email);
  await clickButton(secondPage, 'Nghe rảnh tay');
  await clickButton(secondPage, /Chương 1 ·/);
  await clickButton(secondPage, 'Cách nghe');

  await expect(secondPage.getByRole('switch', { name: /^Chờ lâu hơn/ })).toBeChecked();
});

test('two spellings of a phone number are one account', async ({ page, secondPage }) => {
  const digits = randomInt(1_000_000, 10_000_000);
  await openApp(page, createFiveLessons());
  await signInFromSettings(page, `+8491${digits}`);

  await signInOnNewPhone(secondPage, `091.${digits}`, `+8491${digits}`);

  await expect(secondPage.getByText(/^Bài 6 ·/)).toBeVisible();
});

test('a phone whose account is deleted elsewhere stops syncing and keeps its progress', async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await openApp(page, createFiveLessons());
  await signInFromSettings(page, email);
  await signInOnNewPhone(secondPage, email);

  await openAccount(page);
  await clickButton(page, /^Xóa tài khoản/);
  await clickButton(page, 'Xóa hẳn tài khoản');

  await expect(secondPage.getByRole('button', { name: 'Chưa đồng bộ' })).toBeVisible();
  await secondPage.reload();
  await expect(secondPage.getByText(/^Bài 6 ·/)).toBeVisible();
});
