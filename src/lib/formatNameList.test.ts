import { METRIC_LOCALE } from '../../dev/fakes/locales';
import { formatNameList } from './formatNameList';
import { createFormatter } from './formatter';

test.each([
  [['Rice'], 'Rice'],
  [['Rice', 'Tea'], 'Rice, Tea'],
  [['Rice', 'Tea', 'Oats'], 'Rice, Tea and 1 more'],
])('formats %j with maxNameCount 2 as "%s"', (names, expected) => {
  expect(formatNameList(names, 2, createFormatter(METRIC_LOCALE, '2027-05-14'))).toBe(expected);
});
