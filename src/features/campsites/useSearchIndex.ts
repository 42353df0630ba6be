import { startTransition, useEffect, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { Campsite } from './campsite';
import { getSearchTextWithTown, type SearchIndex } from './campsiteFilters';
import { selectCampsites } from './campsitesSelectors';
import { useTownData } from './towns/useTownData';

/** The longest time by which indexing delays a tap or a keystroke. */
const TIME_SLICE_MS = 4;

/** Lets a screen that opens during a search start with the index of the screen below it. */
const indexCache = new WeakMap<readonly Campsite[], SearchIndex>();

/** Indexes all campsites in time slices. Returns the previous index, if any, until the next is complete. */
export function useSearchIndex(): SearchIndex | undefined {
  const campsites = useAppSelector(selectCampsites);
  const townData = useTownData();
  const [searchIndex, setSearchIndex] = useState(() => indexCache.get(campsites));

  useEffect(() => {
    if (!townData) return undefined;
    const nextIndex = new Map<Campsite, string>();
    const indexNextSlice = (): void => {
      const endTime = Date.now() + TIME_SLICE_MS;
      while (nextIndex.size < campsites.length && Date.now() < endTime) {
        const campsite = campsites[nextIndex.size]!;
        nextIndex.set(campsite, getSearchTextWithTown(campsite, townData));
      }
      if (nextIndex.size < campsites.length) {
        timeoutId = setTimeout(indexNextSlice, 0);
        return;
      }
      const completeIndex = indexCache.get(campsites) ?? nextIndex;
      indexCache.set(campsites, completeIndex);
      startTransition(() => setSearchIndex(completeIndex));
    };
    let timeoutId = setTimeout(indexNextSlice, 0);
    return () => clearTimeout(timeoutId);
  }, [campsites, townData]);

  return searchIndex;
}
