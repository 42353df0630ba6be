import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildTask } from '../../../test/builders/buildTask';
import { buildVehicle } from '../../../test/builders/buildVehicle';
import { createFormatter } from '../../lib/formatter';
import { planReminders } from './reminders';
import { summarizeTask } from './taskSummary';

const CURRENT_DATE = '2027-05-14';

function planTaskReminders(tasks, { time = '12:00', dueSoonDays = 7, meter, meterUpdatedAt } = {}) {
  const vehicle = meter === undefined ? null : buildVehicle();
  const summaries = tasks.map((fields) =>
    summarizeTask(
      {
        task: buildTask(fields),
        vehicle,
        records: [],
        currentMeter: vehicle && { value: meter, unit: 'mi' },
      },
      { currentDate: CURRENT_DATE, dueSoonDays, distanceUnit: 'mi' },
    ),
  );
  const meterUpdateTimes = new Map(vehicle ? [[vehicle.id, new Date(meterUpdatedAt).toISOString()]] : []);
  return planReminders(
    { summaries, dueSoonDays, meterUpdateTimes },
    new Date(`${CURRENT_DATE}T${time}`),
    createFormatter(US_LOCALE, CURRENT_DATE),
  );
}

test('plans 9:00 on the first Due Soon day and on the due date', () => {
  expect(planTaskReminders([{ initialDoneAt: CURRENT_DATE }])).toMatchObject([
    { timestamp: new Date('2027-06-06T09:00').getTime(), body: 'Oil change: due in 7\u00A0days' },
    { timestamp: new Date('2027-06-13T09:00').getTime(), body: 'Oil change: due today' },
  ]);
});

test('merges the events of one date into one notification', () => {
  const reminders = planTaskReminders([
    { name: 'Tires', initialDoneAt: '2027-04-20' },
    { name: 'Seals', initialDoneAt: '2027-04-27' },
  ]);

  expect(reminders[0]).toMatchObject({
    title: '2 tasks need attention',
    body: 'Tires: due today\nSeals: due in 7\u00A0days',
  });
});

test.each([
  ['08:59', 1],
  ['09:00', 0],
])('at %s a task that is due on the current date has %d reminders', (time, expectedCount) => {
  expect(planTaskReminders([{ initialDoneAt: '2027-04-14' }], { time })).toHaveLength(expectedCount);
});

test('a Due Soon window of 0 days gives one reminder', () => {
  expect(planTaskReminders([{ initialDoneAt: CURRENT_DATE }], { dueSoonDays: 0 })).toMatchObject([
    { body: 'Oil change: due today' },
  ]);
});

test('keeps the 60 soonest dates', () => {
  const tasks = Array.from({ length: 100 }, (_, index) => ({
    intervalDays: 100 - index,
    initialDoneAt: CURRENT_DATE,
  }));

  const reminders = planTaskReminders(tasks, { dueSoonDays: 0 });

  expect([reminders.length, reminders.at(-1).id]).toEqual([60, 'maintenance-2027-07-13']);
});

test.each([
  ['2027-05-14T11:00', { id: 'maintenance-2027-05-15', body: 'Oil change (Truck): 400\u00A0mi left' }],
  ['2027-05-13T11:00', { id: 'maintenance-2027-06-06' }],
])('after a Due Soon reading at %s the next reminder is %j', (meterUpdatedAt, expected) => {
  const task = { initialDoneAt: CURRENT_DATE, meterInterval: 5000, initialOdometer: 43_000 };

  expect(planTaskReminders([task], { meter: 47_600, meterUpdatedAt })[0]).toMatchObject(expected);
});
