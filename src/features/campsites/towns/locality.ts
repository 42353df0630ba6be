import { getDistance, getGreatCircleBearing } from 'geolib';
import { getCardinalDirection, toRadians } from '../../../lib/angles';
import { METERS_PER_UNIT, type DistanceUnit } from '../../../lib/distance';
import { appendUnit } from '../../../lib/text';
import type { LatLon } from '../map/mercator';
import { listTownsNear, type Town, type TownData, type TownGrid } from './townGrid';

/** In degrees of latitude. The search stops at the first radius that contains a town. */
const SEARCH_RADII = [0.1, 0.4, 1.5, 4.5];
const IN_TOWN_DISTANCE_M = METERS_PER_UNIT.mi;

/** Compares distances on a plane tangent at `point`, which needs no trigonometry for each town. */
function findNearestTownWithin(grid: TownGrid, { lat, lon }: LatLon, radius: number): Town | undefined {
  const lonScale = Math.cos(toRadians(lat));
  const lonRadius = Math.min(180, radius / lonScale);
  const bounds = { south: lat - radius, north: lat + radius, west: lon - lonRadius, east: lon + lonRadius };

  let nearestTown: Town | undefined;
  let minSquaredDistance = radius * radius;
  for (const town of listTownsNear(grid, bounds)) {
    const latDistance = town.lat - lat;
    const lonDistance = (((town.lon - lon + 540) % 360) - 180) * lonScale;
    const squaredDistance = latDistance * latDistance + lonDistance * lonDistance;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestTown = town;
    }
  }
  return nearestTown;
}

function findNearestTown(grid: TownGrid, point: LatLon): Town | undefined {
  for (const radius of SEARCH_RADII) {
    const town = findNearestTownWithin(grid, point, radius);
    if (town) return town;
  }
  return undefined;
}

function formatTownName(townData: TownData, town: Town): string {
  return `${town.name}, ${townData.regionNames[town.regionIndex]}`;
}

/** The town that `describeLocality` names: `Moab, UT`. */
export function findNearestTownName(townData: TownData, point: LatLon): string | undefined {
  const town = findNearestTown(townData.allTowns, point);
  return town && formatTownName(townData, town);
}

/** `12 mi NW of Moab, UT`, or `Moab, UT` within a mile of the town's center. */
export function describeLocality(townData: TownData, point: LatLon, unit: DistanceUnit): string {
  const town = findNearestTown(townData.allTowns, point);
  if (!town) return 'Far from any town';

  const townName = formatTownName(townData, town);
  const distanceM = getDistance(town, point);
  if (distanceM < IN_TOWN_DISTANCE_M) return townName;

  const direction = getCardinalDirection(getGreatCircleBearing(town, point));
  return `${appendUnit(Math.round(distanceM / METERS_PER_UNIT[unit]), unit)} ${direction} of ${townName}`;
}
