import { buildTrip } from '../../../test/builders/buildTrip';
import { buildMeterReading } from '../../../test/builders/buildVehicle';
import { calculateLoggedDistance } from './loggedDistance';

const buildReading = (date, value) => buildMeterReading({ date, value });
const buildIncrement = (date, value) => buildMeterReading({ date, value, kind: 'increment' });

// The departure date is 2027-05-20.
test.each([
  ['no entries', [], 0],
  [
    'a reading on the day before the departure',
    [buildReading('2027-05-19', 1000), buildReading('2027-05-21', 1300)],
    300,
  ],
  [
    'an older reading, whose rise includes earlier driving',
    [buildReading('2027-05-18', 1000), buildReading('2027-05-21', 1300)],
    0,
  ],
  ['two readings during the trip', [buildReading('2027-05-21', 1300), buildReading('2027-05-22', 1450)], 150],
  [
    'increments before and after the departure',
    [buildIncrement('2027-05-19', 80), buildIncrement('2027-05-20', 200)],
    200,
  ],
  ['a reading below the first one', [buildReading('2027-05-20', 1300), buildReading('2027-05-21', 130)], 0],
])('calculates the logged distance from %s', (_description, meterLog, expectedDistance) => {
  expect(calculateLoggedDistance(buildTrip(), meterLog)).toBe(expectedDistance);
});
