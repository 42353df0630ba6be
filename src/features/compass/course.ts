import { getGreatCircleBearing } from 'geolib';
import type { LocationFix } from '../../platform/LocationSource';
import { calculateDistanceM, type Coordinates } from '../campsites/campsiteLocation';

/** A phone's GPS gives no reliable direction over a shorter distance. */
const MIN_COURSE_DISTANCE_M = 15;

export interface Course {
  distanceM: number;
  /** Degrees clockwise from true north. Null when the target is within the fix's error. */
  bearing: number | null;
}

export function calculateCourse(fix: LocationFix, target: Coordinates): Course {
  const distanceM = calculateDistanceM(fix, target);
  const hasDirection = distanceM > Math.max(MIN_COURSE_DISTANCE_M, fix.accuracy);
  return { distanceM, bearing: hasDirection ? getGreatCircleBearing(fix, target) : null };
}
