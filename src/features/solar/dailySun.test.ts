import { sumNumbers } from '../../lib/numbers';
import { calculateDailySun, DEFAULT_DAILY_SUN, estimateSunHours } from './dailySun';

// The expected values come from integrating the Haurwitz model by minute with the textbook declination
// (±23.44° at the solstices, 0° at the equinox), without suncalc.
test.each([
  ['northern summer', 40, '2027-06-21', 6.2],
  ['northern winter', 40, '2027-12-21', 1.7],
  ['southern summer', -40, '2027-12-21', 6.2],
  ['southern winter', -40, '2027-06-21', 1.7],
  ['the equator at the equinox', 0, '2027-03-20', 5.4],
  ['polar day', 80, '2027-06-21', 6.3],
  ['northern polar night', 80, '2027-12-21', 0],
  ['southern polar night', -80, '2027-06-21', 0],
])('estimates the sun hours under a mixed sky in %s', (_description, latitude, date, expectedHours) => {
  expect(estimateSunHours(calculateDailySun(latitude, date), 'mixed')).toBe(expectedHours);
});

test.each([
  ['clear', 9.5],
  ['mixed', 7],
  ['overcast', 2.5],
])('scales 10 clear-sky hours by the factor of a %s sky', (skyCondition, expectedHours) => {
  expect(estimateSunHours({ irradiation: [10_000], daylightFractions: [1] }, skyCondition)).toBe(
    expectedHours,
  );
});

test.each([
  [40, '2027-06-21', 15],
  [-40, '2027-06-21', 9.25],
  [80, '2027-06-21', 24],
  [80, '2027-12-21', 0],
])('latitude %d on %s has %d hours of daylight', (latitude, date, expectedHours) => {
  expect(sumNumbers(calculateDailySun(latitude, date).daylightFractions)).toBeCloseTo(expectedHours, 0);
});

test('the default sun is up from 06:00 to 18:00', () => {
  expect(DEFAULT_DAILY_SUN.daylightFractions.join('')).toBe('000000111111111111000000');
});

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'daylight is centered on solar noon with the phone in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    const { daylightFractions } = calculateDailySun(0, '2027-04-15');

    expect(daylightFractions.join('')).toBe('000000111111111111000000');
  },
);
