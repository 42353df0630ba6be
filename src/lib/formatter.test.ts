import { METRIC_LOCALE, US_LOCALE } from '../../dev/fakes/locales';
import { createFormatter } from './formatter';
import { parseDecimal } from './parseDecimal';

const us = createFormatter(US_LOCALE, '2027-05-14');
const metric = createFormatter(METRIC_LOCALE, '2027-05-14');

test.each([
  [48210.5, '48,210.5', '48.210,5'],
  [-1180, '−1,180', '−1.180'],
  [0.1 + 0.2, '0.3', '0,3'],
])('formats %d with the separators of the locale', (value, expectedUs, expectedMetric) => {
  expect([us.formatNumber(value), metric.formatNumber(value)]).toEqual([expectedUs, expectedMetric]);
});

test('never formats a negative zero', () => {
  expect(us.formatFixed(-0.04, 1)).toBe('0.0');
});

test.each([48.21, 1.234, 48210, 0.125, 0.0000001])(
  'formatInput(%d) parses back to the same value',
  (value) => {
    expect(parseDecimal(metric.formatInput(value), ',')).toBe(value);
  },
);

test.each([
  [30, 'mi', '98\u00A0ft'],
  [11909, 'mi', '7.4\u00A0mi'],
  [159325, 'mi', '99\u00A0mi'],
  [420, 'km', '420\u00A0m'],
  [1500, 'km', '1.5\u00A0km'],
])('formats %d m in %s as %s', (meters, unit, expected) => {
  expect(us.formatDistance(meters, unit)).toBe(expected);
});

test.each([
  ['2027-05-09', 'May 9'],
  ['2026-05-09', 'May 9, 2026'],
])('formats %s as %s in UTC−10', (date, expected) => {
  setTimeZone('Pacific/Honolulu');

  expect(us.formatDate(date)).toBe(expected);
});

test('joins a time and its day period with a no-break space', () => {
  expect(us.formatTime('2027-05-14T09:14')).toBe('9:14\u00A0AM');
});

test('formats a time in the time zone that applies at the call', () => {
  setTimeZone('America/Denver');
  metric.formatTime('2027-05-14T18:00:00Z');
  setTimeZone('America/Los_Angeles');

  expect(metric.formatTime('2027-05-14T18:00:00Z')).toBe('11:00');
});

test.each([
  [20_000, '1\u00A0min'],
  [13 * 3_600_000, '13\u00A0h'],
  [75 * 3_600_000, '3\u00A0days'],
])('formats an age of %d ms as %s', (durationMs, expected) => {
  expect(us.formatAge(durationMs)).toBe(expected);
});

test('formats an amount with the separators of the phone', () => {
  expect(metric.formatCurrency(1264.5)).toMatch('1.264,50');
});
