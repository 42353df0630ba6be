import { normalizeText } from '../../lib/text';
import type { Amenity, Campsite } from './campsite';
import { findNearestTownName } from './towns/locality';
import type { TownData } from './towns/townGrid';
import type { Visit, VisitsByCampsiteId } from './visit';

export interface CampsiteFilters {
  query: string;
  amenities: Amenity[];
}

export const EMPTY_FILTERS: CampsiteFilters = { query: '', amenities: [] };

/** The result of `getSearchTextWithTown` for each campsite that has been indexed. */
export type SearchIndex = ReadonlyMap<Campsite, string>;

// Rows are immutable, so each text is computed once.
const searchTextCache = new WeakMap<object, string>();
const searchTextWithTownCache = new WeakMap<Campsite, string>();

function getSearchText(row: { name?: string; notes: string | null }): string {
  let searchText = searchTextCache.get(row);
  if (searchText === undefined) {
    searchText = `${normalizeText(row.name ?? '')}\n${normalizeText(row.notes ?? '')}`;
    searchTextCache.set(row, searchText);
  }
  return searchText;
}

/** The first call for a campsite searches the town grid, which is too slow for all of them in one frame. */
export function getSearchTextWithTown(campsite: Campsite, townData: TownData): string {
  let searchText = searchTextWithTownCache.get(campsite);
  if (searchText === undefined) {
    searchText = `${getSearchText(campsite)}\n${normalizeText(findNearestTownName(townData, campsite) ?? '')}`;
    searchTextWithTownCache.set(campsite, searchText);
  }
  return searchText;
}

/**
 * Keeps the campsites that have all `amenities` and every word of `query` in their name, their notes, the
 * notes of a visit or their entry in `searchIndex`. Returns `campsites` itself when no filter is set.
 */
export function filterCampsites(
  campsites: readonly Campsite[],
  visitsByCampsiteId: VisitsByCampsiteId,
  { query, amenities }: CampsiteFilters,
  searchIndex?: SearchIndex,
): readonly Campsite[] {
  let matches = campsites;
  for (const amenity of amenities) matches = matches.filter((campsite) => campsite[amenity]);
  for (const word of normalizeText(query).match(/\S+/g) ?? []) {
    const hasWord = (visit: Visit): boolean => getSearchText(visit).includes(word);
    matches = matches.filter(
      (campsite) =>
        (searchIndex?.get(campsite) ?? getSearchText(campsite)).includes(word) ||
        visitsByCampsiteId.get(campsite.id)?.some(hasWord),
    );
  }
  return matches;
}
