import type { Formatter } from '../../lib/formatter';
import { joinDetails } from '../../lib/text';
import { AMENITIES, AMENITY_LABELS, MAX_RATING, type Campsite } from './campsite';
import { formatCoordinates } from './campsiteLocation';
import { formatNightNumber, type OpenVisitStatus } from './openVisit';
import type { Visit } from './visit';

/** `activeStatus` is the status of the campsite's active visit, if it has one. Null for an unknown duration. */
export function describeVisitDuration(
  visit: Visit,
  activeStatus: OpenVisitStatus | undefined,
  { formatCount }: Formatter,
): string | null {
  if (activeStatus?.visit.id === visit.id) return formatNightNumber(activeStatus);
  if (visit.isOpen) return 'Not ended';
  if (visit.nights === null) return null;
  return visit.nights === 0 ? 'Day visit' : formatCount(visit.nights, 'night');
}

/** Notes and visits are personal, so the text omits them. */
export function createShareText(campsite: Campsite, localityText: string | undefined): string {
  const coordinates = formatCoordinates(campsite);
  const features = joinDetails([
    campsite.rating !== null && `${campsite.rating} of ${MAX_RATING} stars`,
    ...AMENITIES.map((amenity) => campsite[amenity] && AMENITY_LABELS[amenity]),
  ]);
  const mapLink = `https://www.google.com/maps/search/?api=1&query=${coordinates.replace(', ', '%2C')}`;
  return [campsite.name, localityText, coordinates, features, mapLink].filter(Boolean).join('\n');
}
