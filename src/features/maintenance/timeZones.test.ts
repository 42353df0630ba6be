import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildTask } from '../../../test/builders/buildTask';
import { createTestStore } from '../../../test/support/createTestStore';
import { createFormatter } from '../../lib/formatter';
import { addTasks } from './maintenanceCommands';
import { selectTaskSummaries } from './maintenanceSelectors';
import { planReminders } from './reminders';
import { NEW_TASK_VALUES } from './task';

const formatter = createFormatter(US_LOCALE, '2027-05-14');

/** Starts the store at the ISO 8601 `timestamp`, with a 30-day task when `lastDoneAt` is given. */
async function createStoreAt(timeZone, timestamp, lastDoneAt = null) {
  setTimeZone(timeZone);
  const maintenanceTasks = lastDoneAt ? [buildTask({ initialDoneAt: lastDoneAt })] : [];
  const { store } = await createTestStore({ maintenanceTasks }, ({ clock }) => clock.setNow(timestamp));
  return store;
}

async function listReminderTimes(timeZone, timestamp, lastDoneAt) {
  const store = await createStoreAt(timeZone, timestamp, lastDoneAt);
  const inputs = {
    summaries: selectTaskSummaries(store.getState()),
    dueSoonDays: 7,
    meterUpdateTimes: new Map(),
  };
  return planReminders(inputs, new Date(timestamp), formatter).map((reminder) => reminder.timestamp);
}

describe.each([
  ['Pacific/Honolulu', '2027-05-14T00:30-10:00'],
  ['Pacific/Honolulu', '2027-05-14T23:30-10:00'],
  ['Pacific/Tongatapu', '2027-05-14T00:30+13:00'],
  ['Pacific/Tongatapu', '2027-05-14T23:30+13:00'],
])('in %s at %s', (timeZone, timestamp) => {
  test.each([
    ['2027-04-13', -1, 'overdue'],
    ['2027-04-14', 0, 'dueSoon'],
    ['2027-04-21', 7, 'dueSoon'],
    ['2027-04-22', 8, 'onTrack'],
  ])(
    'a 30-day task last done on %s has %d days remaining and is %s',
    async (lastDoneAt, daysRemaining, status) => {
      const store = await createStoreAt(timeZone, timestamp, lastDoneAt);

      expect(selectTaskSummaries(store.getState())).toMatchObject([{ daysRemaining, status }]);
    },
  );

  test('a new task that was never done counts from the local date', async () => {
    const store = await createStoreAt(timeZone, timestamp);

    await store.dispatch(addTasks([{ values: { ...NEW_TASK_VALUES, name: 'Seals', intervalDays: 30 } }]));

    expect(selectTaskSummaries(store.getState())).toMatchObject([
      { dueDate: '2027-06-13', daysRemaining: 30 },
    ]);
  });
});

// Denver's clocks change on 2027-03-14 and 2027-11-07. Santiago's skip from 0:00 to 1:00 on 2027-09-05.
test.each([
  ['America/Denver', '2027-03-13T23:30-07:00', '2027-02-13', '2027-03-15', 2],
  ['America/Denver', '2027-03-14T00:30-07:00', '2027-02-13', '2027-03-15', 1],
  ['America/Denver', '2027-03-14T23:30-06:00', '2027-02-13', '2027-03-15', 1],
  ['America/Denver', '2027-03-15T00:30-06:00', '2027-02-12', '2027-03-14', -1],
  ['America/Denver', '2027-11-07T00:30-06:00', '2027-10-09', '2027-11-08', 1],
  ['America/Denver', '2027-11-07T23:30-07:00', '2027-10-08', '2027-11-07', 0],
  ['America/Denver', '2027-11-08T00:30-07:00', '2027-10-08', '2027-11-07', -1],
  ['America/Santiago', '2027-09-04T23:30-04:00', '2027-08-06', '2027-09-05', 1],
])(
  'across daylight saving in %s at %s, a 30-day task last done on %s is due on %s, in %d days',
  async (timeZone, timestamp, lastDoneAt, dueDate, daysRemaining) => {
    const store = await createStoreAt(timeZone, timestamp, lastDoneAt);

    expect(selectTaskSummaries(store.getState())).toMatchObject([{ dueDate, daysRemaining }]);
  },
);

test.each([
  [
    'Pacific/Honolulu',
    '2027-05-14T00:30-10:00',
    '2027-04-21',
    ['2027-05-14T09:00-10:00', '2027-05-21T09:00-10:00'],
  ],
  ['Pacific/Honolulu', '2027-05-14T23:30-10:00', '2027-04-21', ['2027-05-21T09:00-10:00']],
  [
    'Pacific/Tongatapu',
    '2027-05-14T00:30+13:00',
    '2027-04-21',
    ['2027-05-14T09:00+13:00', '2027-05-21T09:00+13:00'],
  ],
  ['Pacific/Tongatapu', '2027-05-14T23:30+13:00', '2027-04-21', ['2027-05-21T09:00+13:00']],
  [
    'America/Denver',
    '2027-03-07T00:30-07:00',
    '2027-02-12',
    ['2027-03-07T09:00-07:00', '2027-03-14T09:00-06:00'],
  ],
  ['America/Denver', '2027-03-13T23:30-07:00', '2027-02-12', ['2027-03-14T09:00-06:00']],
  [
    'America/Denver',
    '2027-10-31T00:30-06:00',
    '2027-10-08',
    ['2027-10-31T09:00-06:00', '2027-11-07T09:00-07:00'],
  ],
  ['America/Denver', '2027-11-07T00:30-06:00', '2027-10-08', ['2027-11-07T09:00-07:00']],
  ['America/Santiago', '2027-09-04T23:30-04:00', '2027-08-06', ['2027-09-05T09:00-03:00']],
])(
  'in %s at %s, a 30-day task last done on %s has reminders at %j',
  async (timeZone, timestamp, lastDoneAt, expectedTimes) => {
    expect(await listReminderTimes(timeZone, timestamp, lastDoneAt)).toEqual(expectedTimes.map(Date.parse));
  },
);
