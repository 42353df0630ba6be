import type { DeviceLocale } from '../../src/platform/DeviceLocale';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
  distanceUnit: 'mi',
  currencyCode: 'USD',
};

export const METRIC_LOCALE: DeviceLocale = {
  languageTag: 'en-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
  distanceUnit: 'km',
  currencyCode: 'EUR',
};
