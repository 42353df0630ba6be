import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildServiceRecord, buildTask } from '../../../test/builders/buildTask';
import { buildVehicle } from '../../../test/builders/buildVehicle';
import { createFormatter } from '../../lib/formatter';
import { createRecordFormSchema, toRecordFormInput } from './recordForm';
import { createTaskFormSchema, toTaskFormInput } from './taskForm';

const formatter = createFormatter(US_LOCALE, '2027-05-14');

function submitTask(taskFields, edits = {}, contextFields = {}) {
  const values = buildTask(taskFields);
  const context = {
    values,
    spares: [],
    lastDoneAt: values.initialDoneAt,
    vehicles: [buildVehicle()],
    distanceUnit: 'mi',
    ...contextFields,
  };
  return createTaskFormSchema(context, '.').safeParse({ ...toTaskFormInput(context, formatter), ...edits });
}

function submitRecord(recordFields, edits = {}, distanceUnit = 'mi') {
  const record = buildServiceRecord(recordFields);
  const schema = createRecordFormSchema(record, {
    currentDate: '2027-05-14',
    distanceUnit,
    decimalSeparator: '.',
  });
  return schema.safeParse({ ...toRecordFormInput(record, distanceUnit, formatter), ...edits });
}

describe('task form', () => {
  test.each(['', '0', '3651', '1.5', '30 days'])('rejects the interval "%s"', (intervalDays) => {
    expect(submitTask({}, { intervalDays }).error.issues[0].path).toEqual(['intervalDays']);
  });

  test("does not store a record's date as initialDoneAt", () => {
    const { data } = submitTask(
      { initialDoneAt: '2027-01-01' },
      { name: 'Oil' },
      { lastDoneAt: '2027-05-01' },
    );

    expect(data.values.initialDoneAt).toBe('2027-01-01');
  });

  test('stores an edited "Last completed" as initialDoneAt', () => {
    const { data } = submitTask({}, { lastDoneAt: '2027-05-10' }, { lastDoneAt: '2027-05-01' });

    expect(data.values.initialDoneAt).toBe('2027-05-10');
  });

  test('keeps an interval in miles when it is saved unedited in kilometers', () => {
    const { data } = submitTask(
      { vehicleId: 'vehicle-Truck', meterInterval: 5000 },
      {},
      { distanceUnit: 'km' },
    );

    expect(data.values).toMatchObject({ meterInterval: 5000, meterIntervalUnit: 'mi' });
  });
});

describe('record form', () => {
  test('rejects a future date', () => {
    expect(submitRecord({}, { doneAt: '2027-05-15' }).error.issues[0].message).toBe(
      'Pick today or an earlier date',
    );
  });

  test('accepts a stored date that is now in the future', () => {
    expect(submitRecord({ doneAt: '2027-05-15' }, { note: 'Edited' }).success).toBe(true);
  });

  test('stores a blank odometer and cost as null', () => {
    expect(submitRecord({ odometer: 5, cost: 5 }, { odometer: '', cost: ' ' }).data).toMatchObject({
      odometer: null,
      cost: null,
    });
  });

  test('keeps an odometer in miles when it is saved unedited in kilometers', () => {
    expect(submitRecord({ odometer: 43_000 }, {}, 'km').data).toMatchObject({
      odometer: 43_000,
      odometerUnit: 'mi',
    });
  });
});
