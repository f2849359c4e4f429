import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '@/i18n';

import { type PermissionStatus, toPermissionStatus } from './permissions';

const CHANNEL_ID = 'reminders';

export interface LocalNotification {
  timeMs: number;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Removes every scheduled and delivered notification, then schedules `notifications`. */
  replaceAll(notifications: LocalNotification[]): Promise<void>;
  /** Also reports a press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: () => void): () => void;
}

/** Android 13 and later show no permission prompt until a channel exists. iOS ignores this. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:title'),
    importance: AndroidImportance.DEFAULT,
  });
}

export const nativeNotifications: Notifications = {
  getPermission: async () => toPermissionStatus(await getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermissionStatus(await requestPermissionsAsync());
  },
  async replaceAll(notifications) {
    await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    for (const { timeMs, body } of notifications) {
      await scheduleNotificationAsync({
        content: { title: i18n.t('appName'), body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: timeMs, channelId: CHANNEL_ID },
      });
    }
  },
  subscribeToPresses(listener) {
    function handlePress(): void {
      clearLastNotificationResponse();
      listener();
    }
    if (getLastNotificationResponse()) handlePress();
    const subscription = addNotificationResponseReceivedListener(handlePress);
    return () => subscription.remove();
  },
};
