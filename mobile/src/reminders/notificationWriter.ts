import type { LocalNotification, Notifications } from '@/device/notifications';
import { SerialTask } from '@/sync/serialTask';

/** Applies the latest schedule to the phone, without overlapping or redundant replacements. */
export class NotificationWriter {
  private schedule: LocalNotification[] = [];
  private appliedJson: string | null = null;
  private readonly task = new SerialTask(() => this.applySchedule());

  constructor(private readonly notifications: Notifications) {}

  setSchedule(schedule: LocalNotification[]): void {
    this.schedule = schedule;
    this.task.request();
  }

  private async applySchedule(): Promise<void> {
    const json = JSON.stringify(this.schedule);
    if (json === this.appliedJson) return;
    // If the replacement fails partway, the next request must repeat it.
    this.appliedJson = null;
    await this.notifications.replaceAll(this.schedule);
    this.appliedJson = json;
  }
}
