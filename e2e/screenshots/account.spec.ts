import type { Page } from '@playwright/test';

import { createSampleProgress } from '@/dev/sampleProgress';
import { getTestLesson } from '@/dev/testing/testLesson';
import { fillField, openAccount, openHome, requestCode } from '@/e2e/support/account';
import { holdRequests, stubError, stubNetworkFailure, stubServer } from '@/e2e/support/apiStub';
import { clickButton, openApp } from '@/e2e/support/app';
import { answerExercise } from '@/e2e/support/lesson';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';
import type { TrackId } from '@/src/domain/course';

const PHONE = '0912 345 678';
const EMAIL = 'nguyen.thi.lan@example.com';

async function captureState(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).last().waitFor();
  await captureScreen(page, `account-${name}`);
}

async function openAccountWithProgress(page: Page, trackId: TrackId) {
  await openApp(page, createSampleProgress({ nowMs: SCREENSHOT_NOW_MS, trackId }));
  await openAccount(page);
}

async function signIn(page: Page, identifier: string) {
  await requestCode(page, identifier);
  await fillField(page, 'Mã 6 số', '482916');
}

test.beforeEach(({ page }) => stubServer(page));

test('requesting a code', async ({ page }) => {
  await stubNetworkFailure(page, '/auth/methods');
  await openAccountWithProgress(page, 'cnc');
  await captureState(page, 'no-network', 'Hãy kiểm tra mạng');
  await stubServer(page);
  await clickButton(page, 'Thử lại');
  await captureState(page, 'signed-out', 'Dùng email');

  await clickButton(page, 'Dùng email');
  await captureState(page, 'email', 'Gửi mã');
  await clickButton(page, 'Quay lại');
  await clickButton(page, 'Dùng số điện thoại');
  await stubError(page, '/auth/otp/request', 400, 'invalid_phone');
  await fillField(page, 'Số điện thoại', '0912 345');
  await clickButton(page, 'Gửi mã');
  await captureState(page, 'phone-invalid', 'Số này chưa đúng');

  await fillField(page, 'Số điện thoại', PHONE);
  await captureState(page, 'phone', 'Gửi mã');
  await stubError(page, '/auth/otp/request', 429, 'rate_limited');
  await clickButton(page, 'Gửi mã');
  await captureState(page, 'rate-limited', 'Hãy chờ');
});

test('entering a code', async ({ page }) => {
  await openAccountWithProgress(page, 'cnc');
  await requestCode(page, EMAIL);
  await captureState(page, 'code-email', 'bấm liên kết');
  await clickButton(page, 'Quay lại');
  await clickButton(page, 'Quay lại');
  await requestCode(page, PHONE);
  await fillField(page, 'Mã 6 số', '4829');
  await captureState(page, 'code', 'Gửi lại mã sau');

  await stubError(page, '/auth/otp/verify', 400, 'invalid_code');
  await fillField(page, 'Mã 6 số', '482910');
  await captureState(page, 'code-wrong', 'Mã chưa đúng');
  await page.clock.fastForward('11:00');
  await stubError(page, '/auth/otp/verify', 400, 'challenge_expired');
  await fillField(page, 'Mã 6 số', '482916');
  await captureState(page, 'code-expired', 'Mã đã hết hạn');
});

test('sync status', async ({ page }) => {
  await openAccountWithProgress(page, 'electronics');
  await signIn(page, PHONE);
  await captureState(page, 'synced', 'Lần cuối');
  const failRequests = await holdRequests(page, '/sync*');
  await clickButton(page, 'Đồng bộ ngay');
  await captureState(page, 'syncing', 'Đang đồng bộ');
  failRequests();
  await captureState(page, 'sync-failed', 'Chưa kết nối được');
  await page.context().setOffline(true);
  await captureState(page, 'offline', 'Đang mất mạng');

  await openHome(page);
  await captureScreen(page, 'home-not-synced');
  await clickButton(page, 'Chưa đồng bộ');
  await stubError(page, '/sync*', 401, 'unauthorized');
  await page.context().setOffline(false);
  await captureState(page, 'session-expired', 'đã bị đăng xuất');
});

test('changes that wait for a sync', async ({ page }) => {
  const { createExerciseSeed, getExercise } = getTestLesson('basics');
  await openApp(page, createExerciseSeed(getExercise('meaning')));
  await openAccount(page);
  await signIn(page, EMAIL);
  await page.getByText('Lần cuối').waitFor();
  await openHome(page);
  await clickButton(page, 'Vào học');
  await answerExercise(page, getExercise('meaning'));
  await clickButton(page, 'Thoát');
  await clickButton(page, 'Dừng lại');
  await clickButton(page, 'Chưa đồng bộ');
  await captureState(page, 'sync-pending', 'mới chỉ có trên máy này');
});

test('signing out and removing data', async ({ page }) => {
  await stubNetworkFailure(page, '/sync*');
  await openAccountWithProgress(page, 'qc');
  await signIn(page, EMAIL);
  await clickButton(page, /^Xóa tài khoản/);
  await captureState(page, 'delete', 'Xóa tài khoản?');
  await stubNetworkFailure(page, '/account');
  await clickButton(page, 'Xóa hẳn tài khoản');
  await captureState(page, 'delete-failed', 'Hãy kiểm tra mạng');
  await clickButton(page, 'Thôi');

  await clickButton(page, /^Đặt lại trên máy này/);
  await captureState(page, 'reset', 'như lúc mới cài');
  await clickButton(page, 'Đặt lại');
  await captureState(page, 'reset-unsynced', 'Tôi chấp nhận');
  await clickButton(page, 'Thôi');

  await clickButton(page, 'Đăng xuất');
  await captureState(page, 'sign-out', 'Đăng xuất?');
  await clickButton(page, 'Đăng xuất khỏi máy này');
  await page.getByText('Dùng email').waitFor();
  await stubServer(page, 'second-user');
  await signIn(page, PHONE);
  await captureState(page, 'shared-phone', 'sẽ mất hẳn');
});

test('signing in during onboarding', async ({ page }) => {
  const failRequests = await holdRequests(page, '/sync*');
  // The preview is served at `/` only, so the link's path goes in the fragment.
  await page.goto('/#/sign-in?linkToken=requested-elsewhere');
  await captureState(page, 'link-invalid', 'là của máy khác');
  await clickButton(page, 'Quay lại');
  await clickButton(page, 'Tôi đã có tài khoản');
  await captureState(page, 'new-phone', 'Dùng email');
  await signIn(page, PHONE);
  await captureState(page, 'restoring', 'Đang lấy lại tiến độ');
  failRequests();
  await captureState(page, 'restore-failed', 'Chưa lấy được tiến độ');
  await stubServer(page);
  await clickButton(page, 'Thử lại');
  await captureState(page, 'restore-empty', 'chưa có tiến độ');
});
