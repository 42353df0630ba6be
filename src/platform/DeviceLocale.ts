export interface DeviceLocale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  distanceUnit: 'km' | 'mi';
  /** ISO 4217 code, such as `USD`. */
  currencyCode: string;
}
