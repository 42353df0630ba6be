import { readDeviceLocale } from './deviceLocale';

test.each([
  ['US', false, 'mi'],
  ['GB', true, 'mi'],
  ['CA', true, 'km'],
])('maps country %s with usesMetricSystem %s to %s', (country, usesMetricSystem, expectedUnit) => {
  const localize = {
    getCountry: () => country,
    getCurrencies: () => [],
    getLocales: () => [{ languageTag: `en-${country}` }],
    getNumberFormatSettings: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
    uses24HourClock: () => false,
    usesMetricSystem: () => usesMetricSystem,
  };

  expect(readDeviceLocale(localize).distanceUnit).toBe(expectedUnit);
});
