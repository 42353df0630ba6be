import { getWorldSize, type Point } from '../../src/features/campsites/map/mercator';
import { MAX_ZOOM } from '../../src/features/campsites/map/viewport';

/** The least distance in dp between two labelled towns. */
const LABEL_SPACING = 64;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Returns a set of points that refuses a point within `spacing` of one that it holds. */
function createSpacedSet(spacing: number): { tryAdd(point: Point): boolean } {
  const pointsByCell = new Map<string, Point[]>();
  return {
    tryAdd(point) {
      const column = Math.floor(point.x / spacing);
      const row = Math.floor(point.y / spacing);
      const neighbors = NEIGHBOR_OFFSETS.flatMap((columnOffset) =>
        NEIGHBOR_OFFSETS.flatMap(
          (rowOffset) => pointsByCell.get(`${column + columnOffset},${row + rowOffset}`) ?? [],
        ),
      );
      if (neighbors.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < spacing)) return false;
      const key = `${column},${row}`;
      pointsByCell.set(key, [...(pointsByCell.get(key) ?? []), point]);
      return true;
    },
  };
}

export interface LabelCandidate extends Point {
  /** The label is not shown below this zoom, however much room it has. */
  earliestZoom: number;
}

/**
 * Returns the lowest zoom at which each candidate is clear of the labels shown before it, or
 * `MAX_ZOOM + 1` if it never is. `candidates` are in descending order of importance.
 */
export function calculateLabelZooms(candidates: readonly LabelCandidate[]): number[] {
  const minZooms = candidates.map(() => MAX_ZOOM + 1);
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 1) {
    const labelledPoints = createSpacedSet(LABEL_SPACING / getWorldSize(zoom));
    candidates.forEach((candidate, index) => {
      if (minZooms[index]! < zoom) labelledPoints.tryAdd(candidate);
    });
    candidates.forEach((candidate, index) => {
      const isEligible = minZooms[index]! > zoom && candidate.earliestZoom <= zoom;
      if (isEligible && labelledPoints.tryAdd(candidate)) minZooms[index] = zoom;
    });
  }
  return minZooms;
}
