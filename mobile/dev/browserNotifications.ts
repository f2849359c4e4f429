import type { Notifications } from '@/device/notifications';
import type { PermissionStatus } from '@/device/permissions';

const PERMISSION_KEY = 'notifications/permission';
const SCHEDULED_KEY = 'notifications/scheduled';
const PRESS_EVENT = 'notificationpress';

const getPermission = async () =>
  (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as PermissionStatus;

/**
 * Delivers nothing. The schedule is written to localStorage, a confirm dialog stands in for the
 * permission prompt, and a `notificationpress` event on window stands in for a press.
 */
export const browserNotifications: Notifications = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) !== 'granted') {
      const isAllowed = window.confirm('Allow Stepwell to send you notifications?');
      localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
    }
    return getPermission();
  },
  async replaceAll(notifications) {
    if (notifications.length === 0) localStorage.removeItem(SCHEDULED_KEY);
    else localStorage.setItem(SCHEDULED_KEY, JSON.stringify(notifications));
  },
  subscribeToPresses(listener) {
    window.addEventListener(PRESS_EVENT, listener);
    return () => window.removeEventListener(PRESS_EVENT, listener);
  },
};
