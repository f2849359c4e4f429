import type { LocalNotification } from '@/device/notifications';

import { createFakePermission, type FakePermissionOptions } from './permission';

export function createFakeNotifications(options: FakePermissionOptions = {}) {
  let listener: (() => void) | null = null;
  let hasUnreportedPress = false;

  function reportPress() {
    if (!listener || !hasUnreportedPress) return;
    hasUnreportedPress = false;
    listener();
  }

  const notifications = {
    ...createFakePermission(options),
    scheduled: [] as LocalNotification[],
    replaceAll: jest.fn(async (scheduled: LocalNotification[]) => {
      notifications.scheduled = scheduled;
    }),
    subscribeToPresses(newListener: () => void) {
      listener = newListener;
      reportPress();
      return () => void (listener = null);
    },
    /** Presses a notification, whether or not the app is running. */
    press() {
      hasUnreportedPress = true;
      reportPress();
    },
  };
  return notifications;
}
