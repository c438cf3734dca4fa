import { createExpoReminders } from '@/src/services/reminders/expoReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');
const reminders = createExpoReminders();

const getLastRequest = () => notifications.scheduleNotificationAsync.mock.lastCall[0];
const createTapResponse = () => ({ notification: { request: getLastRequest() } });

beforeEach(() => {
  jest.clearAllMocks();
  const clearLastResponse = () => notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.clearLastNotificationResponse.mockImplementation(clearLastResponse);
  clearLastResponse();
});

test.each([
  { status: 'granted', granted: true, canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', granted: false, canAskAgain: true, expected: 'requestable' },
  { status: 'denied', granted: false, canAskAgain: true, expected: 'requestable' },
  { status: 'denied', granted: false, canAskAgain: false, expected: 'denied' },
])('$status with canAskAgain $canAskAgain is $expected', async ({ expected, ...response }) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await reminders.permission()).toBe(expected);
});

test('a channel exists before the permission is requested', async () => {
  await reminders.requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('a time that has passed today gets a repeating trigger, not an immediate one', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-13T21:00:00+07:00') });

  await reminders.schedule('20:00');

  expect(getLastRequest().trigger).toMatchObject({ type: 'daily', hour: 20, minute: 0 });
});

test('scheduling again reuses one identifier per kind of reminder', async () => {
  await reminders.schedule('20:00');
  await reminders.schedule('06:05');
  await reminders.scheduleDue(10, 1000);
  await reminders.scheduleDue(12, 2000);

  expect(notifications.scheduleNotificationAsync.mock.calls.flat()).toMatchObject(
    ['daily', 'daily', 'due-review', 'due-review'].map((identifier) => ({ identifier })),
  );
});

test('the due reminder shows its count at fireAtMs', async () => {
  await reminders.scheduleDue(14, 5000);

  expect(getLastRequest()).toMatchObject({
    content: { title: '14 thẻ đến hạn ôn' },
    trigger: { type: 'date', date: 5000 },
  });
});

test('the due reminder is silent on iOS and on Android', async () => {
  await reminders.scheduleDue(14, 5000);

  expect(getLastRequest().content.sound).toBe(false);
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    getLastRequest().trigger.channelId,
    expect.objectContaining({ importance: notifications.AndroidImportance.LOW }),
  );
});

test.each([
  { kind: 'due', scheduleReminder: () => reminders.scheduleDue(10, 5000), expectedCount: 1 },
  { kind: 'daily', scheduleReminder: () => reminders.schedule('20:00'), expectedCount: 0 },
])('a tap on the $kind reminder makes $expectedCount listener calls', async (testCase) => {
  const listener = jest.fn();
  reminders.subscribeToDueReminderTaps(listener);
  await testCase.scheduleReminder();

  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createTapResponse());

  expect(listener).toHaveBeenCalledTimes(testCase.expectedCount);
});

test('the tap that launched the app reaches only the first subscription', async () => {
  await reminders.scheduleDue(10, 5000);
  notifications.getLastNotificationResponse.mockReturnValue(createTapResponse());
  const listener = jest.fn();

  reminders.subscribeToDueReminderTaps(listener);
  reminders.subscribeToDueReminderTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
