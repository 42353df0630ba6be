import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildServiceRecord } from '../../../test/builders/buildTask';
import { createFormatter } from '../../lib/formatter';
import { createRecordFormSchema, toRecordFormInput } from './recordForm';

const formatter = createFormatter(US_LOCALE, '2027-05-14');

function submitRecord(recordFields, edits = {}, distanceUnit = 'mi') {
  const record = buildServiceRecord(recordFields);
  const schema = createRecordFormSchema(record, {
    currentDate: '2027-05-14',
    distanceUnit,
    decimalSeparator: '.',
  });
  return schema.safeParse({ ...toRecordFormInput(record, distanceUnit, formatter), ...edits });
}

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
