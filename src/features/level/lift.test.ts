import { US_LOCALE } from '../../../dev/fakes/locales';
import { createFormatter } from '../../lib/formatter';
import { describeLayers, formatLift } from './lift';

const formatter = createFormatter(US_LOCALE, '2027-05-14');

test.each([
  [0.3, 'in', '0\u00A0in'],
  [1.3, 'in', '½\u00A0in'],
  [7.4, 'in', '3\u00A0in'],
  [8.3, 'in', '3¼\u00A0in'],
  [5.19, 'cm', '5\u00A0cm'],
  [5.3, 'cm', '5.5\u00A0cm'],
])('formats %d cm in the unit %s as "%s"', (liftCm, unit, expected) => {
  expect(formatLift(liftCm, unit, formatter)).toBe(expected);
});

test.each([
  [1, 2.54, 'No block'],
  [5.19, 2.54, '2\u00A0blocks high'],
  [5.19, 3.81, '1\u00A0block high'],
])('describes %d cm on blocks of %d cm as "%s"', (liftCm, blockHeightCm, expected) => {
  expect(describeLayers(liftCm, blockHeightCm, formatter)).toBe(expected);
});
