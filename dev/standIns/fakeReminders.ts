import type { ReminderPlan } from '@/src/domain/reminderPlan';
import type { ReminderPermission, Reminders } from '@/src/services/reminders/reminders';

type FakeReminders = Reminders & {
  currentPermission: ReminderPermission;
  /** The permission after the learner answers the system's prompt. */
  promptResult: ReminderPermission;
  pending: ReminderPlan;
  /** Every call that changes or shows something, in order. */
  calls: (keyof Reminders)[];
  /** Without a subscriber, the tap waits for the first one, as a tap that launches the app does. */
  tapDueReminder(): void;
};

export function createFakeReminders(): FakeReminders {
  const tapListeners = new Set<() => void>();
  let hasUnhandledTap = false;

  function tapDueReminder() {
    hasUnhandledTap = tapListeners.size === 0;
    [...tapListeners].forEach((listener) => listener());
  }

  const reminders: FakeReminders = {
    currentPermission: 'granted',
    promptResult: 'granted',
    pending: { dailyTime: null, due: null },
    calls: [],
    tapDueReminder,
    permission: async () => reminders.currentPermission,
    async requestPermission() {
      reminders.calls.push('requestPermission');
      if (reminders.currentPermission === 'requestable') {
        reminders.currentPermission = reminders.promptResult;
      }
      return reminders.currentPermission;
    },
    async openSystemSettings() {
      reminders.calls.push('openSystemSettings');
    },
    async schedule(time) {
      reminders.calls.push('schedule');
      reminders.pending.dailyTime = time;
    },
    async scheduleDue(count, fireAtMs) {
      reminders.calls.push('scheduleDue');
      reminders.pending.due = { count, fireAtMs };
    },
    async cancelAll() {
      reminders.calls.push('cancelAll');
      reminders.pending = { dailyTime: null, due: null };
    },
    subscribeToDueReminderTaps(listener) {
      tapListeners.add(listener);
      if (hasUnhandledTap) tapDueReminder();
      return () => tapListeners.delete(listener);
    },
  };
  return reminders;
}
