import type * as Localize from 'react-native-localize';
import type { DeviceLocale } from '../platform/DeviceLocale';

export function readDeviceLocale(localize: typeof Localize): DeviceLocale {
  // The United Kingdom is metric, but its road signs and odometers show miles.
  const usesMiles = !localize.usesMetricSystem() || localize.getCountry() === 'GB';
  return {
    ...localize.getNumberFormatSettings(),
    languageTag: localize.getLocales()[0]?.languageTag ?? 'en-US',
    uses24HourClock: localize.uses24HourClock(),
    distanceUnit: usesMiles ? 'mi' : 'km',
    currencyCode: localize.getCurrencies()[0] ?? 'USD',
  };
}
