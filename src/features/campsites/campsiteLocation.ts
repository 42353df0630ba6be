import { getDistance } from 'geolib';
import { roundToDecimals } from '../../lib/numbers';
import type { LocationFix } from '../../platform/LocationSource';
import type { Campsite } from './campsite';

export type Coordinates = Pick<Campsite, 'lat' | 'lon'>;

const NEARBY_RADIUS_M = 200;
/** No point within NEARBY_RADIUS_M differs by more latitude than this. */
const NEARBY_LATITUDE_SPAN = 0.002;
const MAX_ACCURATE_RADIUS_M = 100;

/** The great-circle distance. */
export function calculateDistanceM(fix: LocationFix, coordinates: Coordinates): number {
  return getDistance(fix, coordinates);
}

/** Returns the nearest campsite within 200 m of `fix`. */
export function findNearbyCampsite(campsites: readonly Campsite[], fix: LocationFix): Campsite | undefined {
  return campsites
    .filter(({ lat }) => Math.abs(lat - fix.latitude) <= NEARBY_LATITUDE_SPAN)
    .map((campsite) => ({ campsite, distanceM: calculateDistanceM(fix, campsite) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
    .sort((left, right) => left.distanceM - right.distanceM)[0]?.campsite;
}

export function isInaccurate(accuracyM: number): boolean {
  return accuracyM > MAX_ACCURATE_RADIUS_M;
}

/** Uses a decimal point and an ASCII minus in every locale, so that other apps can parse the text. */
export function formatCoordinates({ lat, lon }: Coordinates, decimalCount = 5): string {
  return [lat, lon].map((degrees) => roundToDecimals(degrees, decimalCount).toFixed(decimalCount)).join(', ');
}
