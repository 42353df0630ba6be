import type { NotificationScheduler, ScheduledNotification } from '../../src/platform/NotificationScheduler';

export interface FakeNotificationScheduler extends NotificationScheduler {
  isPermitted: boolean;
  schedule: ScheduledNotification[];
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const scheduler: FakeNotificationScheduler = {
    isPermitted: true,
    schedule: [],
    hasPermission: async () => scheduler.isPermitted,
    requestPermission: async () => scheduler.isPermitted,
    async replaceSchedule(notifications) {
      scheduler.schedule = notifications;
    },
  };
  return scheduler;
}
