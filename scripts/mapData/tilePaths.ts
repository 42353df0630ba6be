import { geoMercator, geoPath, type GeoContext, type GeoProjection } from 'd3-geo';
import type { Tile } from '../../src/features/campsites/map/tiles';
import type { Shape, ShapesByLayer } from './naturalEarth';

export interface TileAddress {
  row: number;
  column: number;
  gridSize: number;
  extent: number;
}

/** Tiles overlap by this fraction of their side, so that no seam shows between them. */
const OVERLAP_RATIO = 1 / 128;

function createTileProjection({ row, column, gridSize, extent }: TileAddress): GeoProjection {
  const worldExtent = gridSize * extent;
  const overlap = extent * OVERLAP_RATIO;
  // Precision 0 turns off great-circle resampling, which would bend a border that follows a parallel.
  return geoMercator()
    .precision(0)
    .scale(worldExtent / (2 * Math.PI))
    .translate([worldExtent / 2 - column * extent, worldExtent / 2 - row * extent])
    .clipExtent([
      [-overlap, -overlap],
      [extent + overlap, extent + overlap],
    ]);
}

/** Writes whole-number relative coordinates, which take half the space of d3's absolute ones. */
function createPathData(shapes: readonly Shape[], projection: GeoProjection): string {
  const subpaths: { start: string; steps: string[]; end: string }[] = [];
  let [currentX, currentY] = [0, 0];
  const context: Omit<GeoContext, 'arc' | 'beginPath'> = {
    moveTo(x, y) {
      [currentX, currentY] = [Math.round(x), Math.round(y)];
      subpaths.push({ start: `M${currentX} ${currentY}`, steps: [], end: '' });
    },
    lineTo(x, y) {
      const step = `${Math.round(x) - currentX} ${Math.round(y) - currentY}`;
      [currentX, currentY] = [Math.round(x), Math.round(y)];
      if (step !== '0 0') subpaths.at(-1)!.steps.push(step);
    },
    closePath() {
      subpaths.at(-1)!.end = 'z';
    },
  };
  const drawShape = geoPath(projection, context as GeoContext);
  shapes.forEach((shape) => drawShape(shape));

  return subpaths
    .filter(({ steps, end }) => steps.length >= (end ? 2 : 1))
    .map(({ start, steps, end }) => `${start}l${steps.join(' ')}${end}`)
    .join('')
    .replaceAll(' -', '-');
}

export function createTile(shapesByLayer: ShapesByLayer, address: TileAddress): Tile {
  const projection = createTileProjection(address);
  const pathEntries = Object.entries(shapesByLayer).map(([layer, shapes]) => [
    layer,
    createPathData(shapes, projection),
  ]);
  return Object.fromEntries(pathEntries.filter(([, pathData]) => pathData !== ''));
}
