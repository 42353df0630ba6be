import { useDeferredValue, useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectLastFix } from '../../store/position';
import type { Campsite } from './campsite';
import {
  sortByCreation,
  sortByDistance,
  sortByLastVisit,
  sortByRating,
  type CampsiteSortOrder,
} from './campsiteOrder';
import { selectCampsites, selectVisitsByCampsiteId } from './campsitesSelectors';

/**
 * Sorts in a deferred render instead of a selector, so that the tap or save that caused it paints first.
 * Without a fix, `distance` falls back to `date`.
 */
export function useSortedCampsites(requestedSortOrder: CampsiteSortOrder): readonly Campsite[] {
  const sortOrder = useDeferredValue(requestedSortOrder);
  const campsites = useDeferredValue(useAppSelector(selectCampsites));
  const visitsByCampsiteId = useDeferredValue(useAppSelector(selectVisitsByCampsiteId));
  const fix = useDeferredValue(
    useAppSelector((state) => (requestedSortOrder === 'distance' ? selectLastFix(state) : undefined)),
  );

  const baseOrder = useMemo(
    () => (fix ? sortByDistance(campsites, fix) : sortByCreation(campsites)),
    [campsites, fix],
  );
  return useMemo(() => {
    if (fix) return baseOrder;
    const dateOrder = sortByLastVisit(baseOrder, visitsByCampsiteId);
    return sortOrder === 'rating' ? sortByRating(dateOrder) : dateOrder;
  }, [baseOrder, fix, sortOrder, visitsByCampsiteId]);
}
