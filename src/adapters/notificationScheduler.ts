import type * as NotifyKit from 'react-native-notify-kit';
import type { NotificationScheduler, ScheduledNotification } from '../platform/NotificationScheduler';
import type { PhoneOs } from '../platform/PhoneOs';

/** The iOS limit. Which notifications it drops beyond that is not dependable. */
const MAX_PENDING_COUNT = 64;
const CHANNEL = { id: 'reminders', name: 'Reminders' };

/** On Android the library parses the title and the body as HTML. */
function toNotificationText(text: string, os: PhoneOs): string {
  if (os === 'ios') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

export function createNotificationScheduler(notifyKit: typeof NotifyKit, os: PhoneOs): NotificationScheduler {
  const { default: notifee, AlarmType, AndroidStyle, AuthorizationStatus, TriggerType } = notifyKit;
  let queueTail: Promise<unknown> = Promise.resolve();

  // The library requires a handler. A tap opens the app without one.
  notifee.onBackgroundEvent(() => Promise.resolve());

  function isGranted({ authorizationStatus }: NotifyKit.NotificationSettings): boolean {
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  }

  async function writeSchedule(notifications: ScheduledNotification[]): Promise<void> {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel(CHANNEL);
    const earliestNotifications = [...notifications]
      .sort((left, right) => left.timestamp - right.timestamp)
      .slice(0, MAX_PENDING_COUNT);

    for (const { id, title, body, timestamp } of earliestNotifications) {
      // The library throws on a time that has passed since the caller computed it.
      if (timestamp <= Date.now()) continue;
      const bodyText = toNotificationText(body, os);
      await notifee.createTriggerNotification(
        {
          id,
          title: toNotificationText(title, os),
          body: bodyText,
          android: {
            channelId: CHANNEL.id,
            smallIcon: 'ic_notification',
            color: '#24513A',
            // The default style truncates a body of several lines.
            style: { type: AndroidStyle.BIGTEXT, text: bodyText },
          },
        },
        // The default type is an exact alarm, which needs a permission that the manifest removes.
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  }

  return {
    hasPermission: async () => isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    replaceSchedule(notifications) {
      // Interleaved replacements would leave notifications of the older schedule pending.
      const result = queueTail.then(() => writeSchedule(notifications));
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}
