import { US_LOCALE } from '../../../dev/fakes/locales';
import { createFormatter } from '../../lib/formatter';
import { describeDaylight } from './daylight';

/** The US Naval Observatory gives a sunset at 00:08 and a sunrise at 10:33 UTC on 2019-05-15. */
const FLORIDA = { latitude: 29, longitude: -81 };
const SVALBARD = { latitude: 78.2, longitude: 15.6 };
/** Formats in UTC, so that the expected text does not depend on the machine's time zone. */
const formatter = {
  ...createFormatter(US_LOCALE, '2027-05-14'),
  formatTime: (timestamp) => new Date(timestamp).toISOString().slice(11, 16),
};

test.each([
  ['2019-05-14T21:58Z', FLORIDA, 'Sunset 00:08\u00A0· 2\u00A0h 10\u00A0min of light left'],
  ['2019-05-14T23:41Z', FLORIDA, 'Sunset 00:08\u00A0· 27\u00A0min of light left'],
  ['2019-05-15T02:33Z', FLORIDA, 'Sunrise 10:33\u00A0· in 8\u00A0h'],
  ['2019-05-15T09:17Z', FLORIDA, 'Sunrise 10:33\u00A0· in 1\u00A0h 16\u00A0min'],
  ['2027-06-21T12:00Z', SVALBARD, 'Midnight sun\u00A0· no sunset'],
  ['2027-12-21T12:00Z', SVALBARD, 'Polar night\u00A0· no sunrise'],
])('at %s and %j says "%s"', (instant, position, expected) => {
  expect(describeDaylight(Date.parse(instant), position, formatter)).toBe(expected);
});
