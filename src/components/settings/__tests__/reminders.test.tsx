import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, setAppState } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createTestServices } from '@/dev/testing/testServices';
import type { ReminderPermission } from '@/src/services/reminders/reminders';

const DAILY_SWITCH = /^Nhắc học mỗi ngày/;
const DUE_SWITCH = /^Nhắc ôn thẻ/;
const PERMISSION_NOTE = /^Máy chưa cho Vào Ca gửi thông báo/;

async function openSettings(permission: ReminderPermission) {
  const services = createTestServices();
  services.reminders.currentPermission = permission;
  await renderApp({}, services);
  await pressButton('Cài đặt', 'tab');
  return services;
}

describe('with the permission granted', () => {
  test('a preset moves the daily reminder', async () => {
    const { reminders } = await openSettings('granted');

    await pressButton('Giờ nhắc, 20:00');
    await pressButton(/^Ca đêm/, 'radio');
    await pressButton('Xong');

    expect(screen.getByRole('button', { name: 'Giờ nhắc, 17:00' })).toBeOnTheScreen();
    expect(reminders.pending.dailyTime).toBe('17:00');
  });

  test('the picker sets a time that is no preset', async () => {
    const { reminders } = await openSettings('granted');

    await pressButton('Giờ nhắc, 20:00');
    await pressButton(/Chọn giờ khác$/);
    await pressButton('Giảm phút');

    expect(reminders.pending.dailyTime).toBe('19:55');
  });

  test('switching the daily reminder off cancels it', async () => {
    const { reminders } = await openSettings('granted');

    await pressButton(DAILY_SWITCH, 'switch');

    expect(reminders.pending.dailyTime).toBeNull();
  });

  test('the due reminder switches off on its own', async () => {
    await openSettings('granted');

    await pressButton(DUE_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: DUE_SWITCH })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: DAILY_SWITCH })).toBeChecked();
  });
});

describe('with the permission denied', () => {
  test('both toggles are disabled, with an explanation', async () => {
    await openSettings('denied');

    expect(screen.getByRole('switch', { name: DAILY_SWITCH })).toBeDisabled();
    expect(screen.getByRole('switch', { name: DUE_SWITCH })).toBeDisabled();
    expect(screen.getByText(PERMISSION_NOTE)).toBeOnTheScreen();
  });

  test('a lesson still plays', async () => {
    const { audio } = await openSettings('denied');

    await pressButton('Trang chủ', 'tab');
    await pressButton('Vào học');

    expect(audio.playingFile).toBe(getTestLesson('basics').words[0]!.audioFile);
  });

  test('a button opens the system settings', async () => {
    const { reminders } = await openSettings('denied');

    await pressButton('Mở cài đặt của máy');

    expect(reminders.calls).toContain('openSystemSettings');
  });

  test('granting it in the system settings restores the reminder on return', async () => {
    const { reminders } = await openSettings('denied');
    await setAppState('background');

    reminders.currentPermission = 'granted';
    await setAppState('active');

    expect(screen.queryByText(PERMISSION_NOTE)).not.toBeOnTheScreen();
    expect(reminders.pending.dailyTime).toBe('20:00');
  });
});

test('a permission that can still be requested is requested in the app', async () => {
  await openSettings('requestable');

  await pressButton('Cho phép thông báo');

  expect(screen.getByRole('switch', { name: DAILY_SWITCH })).toBeEnabled();
});
