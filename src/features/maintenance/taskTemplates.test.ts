import { buildVehicle } from '../../../test/builders/buildVehicle';
import { listTemplateTasks } from './taskTemplates';

test.each([
  ['towVehicle', 'distance', 'mi', 'Oil and filter', [180, 5000, 'mi']],
  ['van', 'distance', 'km', 'Oil and filter', [180, 8000, 'km']],
  ['fifthWheel', 'distance', 'mi', 'Repack wheel bearings', [365, 12_000, 'mi']],
  ['generator', 'hours', 'km', 'Oil and filter', [365, 150, 'h']],
  ['motorhome', 'hours', 'mi', 'Oil and filter', [180, null, 'mi']],
])(
  'a %s with a %s meter in %s gets "%s" with intervals %j',
  (type, meterType, distanceUnit, name, expected) => {
    const task = listTemplateTasks(buildVehicle({ type, meterType }), distanceUnit).find(
      (template) => template.name === name,
    );

    expect([task.intervalDays, task.meterInterval, task.meterIntervalUnit]).toEqual(expected);
  },
);

test('a trailer gets no engine tasks', () => {
  const names = listTemplateTasks(buildVehicle({ type: 'travelTrailer' }), 'mi').map(({ name }) => name);

  expect(names).not.toContain('Oil and filter');
});
