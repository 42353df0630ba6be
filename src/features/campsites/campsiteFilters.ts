import { normalizeText } from '../../lib/text';
import type { Amenity, Campsite } from './campsite';
import type { VisitsByCampsiteId } from './visit';

export interface CampsiteFilters {
  query: string;
  amenities: Amenity[];
}

export const EMPTY_FILTERS: CampsiteFilters = { query: '', amenities: [] };

/** Rows are immutable, so each is normalized once, at its first search. */
const searchTextCache = new WeakMap<object, string>();

function getSearchText(row: { name?: string; notes: string | null }): string {
  let searchText = searchTextCache.get(row);
  if (searchText === undefined) {
    searchText = `${normalizeText(row.name ?? '')}\n${normalizeText(row.notes ?? '')}`;
    searchTextCache.set(row, searchText);
  }
  return searchText;
}

/**
 * Keeps the campsites that have all `amenities` and every word of `query` in their name, their notes or the
 * notes of a visit. Returns `campsites` itself when no filter is set.
 */
export function filterCampsites(
  campsites: readonly Campsite[],
  visitsByCampsiteId: VisitsByCampsiteId,
  { query, amenities }: CampsiteFilters,
): readonly Campsite[] {
  let matches = campsites;
  for (const amenity of amenities) matches = matches.filter((campsite) => campsite[amenity]);
  for (const word of normalizeText(query).match(/\S+/g) ?? []) {
    const hasWord = (row: { notes: string | null }): boolean => getSearchText(row).includes(word);
    matches = matches.filter(
      (campsite) => hasWord(campsite) || visitsByCampsiteId.get(campsite.id)?.some(hasWord),
    );
  }
  return matches;
}
