export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Delivery time in milliseconds since the Unix epoch; must be in the future. */
  timestamp: number;
}

export interface NotificationScheduler {
  /** Never shows a permission prompt. */
  hasPermission(): Promise<boolean>;
  /** Resolves with true when permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Cancels all pending notifications and schedules `notifications`, of which iOS keeps at most 64. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
}
