import { act, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { playFirstLesson } from '@/dev/testing/lessonActions';
import {
  launchApp,
  pressButton,
  readStoredData,
  restartApp,
  waitForIdle,
} from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createTestServices } from '@/dev/testing/testServices';
import { EMPTY_REMINDER_PLAN } from '@/src/domain/reminderPlan';

async function openReminderStep(services = createTestServices()) {
  services.reminders.currentPermission = 'requestable';
  await launchApp(services);
  await pressButton(/^CNC/, 'radio');
  await pressButton('Tiếp tục');
  await pressButton(/^10 phút/, 'radio');
  await pressButton('Tiếp tục');
  return services;
}

test('a new offline install plays CNC lesson 1 with audio and without a sign-in', async () => {
  const { words, dialogue } = getTestLesson('cnc');
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await openReminderStep(services);

  await pressButton('Bật nhắc và bắt đầu');
  await pressButton('Vào học');
  await playFirstLesson('cnc');

  expect(screen.getByText('Xong bài rồi!')).toBeOnTheScreen();
  expect(services.audio.playedClips.map(({ audioFile }) => audioFile)).toEqual(
    expect.arrayContaining([...words, ...dialogue.lines].map(({ audioFile }) => audioFile)),
  );
});

test('the three choices are stored', async () => {
  await openReminderStep();

  await pressButton(/^Nghỉ trưa/, 'radio');
  await pressButton('Bật nhắc và bắt đầu');

  expect((await readStoredData()).profile?.settings).toMatchObject({
    activeTrackId: 'cnc',
    dailyGoalMin: 10,
    reminderTime: '12:15',
  });
});

test('the goal step warns that a reinstall without an account loses progress', async () => {
  await launchApp();

  await pressButton('Tiếp tục');

  expect(screen.getByText(/khi chưa có tài khoản, bạn sẽ mất tiến độ/)).toBeOnTheScreen();
});

test('doubling the goal halves the estimated days', async () => {
  const getDayCount = () => parseInt(screen.getByText(/^\d+ ngày$/).props.children);
  await launchApp();
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
  await pressButton('Tiếp tục');
  const expectedDayCount = Math.ceil(getDayCount() / 2);

  await pressButton(/^10 phút/, 'radio');

  expect(getDayCount()).toBe(expectedDayCount);
});

test('granting the permission schedules the default 20:00 reminder', async () => {
  const { reminders } = await openReminderStep();

  await pressButton('Bật nhắc và bắt đầu');

  expect(reminders.pending.dailyTime).toBe('20:00');
});

test('declining the permission still leads to Home, with no reminder', async () => {
  const { reminders } = await openReminderStep();
  reminders.promptResult = 'denied';

  await pressButton('Bật nhắc và bắt đầu');

  expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
  expect(reminders.pending).toEqual(EMPTY_REMINDER_PLAN);
});

test('a rejected permission request still leads to Home', async () => {
  const { reminders } = await openReminderStep();
  jest.spyOn(reminders, 'requestPermission').mockRejectedValue(new Error('request failed'));

  await pressButton('Bật nhắc và bắt đầu');

  expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
});

test('starting without reminders switches them off without a prompt', async () => {
  const { reminders } = await openReminderStep();

  await pressButton('Bắt đầu, không cần nhắc');

  expect(reminders.calls).not.toContain('requestPermission');
  expect((await readStoredData()).profile?.settings).toMatchObject({
    reminderOn: false,
    dueReminderOn: false,
  });
});

test('hardware back returns to the previous step and keeps its choice', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openReminderStep();

  act(() => void addEventListener.mock.lastCall![1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  await waitForIdle();

  expect(screen.getByRole('radio', { name: /^10 phút/ })).toBeChecked();
});

test('the first step links to Account', async () => {
  await launchApp();

  await pressButton('Tôi đã có tài khoản');

  expect(screen.getByRole('heading', { name: 'Tài khoản' })).toBeOnTheScreen();
});

test('a restart after onboarding opens Home', async () => {
  await openReminderStep();
  await pressButton('Bật nhắc và bắt đầu');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
});
