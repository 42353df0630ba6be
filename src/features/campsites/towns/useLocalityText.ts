import { useMemo } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import type { LatLon } from '../map/mercator';
import { describeLocality } from './locality';
import { useTownData } from './useTownData';

/** Returns `12 mi NW of Moab, UT` in the user's distance unit, or undefined until the towns have loaded. */
export function useLocalityText({ lat, lon }: LatLon): string | undefined {
  const townData = useTownData();
  const unit = useAppSelector(selectDistanceUnit);
  return useMemo(
    () => townData && describeLocality(townData, { lat, lon }, unit),
    [townData, lat, lon, unit],
  );
}
