import { getWorldSize, type Point } from '../../src/features/campsites/map/mercator';
import { MAX_ZOOM } from '../../src/features/campsites/map/viewport';

/** The least distance in dp from a labelled town to any larger town. */
const LABEL_SPACING = 40;
const NEIGHBOR_OFFSETS = [0, -1, 1];

/** Returns, for each point, whether no earlier point is within `spacing` of it. */
function findIsolatedPoints(points: readonly Point[], spacing: number): boolean[] {
  const pointsByCell = new Map<string, Point[]>();
  return points.map((point) => {
    const column = Math.floor(point.x / spacing);
    const row = Math.floor(point.y / spacing);
    const hasNeighbor = NEIGHBOR_OFFSETS.some((columnOffset) =>
      NEIGHBOR_OFFSETS.some((rowOffset) =>
        pointsByCell
          .get(`${column + columnOffset},${row + rowOffset}`)
          ?.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < spacing),
      ),
    );
    const cellPoints = pointsByCell.get(`${column},${row}`) ?? [];
    cellPoints.push(point);
    pointsByCell.set(`${column},${row}`, cellPoints);
    return !hasNeighbor;
  });
}

/**
 * Returns the lowest zoom at which each point is clear of all more important ones, or `MAX_ZOOM + 1`
 * if it never is. A suburb is thus never labelled before its city. `points` are in descending importance.
 */
export function calculateLabelZooms(points: readonly Point[]): number[] {
  const isolationByZoom = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) =>
    findIsolatedPoints(points, LABEL_SPACING / getWorldSize(zoom)),
  );
  return points.map((_, index) => isolationByZoom.filter((isIsolated) => !isIsolated[index]).length);
}
