import {
  parseCoordinate,
  parseCoordinatePair,
  type CoordinateAxis,
  type CoordinatePairResult,
  type CoordinateResult,
} from '../../../lib/parseCoordinates';
import { InvalidCellError } from '../importError';
import type { Conventions, RowCells } from '../importFormat';
import { parseExponentNotation, rejectCell } from './cellValues';

type CoordinateOrder = Conventions['coordinateOrder'];

/** Well-known text, which Google My Maps writes in its CSV export. Longitude is first. */
const WKT_POINT = /^POINT ?Z? ?\((\S+) ([^\s)]+)/i;

const AXIS_TEXTS = {
  lat: { label: 'Latitude', range: '−90 and 90' },
  lon: { label: 'Longitude', range: '−180 and 180' },
};

/** Reads a cell that holds both values. `order` applies when the text does not give the order itself. */
export function parseCoordinatesCell(cell: string, order: CoordinateOrder): CoordinatePairResult {
  const [, lon, lat] = WKT_POINT.exec(cell) ?? [];
  if (lon !== undefined) return parseCoordinatePair(`${lat} ${lon}`);
  return parseCoordinatePair(cell, order === 'latFirst' ? 'lat' : 'lon');
}

export function parseAxisCell(cell: string, axis: CoordinateAxis): CoordinateResult {
  return parseCoordinate(parseExponentNotation(cell)?.toFixed(20) ?? cell, axis);
}

function readAxis(cell: string | undefined, axis: CoordinateAxis): number {
  const { label, range } = AXIS_TEXTS[axis];
  if (cell === undefined) throw new InvalidCellError(`No ${label.toLowerCase()}`);
  const result = parseAxisCell(cell, axis);
  if (result.status === 'parsed') return result.value;
  return rejectCell(
    label,
    cell,
    result.reason === 'outOfRange' ? `is not between ${range}` : 'cannot be read',
  );
}

/** `lonFirst` exchanges the `lat` and `lon` cells, which a file without headers only has by position. */
export function readCoordinates(cells: RowCells, order: CoordinateOrder): { lat: number; lon: number } {
  if (cells.lat !== undefined || cells.lon !== undefined) {
    const [latCell, lonCell] = order === 'latFirst' ? [cells.lat, cells.lon] : [cells.lon, cells.lat];
    return { lat: readAxis(latCell, 'lat'), lon: readAxis(lonCell, 'lon') };
  }
  if (cells.coordinates === undefined) throw new InvalidCellError('No coordinates');
  const result = parseCoordinatesCell(cells.coordinates, order);
  if (result.status === 'parsed') return result;
  return rejectCell(
    'Coordinates',
    cells.coordinates,
    result.reason === 'outOfRange' ? 'are out of range' : 'cannot be read',
  );
}
