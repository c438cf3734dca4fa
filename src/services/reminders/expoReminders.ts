import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { parseTimeOfDay } from '@/src/domain/timeOfDay';
import type { ReminderPermission, Reminders } from '@/src/services/reminders/reminders';
import { reminderStrings } from '@/src/strings/reminders';

// Each ID names an Android channel and its one notification. Scheduling an ID again replaces it.
const DAILY_ID = 'daily';
const DUE_ID = 'due-review';

// `status` is not used: Android 13+ reports `denied` before the first prompt.
function toReminderPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(DAILY_ID, {
    name: reminderStrings.daily.name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  // Silent, because it can fire while a night-shift worker sleeps.
  await Notifications.setNotificationChannelAsync(DUE_ID, {
    name: reminderStrings.due.name,
    importance: Notifications.AndroidImportance.LOW,
  });
}

export function createExpoReminders(): Reminders {
  return {
    permission: async () => toReminderPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13+ shows no prompt until the app has a channel.
      await createChannels();
      return toReminderPermission(await Notifications.requestPermissionsAsync());
    },

    openSystemSettings: () => Linking.openSettings(),

    async schedule(time) {
      await createChannels();
      const { title, body } = reminderStrings.daily;
      await Notifications.scheduleNotificationAsync({
        identifier: DAILY_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: DAILY_ID,
          ...parseTimeOfDay(time),
        },
      });
    },

    async scheduleDue(count, fireAtMs) {
      await createChannels();
      const { title, body } = reminderStrings.due;
      await Notifications.scheduleNotificationAsync({
        identifier: DUE_ID,
        content: { title: title(count), body, sound: false },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          channelId: DUE_ID,
          date: fireAtMs,
        },
      });
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToDueReminderTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (response?.notification.request.identifier !== DUE_ID) return;
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
