import { useAppSelector } from '../../store/hooks';
import { selectLastFix } from '../../store/position';
import { useFormatter } from '../../ui/useFormatter';
import { selectDistanceUnit } from '../settings/settingsSelectors';
import { calculateDistanceM, type Coordinates } from './campsiteLocation';

/** Returns a function that formats meters in the unit of the settings. */
export function useDistanceFormat(): (meters: number) => string {
  const { formatDistance } = useFormatter();
  const distanceUnit = useAppSelector(selectDistanceUnit);
  return (meters) => formatDistance(meters, distanceUnit);
}

/** The distance from the last fix, or undefined without one. */
export function useDistanceText(coordinates: Coordinates): string | undefined {
  const formatMeters = useDistanceFormat();
  const fix = useAppSelector(selectLastFix);
  return fix && formatMeters(calculateDistanceM(fix, coordinates));
}
