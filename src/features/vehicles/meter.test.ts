import { calculateCurrentMeter, toDisplayValue } from './meter';
import { getPrecisionError, resolveMeterInput } from './meterInput';

/** Each entry is created one day after the previous one. The list is reversed, as the input is unsorted. */
function buildEntries(entries) {
  return entries
    .map(([kind, value, unit = 'mi'], index) => ({
      id: `entry-${index}`,
      kind,
      value,
      unit,
      createdAt: `2027-05-0${index + 1}T12:00:00.000Z`,
    }))
    .reverse();
}

test.each([
  [
    'the newest absolute reading applies, even when lower',
    [
      ['absolute', 480_010],
      ['absolute', 48_001],
    ],
    48_001,
  ],
  [
    'increments add to the reading before them',
    [
      ['absolute', 1000],
      ['increment', 420],
      ['increment', 80],
    ],
    1500,
  ],
  [
    'an absolute reading replaces earlier increments',
    [
      ['increment', 420],
      ['absolute', 300],
    ],
    300,
  ],
  [
    'increments start from zero',
    [
      ['increment', 420],
      ['increment', 80],
    ],
    500,
  ],
  [
    'a higher service reading raises the meter',
    [
      ['absolute', 1000],
      ['lowerBound', 1200],
    ],
    1200,
  ],
  [
    'a lower service reading does not change the meter',
    [
      ['absolute', 1000],
      ['lowerBound', 900],
    ],
    1000,
  ],
  [
    'kilometers are converted',
    [
      ['absolute', 1000],
      ['increment', 160.9344, 'km'],
    ],
    1100,
  ],
  [
    'hours are ignored by a distance meter',
    [
      ['absolute', 1000],
      ['lowerBound', 2000, 'h'],
    ],
    1000,
  ],
])('%s', (_title, entries, expectedValue) => {
  expect(calculateCurrentMeter(buildEntries(entries), 'mi').value).toBeCloseTo(expectedValue, 6);
});

test('a meter without entries is null, not 0', () => {
  expect(calculateCurrentMeter([], 'mi')).toBeNull();
});

test.each([
  [{ value: 43_000, unit: 'mi' }, 'km', { value: 69_202, unit: 'km' }],
  [{ value: 8000, unit: 'km' }, 'mi', { value: 4971, unit: 'mi' }],
  [{ value: 0.1 + 0.2, unit: 'h' }, 'km', { value: 0.3, unit: 'h' }],
])('displays %j with distanceUnit %s as %j', (meterValue, distanceUnit, expected) => {
  expect(toDisplayValue(meterValue, distanceUnit)).toEqual(expected);
});

test.each([
  [288.5, 'h', undefined],
  [288.55, 'h', 'Use one decimal at most'],
  [48_210, 'mi', undefined],
  [48.21, 'km', 'Enter a whole number'],
])('the precision error of %d %s is %s', (value, unit, expected) => {
  expect(getPrecisionError(value, unit)).toBe(expected);
});

test.each([
  [69_202, { value: 43_000, unit: 'mi' }],
  [69_203, { value: 69_203, unit: 'km' }],
])('an input of %d km over a stored 43,000 mi resolves to %j', (value, expected) => {
  expect(resolveMeterInput({ value, unit: 'km' }, { value: 43_000, unit: 'mi' })).toEqual(expected);
});
