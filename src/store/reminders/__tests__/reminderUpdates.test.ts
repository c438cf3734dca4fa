import { NOW_MS, TODAY } from '@/dev/testing/testClock';
import {
  FIRST_LESSON,
  FIRST_WORD_ID,
  flushPromises,
  launchDevice,
  SECOND_LESSON,
} from '@/dev/testing/testDevice';
import { EMPTY_REMINDER_PLAN } from '@/src/domain/reminderPlan';
import { HOUR_MS } from '@/src/domain/timestamp';
import {
  appBackgrounded,
  appForegrounded,
  gradeCard,
  resetDevice,
  updateSettings,
} from '@/src/store/actions';

async function launchWithSixteenDueCards() {
  const device = await launchDevice();
  await device.finishLesson(FIRST_LESSON);
  await device.finishLesson(SECOND_LESSON);
  return { device, reminders: device.services.reminders };
}

test('five launches at 21:00 leave only the daily 20:00 reminder pending', async () => {
  jest.setSystemTime(Date.parse(`${TODAY}T21:00:00+07:00`));
  const device = await launchDevice();

  for (let launchCount = 1; launchCount < 5; launchCount++) await device.restartApp();

  expect(device.services.reminders.pending).toEqual({ dailyTime: '20:00', due: null });
});

test('nothing is pending before onboarding ends', async () => {
  const device = await launchDevice({ seed: null });
  await flushPromises();

  expect(device.services.reminders.pending).toEqual(EMPTY_REMINDER_PLAN);
});

test('the due reminder is set for three hours after the app leaves the foreground', async () => {
  const { device, reminders } = await launchWithSixteenDueCards();
  jest.setSystemTime(NOW_MS + HOUR_MS);

  device.dispatch(appBackgrounded());
  await flushPromises();

  expect(reminders.pending.due).toEqual({ count: 16, fireAtMs: NOW_MS + 4 * HOUR_MS });
});

test('grading a card lowers the count of the due reminder', async () => {
  const { device, reminders } = await launchWithSixteenDueCards();

  device.dispatch(gradeCard({ wordId: FIRST_WORD_ID, grade: 'good' }));
  await flushPromises();

  expect(reminders.pending.due?.count).toBe(15);
});

test('after a due reminder has fired, no restart schedules another that day', async () => {
  const { device, reminders } = await launchWithSixteenDueCards();
  jest.setSystemTime(NOW_MS + 4 * HOUR_MS);

  await device.restartApp();
  await device.restartApp();

  expect(reminders.pending.due?.fireAtMs).toBe(Date.parse('2027-01-14T09:00:00+07:00'));
});

test.each([
  { changes: { reminderOn: false }, expected: { dailyTime: null, due: { count: 16 } } },
  { changes: { dueReminderOn: false }, expected: { dailyTime: '20:00', due: null } },
])('$changes cancels only that reminder', async ({ changes, expected }) => {
  const { device, reminders } = await launchWithSixteenDueCards();

  device.dispatch(updateSettings(changes));
  await flushPromises();

  expect(reminders.pending).toMatchObject(expected);
});

test('an unchanged plan makes no call', async () => {
  const device = await launchDevice();
  await flushPromises();
  device.services.reminders.calls = [];

  device.dispatch(updateSettings({ audioSpeed: 0.75 }));
  await flushPromises();

  expect(device.services.reminders.calls).toEqual([]);
});

test('a permission revoked in the background cancels both reminders on return', async () => {
  const { device, reminders } = await launchWithSixteenDueCards();
  device.dispatch(appBackgrounded());
  reminders.currentPermission = 'denied';

  device.dispatch(appForegrounded());
  await flushPromises();

  expect(reminders.pending).toEqual(EMPTY_REMINDER_PLAN);
});

test('a rejected schedule call is repeated when the app leaves the foreground', async () => {
  const { device, reminders } = await launchWithSixteenDueCards();
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
  device.dispatch(updateSettings({ reminderTime: '06:00' }));
  await flushPromises();

  device.dispatch(appBackgrounded());
  await flushPromises();

  expect(reminders.pending.dailyTime).toBe('06:00');
});

test('a reset leaves nothing pending', async () => {
  const { device, reminders } = await launchWithSixteenDueCards();

  await device.dispatch(resetDevice({ discardUnsynced: true }));
  await flushPromises();

  expect(reminders.pending).toEqual(EMPTY_REMINDER_PLAN);
});
