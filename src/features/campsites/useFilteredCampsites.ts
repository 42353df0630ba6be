import { useDeferredValue, useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { Campsite } from './campsite';
import { filterCampsites } from './campsiteFilters';
import { selectVisitsByCampsiteId } from './campsitesSelectors';
import { selectCampsiteFilters } from './campsitesSlice';

/** Applies the Camp Log's filters in a deferred render, so that a keystroke or a chip paints first. */
export function useFilteredCampsites(campsites: readonly Campsite[]): readonly Campsite[] {
  const filters = useDeferredValue(useAppSelector(selectCampsiteFilters));
  const visitsByCampsiteId = useDeferredValue(useAppSelector(selectVisitsByCampsiteId));
  return useMemo(
    () => filterCampsites(campsites, visitsByCampsiteId, filters),
    [campsites, visitsByCampsiteId, filters],
  );
}
