import { localDateSchema } from './fieldSchemas';
import { addDays, calculateMsUntilMidnight, countDaysBetween, toLocalDate } from './localDate';

const MS_PER_HOUR = 3_600_000;

test.each([
  ['Pacific/Honolulu', '2027-05-14T00:30:00-10:00'],
  ['Pacific/Honolulu', '2027-05-14T23:30:00-10:00'],
  ['Pacific/Tongatapu', '2027-05-14T00:30:00+13:00'],
  ['Pacific/Tongatapu', '2027-05-14T23:30:00+13:00'],
])('toLocalDate in %s keeps %s on its local day', (timeZone, timestamp) => {
  setTimeZone(timeZone);

  expect(toLocalDate(timestamp)).toBe('2027-05-14');
});

describe.each(['Pacific/Honolulu', 'Pacific/Tongatapu', 'America/Denver', 'America/Santiago'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    const INTERVALS = [
      ['2027-03-13', 2, '2027-03-15'],
      ['2027-11-06', 2, '2027-11-08'],
      ['2027-09-04', 1, '2027-09-05'],
      ['2028-02-28', 2, '2028-03-01'],
      ['2027-01-10', -40, '2026-12-01'],
      ['2027-01-10', 3650, '2037-01-07'],
    ];

    test.each(INTERVALS)('addDays(%s, %d) is %s', (startDate, dayCount, expected) => {
      expect(addDays(startDate, dayCount)).toBe(expected);
    });

    test.each(INTERVALS)('countDaysBetween from %s is %d to %s', (startDate, expected, endDate) => {
      expect(countDaysBetween(startDate, endDate)).toBe(expected);
    });
  },
);

test.each([
  ['2027-05-14T23:30:00-06:00', 0.5],
  ['2027-05-14T00:30:00-06:00', 23.5],
  ['2027-03-14T00:30:00-07:00', 22.5],
  ['2027-11-07T00:30:00-06:00', 24.5],
])('midnight in Denver after %s is %d hours away', (timestamp, expectedHours) => {
  setTimeZone('America/Denver');

  expect(calculateMsUntilMidnight(new Date(timestamp)) / MS_PER_HOUR).toBe(expectedHours);
});

test.each(['2027-02-31', '2027-02-29', '2027-13-01', '1/10/2027'])('localDateSchema rejects %s', (text) => {
  expect(localDateSchema.safeParse(text).success).toBe(false);
});
