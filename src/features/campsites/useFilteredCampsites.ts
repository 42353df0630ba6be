import { useDeferredValue, useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { Campsite } from './campsite';
import { filterCampsites } from './campsiteFilters';
import { selectVisitsByCampsiteId } from './campsitesSelectors';
import { selectCampsiteFilters } from './campsitesSlice';
import { useSearchIndex } from './useSearchIndex';

/** Applies the Camp Log's filters in a deferred render, so that a keystroke or a chip paints first. */
export function useFilteredCampsites(campsites: readonly Campsite[]): readonly Campsite[] {
  const filters = useDeferredValue(useAppSelector(selectCampsiteFilters));
  const visitsByCampsiteId = useDeferredValue(useAppSelector(selectVisitsByCampsiteId));
  const latestIndex = useSearchIndex();
  // Without a query, a new index must not replace the result, which would render the list and the map again.
  const searchIndex = filters.query === '' ? undefined : latestIndex;
  return useMemo(
    () => filterCampsites(campsites, visitsByCampsiteId, filters, searchIndex),
    [campsites, visitsByCampsiteId, filters, searchIndex],
  );
}
