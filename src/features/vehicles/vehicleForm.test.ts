import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildVehicle } from '../../../test/builders/buildVehicle';
import { createFormatter } from '../../lib/formatter';
import { createVehicleFormSchema, toVehicleFormInput } from './vehicleForm';

const formatter = createFormatter(US_LOCALE, '2027-05-14');

function submitForm(vehicle, distanceUnit, edits = {}) {
  const input = { ...toVehicleFormInput(vehicle, distanceUnit, formatter), ...edits };
  return createVehicleFormSchema(vehicle, distanceUnit, '.').safeParse(input);
}

test.each([
  ['mi', '78', 198.12],
  ['km', '198', 198],
  ['mi', '', null],
])(
  'with distanceUnit %s, a track width of "%s" is stored as %s cm',
  (distanceUnit, trackWidth, expectedCm) => {
    expect(submitForm(buildVehicle(), distanceUnit, { trackWidth }).data.values.trackWidthCm).toBe(
      expectedCm,
    );
  },
);

test.each([
  ['mi', 200],
  ['mi', 400],
  ['km', 198.4375],
])('saving unedited with distanceUnit %s keeps %d cm', (distanceUnit, trackWidthCm) => {
  expect(submitForm(buildVehicle({ trackWidthCm }), distanceUnit).data.values.trackWidthCm).toBe(
    trackWidthCm,
  );
});

test.each([
  ['mi', '6.5'],
  ['km', '1.98'],
  ['mi', '158'],
])('with distanceUnit %s, a track width of "%s" is rejected', (distanceUnit, trackWidth) => {
  expect(submitForm(buildVehicle(), distanceUnit, { trackWidth }).error.issues[0].path).toEqual([
    'trackWidth',
  ]);
});

test('the first reading of an hour meter is in hours', () => {
  const { data } = submitForm(buildVehicle(), 'km', { meterType: 'hours', reading: '288.5' });

  expect(data.reading).toEqual({ value: 288.5, unit: 'h' });
});
