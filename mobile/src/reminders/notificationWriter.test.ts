import { createFakeNotifications } from '@test/fakes/notifications';

import { NotificationWriter } from './notificationWriter';

const createSchedule = (timeMs) => [{ timeMs, body: 'Test' }];
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

test('applies only the latest of the schedules set during a replacement', async () => {
  const notifications = createFakeNotifications();
  const writer = new NotificationWriter(notifications);

  [createSchedule(1), createSchedule(2), []].forEach((schedule) => writer.setSchedule(schedule));
  await flushPromises();

  expect(notifications.replaceAll.mock.calls).toEqual([[createSchedule(1)], [[]]]);
});

test('does not repeat an unchanged schedule', async () => {
  const notifications = createFakeNotifications();
  const writer = new NotificationWriter(notifications);

  writer.setSchedule(createSchedule(1));
  writer.setSchedule(createSchedule(1));
  await flushPromises();

  expect(notifications.replaceAll).toHaveBeenCalledTimes(1);
});

test('repeats a schedule whose replacement failed', async () => {
  const notifications = createFakeNotifications();
  notifications.replaceAll.mockRejectedValueOnce(new Error('Scheduling failed'));
  const writer = new NotificationWriter(notifications);

  writer.setSchedule(createSchedule(1));
  writer.setSchedule(createSchedule(1));
  await flushPromises();

  expect(notifications.scheduled).toEqual(createSchedule(1));
});
