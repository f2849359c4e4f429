import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePlan } from '@/api/plans/useActivePlan';
import { useOtherDeadlineDates } from '@/api/plans/useOtherDeadlineDates';
import type { Account } from '@/auth/account';
import { AccountContext } from '@/auth/SessionContext';
import { useDevice } from '@/device/DeviceContext';
import type { LocalNotification } from '@/device/notifications';
import { buildReminders, type Reminder } from '@/domain/reminderSchedule';

import { NotificationWriter } from './notificationWriter';
import { useReminderSettings } from './useReminderSettings';

/** The text holds only a count, because anyone can read a lock screen. */
function toNotification(reminder: Reminder, t: TFunction<'reminders'>): LocalNotification {
  const sentences = [
    reminder.itemCount > 0 && t('notification.items', { count: reminder.itemCount }),
    reminder.precedesDeadline && t('notification.deadline'),
    reminder.precedesOtherDeadline && t('notification.otherDeadline'),
  ];
  return { timeMs: reminder.timeMs, body: sentences.filter(Boolean).join(' ') };
}

function AccountReminders({ writer }: { writer: NotificationWriter }): null {
  const { t } = useTranslation('reminders');
  const { choice, time, isPermitted } = useReminderSettings();
  const plan = useActivePlan().data;
  const otherDeadlineDates = useOtherDeadlineDates();

  useEffect(() => {
    if (choice !== 'on' || isPermitted === false || plan === null) return writer.setSchedule([]);
    // While any of these is loading, the last schedule is retained.
    if (!plan || !otherDeadlineDates || !isPermitted) return;

    const updateSchedule = (): void =>
      writer.setSchedule(
        buildReminders(plan, time, new Date(), otherDeadlineDates).map((reminder) =>
          toNotification(reminder, t),
        ),
      );
    updateSchedule();
    // The date or the time zone may change while the app is in the background.
    return focusManager.subscribe((isFocused) => isFocused && updateSchedule());
  }, [choice, isPermitted, otherDeadlineDates, plan, t, time, writer]);

  return null;
}

/**
 * Keeps the phone's notifications equal to the reminders of `account`, or empty when it is null.
 * Unmounting cancels nothing, because Android unmounts the app when the user leaves it.
 */
export function ReminderScheduler({ account }: { account: Account | null }): ReactNode {
  const { notifications } = useDevice();
  const [writer] = useState(() => new NotificationWriter(notifications));

  useEffect(() => {
    if (!account) writer.setSchedule([]);
  }, [account, writer]);

  return (
    account && (
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>
          <AccountReminders writer={writer} />
        </QueryClientProvider>
      </AccountContext>
    )
  );
}
