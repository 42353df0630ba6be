import { isGarbled } from '../../../lib/isGarbled';
import { unescapeFormula } from '../../../lib/csv';
import { MAX_NAME_LENGTH } from '../../../lib/fieldSchemas';
import { InvalidCellError } from '../importError';
import type {
  ColumnLayout,
  Conventions,
  ImportFormat,
  ProgressCallback,
  RowCells,
  SourceRow,
  SourceTable,
} from '../importFormat';
import { getDataRows, getHeaders } from '../read/columnLayout';
import { inferConvention, type ConventionQuestion, type NumberedCells } from './inferConventions';

const PROGRESS_ROW_COUNT = 250;
const XML_CONVENTIONS: Conventions = {
  coordinateOrder: 'latFirst',
  dateOrder: 'monthFirst',
  decimalMark: 'point',
};
/** Direction marks and zero-width spaces, which copied text carries unseen. */
const INVISIBLE_EDGES = /^[\u200b\u200e\u200f]+|[\u200b\u200e\u200f]+$/g;

export interface SkippedRow {
  number: number;
  name: string | null;
  reason: string;
}

export interface Conversion<Values> {
  records: Values[];
  skipped: SkippedRow[];
  /** The ambiguities of the file, answered or not. The records are provisional until each has an answer. */
  questions: ConventionQuestion[];
}

interface MappedRow extends NumberedCells {
  skipReason?: string;
}

function cleanCell(cell: string, { fileType }: SourceTable): string {
  const text = cell.trim();
  return fileType === 'csv' ? unescapeFormula(text).replace(INVISIBLE_EDGES, '').trim() : text;
}

function mapRow(sourceRow: SourceRow, table: SourceTable): MappedRow {
  const { fields, hasHeader } = table.layout;
  const cells: RowCells = {};
  let { skipReason } = sourceRow;

  sourceRow.cells.forEach((cell, index) => {
    const field = fields[index];
    const text = field === null || cell === '' ? '' : cleanCell(cell, table);
    if (text === '') return;
    if (!field) {
      if (hasHeader) skipReason ??= 'More cells than the header has; a comma in its text may need quotes';
      return;
    }
    if (isGarbled(text)) skipReason ??= 'Some letters are damaged in the file';
    const earlierText = cells[field];
    cells[field] = earlierText === undefined || earlierText === text ? text : `${earlierText}\n${text}`;
  });
  return { number: sourceRow.number, cells, skipReason };
}

/** Files that were joined or printed by page repeat their header. */
function listRecordRows(table: SourceTable): readonly SourceRow[] {
  const dataRows = getDataRows(table.rows, table.layout);
  const headers = getHeaders(table);
  if (headers.length < 2) return dataRows;
  return dataRows.filter(
    ({ cells }) => !headers.every((header, index) => cells[index]?.trim() === header.trim()),
  );
}

/** Headers that name each axis, or the user's own match of them, determine the order. */
function hasUnknownCoordinateOrder({ fields, hasPositionalAxes }: ColumnLayout): boolean {
  return Boolean(hasPositionalAxes) || (fields.includes('coordinates') && !fields.includes('lat'));
}

function resolveConventions(
  table: SourceTable,
  rows: readonly MappedRow[],
  answers: Partial<Conventions>,
): { conventions: Conventions; questions: ConventionQuestion[] } {
  if (table.fileType !== 'csv') return { conventions: XML_CONVENTIONS, questions: [] };
  const hasUnknownOrder = hasUnknownCoordinateOrder(table.layout);
  const coordinateOrder = inferConvention('coordinateOrder', hasUnknownOrder ? rows : []);
  const dateOrder = inferConvention('dateOrder', rows);
  const decimalMark = inferConvention('decimalMark', rows);
  // An answer applies only while its question is open, because a changed column match can close it.
  return {
    conventions: {
      coordinateOrder: (coordinateOrder.question && answers.coordinateOrder) ?? coordinateOrder.value,
      dateOrder: (dateOrder.question && answers.dateOrder) ?? dateOrder.value,
      decimalMark: (decimalMark.question && answers.decimalMark) ?? decimalMark.value,
    },
    questions: [coordinateOrder, dateOrder, decimalMark].flatMap(({ question }) => question ?? []),
  };
}

/** Converts each row of `table` to a record, or to the reason for skipping it. */
export async function convertTable<Values>(
  format: ImportFormat<Values>,
  table: SourceTable,
  answers: Partial<Conventions>,
  onProgress: ProgressCallback,
): Promise<Conversion<Values>> {
  const sourceRows = listRecordRows(table);
  const rows: MappedRow[] = [];
  for (const sourceRow of sourceRows) {
    if (rows.length % PROGRESS_ROW_COUNT === 0) await onProgress(rows.length / sourceRows.length / 2);
    rows.push(mapRow(sourceRow, table));
  }

  const { conventions, questions } = resolveConventions(table, rows, answers);
  const conversion: Conversion<Values> = { records: [], skipped: [], questions };
  for (let index = 0; index < rows.length; index += 1) {
    if (index % PROGRESS_ROW_COUNT === 0) await onProgress((1 + index / rows.length) / 2);
    const { number, cells, skipReason } = rows[index]!;
    try {
      if (skipReason) throw new InvalidCellError(skipReason);
      conversion.records.push(format.convertRow(cells, conventions));
    } catch (error) {
      if (!(error instanceof InvalidCellError)) throw error;
      conversion.skipped.push({
        number,
        name: cells.name?.slice(0, MAX_NAME_LENGTH) ?? null,
        reason: error.message,
      });
    }
  }
  return conversion;
}
