import { clampNumber } from '../../../lib/numbers';
import { getWorldSize, getZoomForWorldSize, unwrapX, type Point } from './mercator';

/** The center in world units, and the zoom. `x` is not wrapped, so that it is continuous during a pan. */
export interface Viewport extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangular area of the screen, and the part of the world that it shows. */
export interface Frame extends Size {
  viewport: Viewport;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** About 30 m per dp. The geometry is accurate to a few kilometers, so a closer view would mislead. */
export const MAX_ZOOM = 12;
const CONTIGUOUS_US_BOUNDS: Bounds = { left: 0.153, top: 0.343, right: 0.314, bottom: 0.428 };
const LONGITUDE_BIN_COUNT = 72;

/** The zoom at which the world is as wide as the map. */
export function getMinZoom(size: Size): number {
  return getZoomForWorldSize(size.width);
}

/** Limits the zoom, and keeps the edges of the world at or beyond those of the map where it is tall enough. */
export function clampViewport(viewport: Viewport, size: Size): Viewport {
  const zoom = clampNumber(viewport.zoom, getMinZoom(size), MAX_ZOOM);
  const halfHeight = Math.min(0.5, size.height / 2 / getWorldSize(zoom));
  return { x: viewport.x, y: clampNumber(viewport.y, halfHeight, 1 - halfHeight), zoom };
}

/** Moves the content by `offset` dp. */
export function panViewport(viewport: Viewport, offset: Point, size: Size): Viewport {
  const worldSize = getWorldSize(viewport.zoom);
  const x = viewport.x - offset.x / worldSize;
  const y = viewport.y - offset.y / worldSize;
  return clampViewport({ x, y, zoom: viewport.zoom }, size);
}

/** Magnifies the content by `scale` around `focus`, which is in dp from the map's top left corner. */
export function scaleViewport(viewport: Viewport, scale: number, focus: Point, size: Size): Viewport {
  const zoom = clampNumber(viewport.zoom + Math.log2(scale), getMinZoom(size), MAX_ZOOM);
  const shiftPerDp = 1 / getWorldSize(viewport.zoom) - 1 / getWorldSize(zoom);
  const x = viewport.x + (focus.x - size.width / 2) * shiftPerDp;
  const y = viewport.y + (focus.y - size.height / 2) * shiftPerDp;
  return clampViewport({ x, y, zoom }, size);
}

/** Interpolates the visible extent linearly, so that a zoom around a point keeps that point still. */
export function interpolateViewport(start: Viewport, end: Viewport, progress: number): Viewport {
  const interpolate = (from: number, to: number): number => from + (to - from) * progress;
  return {
    x: interpolate(start.x, end.x),
    y: interpolate(start.y, end.y),
    zoom: -Math.log2(interpolate(2 ** -start.zoom, 2 ** -end.zoom)),
  };
}

/** Returns the position in dp of the copy of `point` that is nearest to the frame's center. */
export function toFramePoint(point: Point, { viewport, width, height }: Frame): Point {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (unwrapX(point.x, viewport.x) - viewport.x) * worldSize + width / 2,
    y: (point.y - viewport.y) * worldSize + height / 2,
  };
}

/** In world units. */
export function getFrameBounds({ viewport, width, height }: Frame): Bounds {
  const halfWidth = width / 2 / getWorldSize(viewport.zoom);
  const halfHeight = height / 2 / getWorldSize(viewport.zoom);
  return {
    left: viewport.x - halfWidth,
    top: viewport.y - halfHeight,
    right: viewport.x + halfWidth,
    bottom: viewport.y + halfHeight,
  };
}

/** Returns an x in the widest range of longitudes that has no point. Bins avoid sorting the points. */
function findWidestGapX(points: readonly Point[]): number {
  const isBinOccupied = new Uint8Array(LONGITUDE_BIN_COUNT);
  for (const { x } of points) isBinOccupied[Math.floor(x * LONGITUDE_BIN_COUNT) % LONGITUDE_BIN_COUNT] = 1;

  let gapX = 0;
  let maxRunLength = 0;
  let runLength = 0;
  // The second pass completes a run of empty bins that crosses the antimeridian.
  for (let index = 0; index < 2 * LONGITUDE_BIN_COUNT; index += 1) {
    runLength = isBinOccupied[index % LONGITUDE_BIN_COUNT] ? 0 : runLength + 1;
    if (runLength > maxRunLength) {
      maxRunLength = runLength;
      gapX = ((index + 0.5) / LONGITUDE_BIN_COUNT) % 1;
    }
  }
  return gapX;
}

/** The narrowest bounds of `points`, which can cross the antimeridian. Without points, the contiguous US. */
export function getPointBounds(points: readonly Point[]): Bounds {
  if (points.length === 0) return CONTIGUOUS_US_BOUNDS;
  const gapX = findWidestGapX(points);
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of points) {
    const x = point.x < gapX ? point.x + 1 : point.x;
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (point.y < bounds.top) bounds.top = point.y;
    if (point.y > bounds.bottom) bounds.bottom = point.y;
  }
  return bounds;
}

/** Returns the closest view, up to `maxZoom`, that shows `bounds` with `padding` dp on each side. */
export function fitViewport(bounds: Bounds, size: Size, padding: Point, maxZoom: number): Viewport {
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * padding.x) / (bounds.right - bounds.left),
    Math.max(1, size.height - 2 * padding.y) / (bounds.bottom - bounds.top),
  );
  const x = (bounds.left + bounds.right) / 2;
  const y = (bounds.top + bounds.bottom) / 2;
  return clampViewport({ x, y, zoom: Math.min(maxZoom, getZoomForWorldSize(worldSize)) }, size);
}
