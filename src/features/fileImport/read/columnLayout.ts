import { parseAxisCell, parseCoordinatesCell } from '../convert/coordinateCells';
import type { ColumnLayout, ImportField, ImportFormat, SourceRow, SourceTable } from '../importFormat';
import { matchHeaders } from './matchHeaders';

/** At most this many title rows precede the header. */
export const MAX_HEADER_INDEX = 20;
const SAMPLE_ROW_COUNT = 30;

/** Whole numbers are more often ids or counts than coordinates. */
const FRACTIONAL_ANGLE = /\d[.,]\d|°/;

export function getDataRows(rows: readonly SourceRow[], layout: ColumnLayout): readonly SourceRow[] {
  return rows.slice(layout.startIndex + (layout.hasHeader ? 1 : 0));
}

/** Empty without a header. */
export function getHeaders({ rows, layout }: SourceTable): readonly string[] {
  return layout.hasHeader ? (rows[layout.startIndex]?.cells ?? []) : [];
}

/** A title fills one cell. Returns 0 for a file with a single column. */
function findFirstWideRowIndex(rows: readonly SourceRow[]): number {
  const leadingRows = rows.slice(0, MAX_HEADER_INDEX + 1);
  return Math.max(
    0,
    leadingRows.findIndex(({ cells }) => cells.filter((cell) => cell.trim() !== '').length > 1),
  );
}

function isAngle(cell = ''): boolean {
  const isOnAxis = (axis: 'lat' | 'lon'): boolean => parseAxisCell(cell.trim(), axis).status === 'parsed';
  return FRACTIONAL_ANGLE.test(cell) && (isOnAxis('lon') || isOnAxis('lat'));
}

function isCoordinatePair(cell = ''): boolean {
  const isInOrder = (order: 'latFirst' | 'lonFirst'): boolean =>
    parseCoordinatesCell(cell.trim(), order).status === 'parsed';
  return FRACTIONAL_ANGLE.test(cell) && (isInOrder('latFirst') || isInOrder('lonFirst'));
}

/** Of the rows whose cells name the required fields, the first that names the most fields. */
function findHeader(format: ImportFormat, rows: readonly SourceRow[]): ColumnLayout | null {
  const firstWideRowIndex = findFirstWideRowIndex(rows);
  const layouts = rows.slice(0, MAX_HEADER_INDEX + 1).flatMap((row, startIndex) => {
    const { fields, hasTie } = matchHeaders(format, row.cells);
    // One known word, such as "Gear", is as likely to be a title or a value as a header.
    const isPlausible = fields.filter(Boolean).length > 1 || startIndex === firstWideRowIndex;
    if (!isPlausible || !format.hasRequiredFields(fields)) return [];
    return { startIndex, hasHeader: true, fields, isCertain: !hasTie };
  });
  const fieldCounts = layouts.map(({ fields }) => fields.filter(Boolean).length);
  return layouts[fieldCounts.indexOf(Math.max(...fieldCounts))] ?? null;
}

/** Finds coordinates by the content of `rows`: two adjacent columns, or one that holds both values. */
function addCoordinateFields(fields: (ImportField | null)[], rows: readonly SourceRow[]): void {
  const findColumn = (isMatch: (cells: readonly string[], index: number) => boolean): number =>
    fields.findIndex(
      (field, index) =>
        !field && rows.filter(({ cells }) => isMatch(cells, index)).length * 2 >= Math.max(1, rows.length),
    );

  const firstAngleIndex = findColumn((cells, index) => isAngle(cells[index]) && isAngle(cells[index + 1]));
  if (firstAngleIndex >= 0) {
    fields.splice(firstAngleIndex, 2, 'lat', 'lon');
    return;
  }
  const pairIndex = findColumn((cells, index) => isCoordinatePair(cells[index]));
  if (pairIndex >= 0) fields[pairIndex] = 'coordinates';
}

/** Garmin's POI order: the first text column is the name, and the next is the description. */
function addTextFields(fields: (ImportField | null)[], rows: readonly SourceRow[]): void {
  for (const textField of ['name', 'description'] as const) {
    const index = fields.findIndex(
      (field, columnIndex) => !field && rows.some(({ cells }) => /[^\d\s.,-]/.test(cells[columnIndex] ?? '')),
    );
    if (index >= 0) fields[index] = textField;
  }
}

/** For a file whose headers, if it has any, do not give the required fields. */
function guessLayout(format: ImportFormat, rows: readonly SourceRow[]): ColumnLayout {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(0, ...sampleRows.map((row) => row.cells.length));
  const firstIndex = findFirstWideRowIndex(rows);
  const firstCells = sampleRows[firstIndex]?.cells ?? [];
  const hasHeader =
    columnCount > 1 &&
    !firstCells.some((cell) => /^\W*\d/.test(cell) || isAngle(cell) || isCoordinatePair(cell));

  const headerFields = hasHeader ? matchHeaders(format, firstCells).fields : [];
  const fields = Array.from({ length: columnCount }, (_, index) => headerFields[index] ?? null);
  const dataRows = sampleRows.slice(hasHeader ? firstIndex + 1 : firstIndex);
  const hasNamedAxis = fields.includes('lat') || fields.includes('lon');
  if (format.kind === 'campsites' && !hasNamedAxis) addCoordinateFields(fields, dataRows);
  if (!hasHeader) addTextFields(fields, dataRows);

  const isGarminLayout = !hasHeader && fields[0] === 'lat';
  return {
    // An item needs only its name, so a row with one cell can be a record.
    startIndex: hasHeader || format.kind === 'campsites' ? firstIndex : 0,
    hasHeader,
    fields,
    isCertain: isGarminLayout,
    hasPositionalAxes: !hasNamedAxis && fields.includes('lat'),
  };
}

export function detectLayout(format: ImportFormat, rows: readonly SourceRow[]): ColumnLayout {
  return findHeader(format, rows) ?? guessLayout(format, rows);
}
