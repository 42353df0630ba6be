import { groupBy } from '../../lib/collections';
import { compareStrings } from '../../lib/text';
import type { LocationFix } from '../../platform/LocationSource';
import type { Campsite } from './campsite';
import { calculateDistanceM } from './campsiteLocation';
import type { VisitsByCampsiteId } from './visit';

export type CampsiteSortOrder = 'date' | 'rating' | 'distance';

/** Newest first. The campsites of one import share a timestamp and are ordered by name. */
export function sortByCreation(campsites: readonly Campsite[]): Campsite[] {
  return [...campsites].sort(
    (left, right) => compareStrings(right.createdAt, left.createdAt) || compareStrings(left.name, right.name),
  );
}

/** Latest visit first. Campsites without a visit follow in their input order. */
export function sortByLastVisit(
  campsites: readonly Campsite[],
  visitsByCampsiteId: VisitsByCampsiteId,
): Campsite[] {
  const visitedCampsites = campsites
    .filter(({ id }) => visitsByCampsiteId.has(id))
    .map((campsite) => ({ campsite, date: visitsByCampsiteId.get(campsite.id)![0]!.date }))
    .sort((left, right) => compareStrings(right.date, left.date))
    .map(({ campsite }) => campsite);
  return visitedCampsites.concat(campsites.filter(({ id }) => !visitsByCampsiteId.has(id)));
}

/** Highest first and unrated last. Equal ratings keep their input order. */
export function sortByRating(campsites: readonly Campsite[]): Campsite[] {
  return [...groupBy(campsites, (campsite) => campsite.rating ?? 0)]
    .sort(([leftRating], [rightRating]) => rightRating - leftRating)
    .flatMap(([, group]) => group);
}

export function sortByDistance(campsites: readonly Campsite[], fix: LocationFix): Campsite[] {
  return campsites
    .map((campsite) => ({ campsite, distanceM: calculateDistanceM(fix, campsite) }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ campsite }) => campsite);
}
