import { useMutation, useQuery } from '@tanstack/react-query';

import { UNSAVED } from '@/api/savedQueries';
import { type SavedValue, updateSavedValue, useSavedValue } from '@/api/savedValue';
import { useAccount } from '@/auth/SessionContext';
import { useDevice } from '@/device/DeviceContext';
import type { TimeOfDay } from '@/domain/timeOfDay';

interface ReminderPreferences {
  /** `unanswered` until the user accepts or declines the offer. */
  choice: 'unanswered' | 'on' | 'off';
  time: TimeOfDay;
}

const PREFERENCES: SavedValue<ReminderPreferences> = {
  queryKey: ['reminderPreferences'],
  defaultValue: { choice: 'unanswered', time: '09:00' },
};
const PERMISSION_QUERY_KEY = [UNSAVED, 'notificationPermission'];

export interface ReminderSettings extends ReminderPreferences {
  /** Undefined until the system has answered. */
  isPermitted: boolean | undefined;
  setTime(time: TimeOfDay): void;
  /** Prompts for permission. The choice is kept without it, and applies once it is granted. */
  turnOn(): void;
  turnOff(): void;
}

export function useReminderSettings(): ReminderSettings {
  const account = useAccount();
  const { notifications } = useDevice();
  const preferences = useSavedValue(PREFERENCES);
  const updatePreferences = (changes: Partial<ReminderPreferences>): void =>
    updateSavedValue(account, PREFERENCES, (current) => ({ ...current, ...changes }));

  // The user may change the permission in the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const permissionRequest = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSettled: (status) => {
      account.queryClient.setQueryData(PERMISSION_QUERY_KEY, status);
      updatePreferences({ choice: 'on' });
    },
  });

  return {
    ...preferences,
    isPermitted: permission && permission === 'granted',
    setTime: (time) => updatePreferences({ time }),
    turnOn: () => permissionRequest.mutate(),
    turnOff: () => updatePreferences({ choice: 'off' }),
  };
}
