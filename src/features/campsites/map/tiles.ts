import { getWorldSize, type LatLon } from './mercator';
import { getFrameBounds, type Frame } from './viewport';

export type TileLayer = 'land' | 'lakes' | 'rivers' | 'stateBorders' | 'countryBorders';

/** SVG path data for each layer that has geometry in the tile. */
export type Tile = Partial<Record<TileLayer, string>>;

export interface TileLevel {
  minZoom: number;
  /** The number of tiles along each side of the world. */
  gridSize: number;
  /** The side of a tile in the units of its paths. */
  extent: number;
  /** In row-major order. */
  tiles: Tile[];
}

export interface StateLabel extends LatLon {
  name: string;
}

export interface MapData {
  /** In ascending order of `minZoom`. */
  levels: TileLevel[];
  states: StateLabel[];
}

export interface TileLayout {
  key: string;
  tile: Tile;
  /** The position of the tile's top left corner in the frame, in dp. */
  left: number;
  top: number;
  /** The size of one path unit in dp. */
  scale: number;
}

/** Lists the tiles that cover `frame`. Columns repeat beyond the antimeridian. */
export function layoutTiles(levels: readonly TileLevel[], frame: Frame): TileLayout[] {
  const { zoom } = frame.viewport;
  const { gridSize, extent, tiles } = levels.filter(({ minZoom }) => minZoom <= zoom).at(-1) ?? levels[0]!;
  const bounds = getFrameBounds(frame);
  const worldSize = getWorldSize(zoom);
  const endRow = Math.min(1, bounds.bottom) * gridSize;

  const tileLayouts: TileLayout[] = [];
  for (let row = Math.floor(Math.max(0, bounds.top) * gridSize); row < endRow; row += 1) {
    for (let column = Math.floor(bounds.left * gridSize); column < bounds.right * gridSize; column += 1) {
      const wrappedColumn = ((column % gridSize) + gridSize) % gridSize;
      tileLayouts.push({
        key: `${row},${column}`,
        tile: tiles[row * gridSize + wrappedColumn]!,
        left: (column / gridSize - bounds.left) * worldSize,
        top: (row / gridSize - bounds.top) * worldSize,
        scale: worldSize / gridSize / extent,
      });
    }
  }
  return tileLayouts;
}
