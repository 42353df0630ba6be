import { normalizeBearing } from '../../../lib/angles';
import type { LatLon } from '../map/mercator';

export interface Town extends LatLon {
  name: string;
  /** The index into `TownData.regionNames`. */
  regionIndex: number;
  /** The lowest map zoom at which the label of the town overlaps no larger town. */
  minZoom: number;
}

export interface TownGrid {
  /** The side of a cell in degrees. */
  cellSize: number;
  /** The encoded towns of each cell that has any, by `getCellKey`. */
  cells: Record<string, string>;
}

export interface TownData {
  /** State abbreviations and country names. */
  regionNames: string[];
  allTowns: TownGrid;
  /** The towns whose `minZoom` is at most `MAIN_TOWN_MAX_ZOOM`, so that a wide view decodes few towns. */
  mainTowns: TownGrid;
}

/** `west` and `east` can be outside [-180, 180], for bounds that cross the antimeridian. */
export interface GeoBounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const MAIN_TOWN_MAX_ZOOM = 6;

const TOWN_SEPARATOR = ';';
const FIELD_SEPARATOR = '|';
const RADIX = 36;
/** Coordinates are stored as offsets from the south-west corner of the cell, to about 100 m. */
const STEPS_PER_DEGREE = 1000;

const decodedCellsByGrid = new WeakMap<TownGrid, Map<string, Town[]>>();

function getCellKey(row: number, column: number, cellSize: number): string {
  const columnCount = 360 / cellSize;
  return `${row},${(column + columnCount) % columnCount}`;
}

export function encodeTownGrid(towns: readonly Town[], cellSize: number): TownGrid {
  const cells: TownGrid['cells'] = {};
  for (const { name, lat, lon, regionIndex, minZoom } of towns) {
    if (name.includes(TOWN_SEPARATOR) || name.includes(FIELD_SEPARATOR)) {
      throw new RangeError(`Town name "${name}" contains a separator`);
    }
    const row = Math.floor(lat / cellSize);
    const column = Math.floor(lon / cellSize);
    const latOffset = Math.round((lat - row * cellSize) * STEPS_PER_DEGREE);
    const lonOffset = Math.round((lon - column * cellSize) * STEPS_PER_DEGREE);
    const numberFields = [latOffset, lonOffset, regionIndex, minZoom].map((value) => value.toString(RADIX));
    const record = [name, ...numberFields].join(FIELD_SEPARATOR);
    const key = getCellKey(row, column, cellSize);
    cells[key] = cells[key] ? cells[key] + TOWN_SEPARATOR + record : record;
  }
  return { cellSize, cells };
}

function decodeCell(text: string, south: number, west: number): Town[] {
  return text.split(TOWN_SEPARATOR).map((record) => {
    const [name, latOffset, lonOffset, regionIndex, minZoom] = record.split(FIELD_SEPARATOR);
    return {
      name: name!,
      lat: south + parseInt(latOffset!, RADIX) / STEPS_PER_DEGREE,
      lon: west + parseInt(lonOffset!, RADIX) / STEPS_PER_DEGREE,
      regionIndex: parseInt(regionIndex!, RADIX),
      minZoom: parseInt(minZoom!, RADIX),
    };
  });
}

/** Lists the towns of every cell that `bounds` touches. A cell is decoded once, on its first use. */
export function listTownsNear(grid: TownGrid, bounds: GeoBounds): Town[] {
  const { cellSize, cells } = grid;
  const decodedCells = decodedCellsByGrid.get(grid) ?? new Map<string, Town[]>();
  decodedCellsByGrid.set(grid, decodedCells);

  const firstColumn = Math.floor(normalizeLongitude(bounds.west) / cellSize);
  const spannedColumnCount = Math.floor(bounds.east / cellSize) - Math.floor(bounds.west / cellSize) + 1;
  const endColumn = firstColumn + Math.min(spannedColumnCount, 360 / cellSize);
  const townLists: Town[][] = [];
  for (let row = Math.floor(bounds.south / cellSize); row * cellSize <= bounds.north; row += 1) {
    for (let column = firstColumn; column < endColumn; column += 1) {
      const key = getCellKey(row, column, cellSize);
      const text = cells[key];
      if (text === undefined) continue;
      const towns =
        decodedCells.get(key) ?? decodeCell(text, row * cellSize, normalizeLongitude(column * cellSize));
      decodedCells.set(key, towns);
      townLists.push(towns);
    }
  }
  return ([] as Town[]).concat(...townLists);
}

/** Maps `degrees` to the range [-180, 180). */
function normalizeLongitude(degrees: number): number {
  return normalizeBearing(degrees + 180) - 180;
}
