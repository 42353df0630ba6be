import type { GeoNamesRecord } from './geoNames';

/** Postal abbreviations by country code and GeoNames admin1 code. The US admin1 codes are postal already. */
const STATE_ABBREVIATIONS: Record<string, string> = {
  'AU.01': 'ACT',
  'AU.02': 'NSW',
  'AU.03': 'NT',
  'AU.04': 'QLD',
  'AU.05': 'SA',
  'AU.06': 'TAS',
  'AU.07': 'VIC',
  'AU.08': 'WA',
  'CA.01': 'AB',
  'CA.02': 'BC',
  'CA.03': 'MB',
  'CA.04': 'NB',
  'CA.05': 'NL',
  'CA.07': 'NS',
  'CA.08': 'ON',
  'CA.09': 'PE',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.13': 'NT',
  'CA.14': 'NU',
};

const countryNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });

/** The state's abbreviation in the US, Canada and Australia, and the country's name elsewhere. */
export function getRegionName({ countryCode, admin1Code }: GeoNamesRecord): string {
  if (countryCode === 'US') return admin1Code;
  return STATE_ABBREVIATIONS[`${countryCode}.${admin1Code}`] ?? countryNames.of(countryCode) ?? countryCode;
}
