import { toDegrees, toRadians } from '../../../lib/angles';
import { clampNumber } from '../../../lib/numbers';

export interface LatLon {
  lat: number;
  lon: number;
}

/** In world units, the map is a unit square with its origin at the north-west corner; x wraps around. */
export interface Point {
  x: number;
  y: number;
}

/** The latitude at which the Web Mercator projection is square. */
const MAX_LATITUDE = 85.0511;
const WORLD_SIZE_AT_ZOOM_0 = 256;

/** The width of the world in dp. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
}

export function projectLatLon({ lat, lon }: LatLon): Point {
  const latRadians = toRadians(clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** An `x` outside [0, 1] gives a longitude outside [-180, 180]. */
export function unprojectPoint({ x, y }: Point): LatLon {
  return { lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}

/** Shifts `x` by whole worlds to within half a world of `referenceX`. */
export function unwrapX(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}
