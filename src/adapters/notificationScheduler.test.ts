import { createNotificationScheduler } from './notificationScheduler';

const HOUR_MS = 3_600_000;

function createScheduler(os, authorizationStatus = 1) {
  const pending = [];
  const notifyKit = {
    AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
    AndroidStyle: { BIGTEXT: 1 },
    AuthorizationStatus: { AUTHORIZED: 1 },
    TriggerType: { TIMESTAMP: 0 },
    default: {
      onBackgroundEvent: () => undefined,
      createChannel: async () => undefined,
      getNotificationSettings: async () => ({ authorizationStatus }),
      cancelTriggerNotifications: async () => pending.splice(0),
      createTriggerNotification: async (notification, trigger) => pending.push({ ...notification, trigger }),
    },
  };
  return { pending, scheduler: createNotificationScheduler(notifyKit, os) };
}

function buildNotification(hoursAhead, body = 'Oil change is due') {
  return { id: `in${hoursAhead}h`, title: 'Service', body, timestamp: Date.now() + hoursAhead * HOUR_MS };
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('maps authorizationStatus %d to hasPermission %s', async (authorizationStatus, expected) => {
    expect(await createScheduler(os, authorizationStatus).scheduler.hasPermission()).toBe(expected);
  });

  test('schedules an inexact alarm', async () => {
    const { pending, scheduler } = createScheduler(os);

    await scheduler.replaceSchedule([buildNotification(1)]);

    expect(pending[0].trigger.alarmManager).toEqual({ type: 1 });
  });

  test('keeps only the later of two concurrent schedules', async () => {
    const { pending, scheduler } = createScheduler(os);

    scheduler.replaceSchedule([buildNotification(1), buildNotification(2)]);
    await scheduler.replaceSchedule([buildNotification(3)]);

    expect(pending.map(({ id }) => id)).toEqual(['in3h']);
  });

  test('skips a notification whose time has passed', async () => {
    const { pending, scheduler } = createScheduler(os);

    await scheduler.replaceSchedule([buildNotification(-1), buildNotification(1)]);

    expect(pending.map(({ id }) => id)).toEqual(['in1h']);
  });

  test('keeps the 64 earliest notifications', async () => {
    const { pending, scheduler } = createScheduler(os);

    await scheduler.replaceSchedule(Array.from({ length: 70 }, (_, index) => buildNotification(70 - index)));

    expect([pending.length, pending.at(-1).id]).toEqual([64, 'in64h']);
  });
});

test.each([
  ['android', 'Tires &lt;b>50 psi &amp; lugs'],
  ['ios', 'Tires <b>50 psi & lugs'],
])('keeps markup characters as text on %s', async (os, expectedBody) => {
  const { pending, scheduler } = createScheduler(os);

  await scheduler.replaceSchedule([buildNotification(1, 'Tires <b>50 psi & lugs')]);

  expect(pending[0].body).toBe(expectedBody);
});

test('expands a body of several lines on Android', async () => {
  const { pending, scheduler } = createScheduler('android');

  await scheduler.replaceSchedule([buildNotification(1, 'Oil change: due\nRoof seals: due')]);

  expect(pending[0].android.style).toEqual({ type: 1, text: 'Oil change: due<br>Roof seals: due' });
});
