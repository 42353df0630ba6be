import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildTask } from '../../../test/builders/buildTask';
import { buildVehicle } from '../../../test/builders/buildVehicle';
import { createFormatter } from '../../lib/formatter';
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

test.each(['', '0', '3651', '1.5', '30 days'])('rejects the interval "%s"', (intervalDays) => {
  expect(submitTask({}, { intervalDays }).error.issues[0].path).toEqual(['intervalDays']);
});

test("does not store a record's date as initialDoneAt", () => {
  const { data } = submitTask({ initialDoneAt: '2027-01-01' }, { name: 'Oil' }, { lastDoneAt: '2027-05-01' });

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
