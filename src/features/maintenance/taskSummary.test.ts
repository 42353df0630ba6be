import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildServiceRecord, buildTask } from '../../../test/builders/buildTask';
import { createFormatter } from '../../lib/formatter';
import { previewCompletion, summarizeTask } from './taskSummary';
import { describeBaseline, describeDue, describeRemaining } from './taskText';

const CONTEXT = { currentDate: '2027-05-14', dueSoonDays: 7, distanceUnit: 'mi' };
const METER_TASK_FIELDS = {
  intervalDays: 180,
  meterInterval: 5000,
  initialDoneAt: '2027-05-01',
  initialOdometer: 43_000,
};
const formatter = createFormatter(US_LOCALE, CONTEXT.currentDate);

function buildInputs(taskFields, { records = [], meter, unit = 'mi' } = {}) {
  return {
    task: buildTask(taskFields),
    vehicle: null,
    records: records.map((record) => buildServiceRecord(record)),
    currentMeter: meter === undefined ? null : { value: meter, unit },
  };
}

function getSummary(taskFields, options = {}) {
  return summarizeTask(buildInputs(taskFields, options), { ...CONTEXT, ...options.context });
}

describe('by date', () => {
  test.each([
    ['2027-04-13', 'overdue', '1\u00A0day overdue'],
    ['2027-04-14', 'dueSoon', 'Due today'],
    ['2027-04-21', 'dueSoon', '7\u00A0days left'],
    ['2027-04-22', 'onTrack', '8\u00A0days left'],
  ])('a 30-day task last done on %s is %s: %s', (initialDoneAt, expectedStatus, expectedText) => {
    const summary = getSummary({ initialDoneAt });

    expect([summary.status, describeRemaining(summary, formatter)]).toEqual([expectedStatus, expectedText]);
  });

  test('a task that was never done counts from its creation date', () => {
    const createdAt = new Date('2027-05-01T23:30:00').toISOString();

    expect(getSummary({ createdAt })).toMatchObject({ lastDoneAt: null, dueDate: '2027-05-31' });
  });

  test.each([
    ['2027-03-01', '2027-04-01', '2027-04-01'],
    ['2027-05-01', '2027-04-01', '2027-05-01'],
    [null, '2027-04-01', '2027-04-01'],
  ])('with initialDoneAt %s and a record on %s, lastDoneAt is %s', (initialDoneAt, doneAt, expected) => {
    expect(getSummary({ initialDoneAt }, { records: [{ doneAt }] }).lastDoneAt).toBe(expected);
  });
});

describe('by meter', () => {
  test.each([
    [47_499, 'onTrack', '501\u00A0mi left'],
    [47_500, 'dueSoon', '500\u00A0mi left'],
    [48_000, 'dueSoon', 'Due now'],
    [48_001, 'overdue', '1\u00A0mi overdue'],
  ])('a 5,000 mi task done at 43,000 mi is, at %d mi, %s: %s', (meter, expectedStatus, expectedText) => {
    const summary = getSummary(METER_TASK_FIELDS, { meter });

    expect([summary.status, describeRemaining(summary, formatter)]).toEqual([expectedStatus, expectedText]);
  });

  test('an overdue date takes precedence over a meter that is on track', () => {
    expect(getSummary({ ...METER_TASK_FIELDS, initialDoneAt: '2026-05-01' }, { meter: 43_100 }).status).toBe(
      'overdue',
    );
  });

  test('a task without a baseline has only a date status', () => {
    const summary = getSummary({ ...METER_TASK_FIELDS, initialOdometer: null }, { meter: 99_000 });

    expect(summary).toMatchObject({ meter: null, status: 'onTrack' });
  });

  test('hours reach Due Soon exactly at 90% despite floating-point noise', () => {
    const task = {
      ...METER_TASK_FIELDS,
      meterInterval: 3,
      meterIntervalUnit: 'h',
      initialOdometer: 0.1,
      initialOdometerUnit: 'h',
    };

    expect(getSummary(task, { meter: 2.8, unit: 'h' }).meter).toMatchObject({
      status: 'dueSoon',
      remaining: 0.3,
    });
  });

  test('distanceUnit converts the display and keeps the status', () => {
    const summary = getSummary(METER_TASK_FIELDS, {
      meter: 47_500 * 1.609344,
      unit: 'km',
      context: { distanceUnit: 'km' },
    });

    expect(summary.meter).toMatchObject({
      status: 'dueSoon',
      unit: 'km',
      remaining: 805,
      dueReading: 77_249,
    });
  });

  test.each([
    [
      'the newest record with a reading',
      [{ doneAt: '2027-05-10' }, { doneAt: '2027-05-05', odometer: 44_000 }],
      49_000,
    ],
    ['the initial reading when no record has one', [{ doneAt: '2027-05-10' }], 48_000],
    [
      'a record with a reading even when it is older than initialDoneAt',
      [{ doneAt: '2026-11-01', odometer: 38_000 }],
      43_000,
    ],
    ['never a record in hours for an interval in miles', [{ odometer: 150, odometerUnit: 'h' }], 48_000],
  ])('the baseline is %s', (_title, records, expectedDueReading) => {
    expect(getSummary(METER_TASK_FIELDS, { records, meter: 45_000 }).meter.dueReading).toBe(
      expectedDueReading,
    );
  });

  test.each([
    [[], 'mi', 'Counting from 43,000\u00A0mi, the starting reading'],
    [
      [{ doneAt: '2027-05-05', odometer: 44_000 }],
      'km',
      'Counting from 70,811\u00A0km, the service on May 5',
    ],
  ])('with the records %j in %s the baseline text is "%s"', (records, distanceUnit, expectedText) => {
    const { baseline } = getSummary(METER_TASK_FIELDS, { records, meter: 45_000 }).meter;

    expect(describeBaseline(baseline, distanceUnit, formatter)).toBe(expectedText);
  });

  test('the due text names the reading when the meter is more urgent', () => {
    expect(describeDue(getSummary(METER_TASK_FIELDS, { meter: 47_600 }), formatter)).toBe(
      'due at 48,000\u00A0mi or Oct 28',
    );
  });
});

test('the preview of a backdated completion keeps the due date of a newer record', () => {
  const inputs = buildInputs({}, { records: [{ doneAt: '2027-05-10' }] });

  const preview = previewCompletion(inputs, buildServiceRecord({ doneAt: '2027-05-02' }), CONTEXT);

  expect(preview.dueDate).toBe('2027-06-09');
});
