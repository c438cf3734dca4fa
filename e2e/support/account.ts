import type { Page } from '@playwright/test';

import { clickButton } from '@/e2e/support/app';

/** The address at which the dev entry expects the server. */
export const API_URL = 'http://localhost:8080';

export async function openAccount(page: Page): Promise<void> {
  await clickButton(page, 'Cài đặt', 'tab');
  await clickButton(page, /^Tài khoản/);
}

/** Goes from Account to Home. */
export async function openHome(page: Page): Promise<void> {
  await clickButton(page, 'Quay lại');
  await clickButton(page, 'Trang chủ', 'tab');
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function requestCode(page: Page, identifier: string): Promise<void> {
  const label = identifier.includes('@') ? 'Email' : 'Số điện thoại';
  await clickButton(page, `Dùng ${label.toLowerCase()}`);
  await fillField(page, label, identifier);
  await clickButton(page, 'Gửi mã');
  await page.getByRole('textbox', { name: 'Mã 6 số' }).waitFor();
}
