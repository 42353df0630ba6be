import Papa from 'papaparse';
import { groupBy } from '../../../lib/collections';
import { ImportError, MAX_COLUMN_COUNT, MAX_RECORD_COUNT } from '../importError';
import type { ImportFormat, SourceRow, SourceTable } from '../importFormat';
import { detectLayout, getDataRows, MAX_HEADER_INDEX } from './columnLayout';
import { removeTrailingEmptyRows, sliceLines } from './csvLines';

/** The comma is last and so loses a tie, because it is also a decimal mark and common in text. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Excel's delimiter hint, and the fence around a table that was copied from a chat or a web page. */
const NON_DATA_LINE = /^(?:sep=.?|```\w*)$/;
const SAMPLE_LENGTH = 32_768;
const SAMPLE_ROW_COUNT = 50;
/** This many rows exceed `MAX_RECORD_COUNT` after any title rows and a header. */
const EXCESS_ROW_COUNT = MAX_HEADER_INDEX + MAX_RECORD_COUNT + 2;
/** Enough to contain `EXCESS_ROW_COUNT` rows when every second line is empty. */
const HEAD_LINE_COUNT = 2 * EXCESS_ROW_COUNT;

interface ParsedRows {
  rows: SourceRow[];
  /** The number of the first row with an unbalanced quote. */
  malformedRowNumber: number | null;
}

/** Garmin POI files have a space before an opening quote, which papaparse would read as an unquoted cell. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/** Stops after `maxRowCount` rows that are not empty. */
function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const result: ParsedRows = { rows: [], malformedRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpaceBeforeQuotes(text.replace(/\r\n?/g, '\n'), delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) result.malformedRowNumber ??= rowNumber;
      const hasData = cells.some((cell) => cell.trim() !== '' && !NON_DATA_LINE.test(cell));
      if (hasData) result.rows.push({ number: rowNumber, cells });
      if (result.rows.length >= maxRowCount) parser.abort();
    },
  });
  return result;
}

/** Ranks by the number of recognized columns, then by the number of rows that have the same width. */
function scoreDelimiter(format: ImportFormat, sampleText: string, delimiter: string): number {
  const { rows } = parseRows(sampleText, delimiter, SAMPLE_ROW_COUNT);
  const { fields, hasHeader } = detectLayout(format, rows);
  // Without a header, only coordinates are evidence: any text passes for a name.
  const fieldCount = fields.filter((field) =>
    hasHeader ? field : field === 'lat' || field === 'lon' || field === 'coordinates',
  ).length;
  const rowsByWidth = groupBy(rows, (row) => row.cells.length);
  rowsByWidth.delete(1);
  const regularRowCount = Math.max(0, ...Array.from(rowsByWidth.values(), (group) => group.length));
  return fieldCount * (SAMPLE_ROW_COUNT + 1) + regularRowCount;
}

/** The guess of papaparse fails on title rows and decimal commas. */
function selectDelimiter(format: ImportFormat, text: string): string {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(format, sampleText, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** A truncated file ends without a line break, in the only row that lacks cells. */
function markTruncatedRow(text: string, rows: SourceRow[], dataRows: readonly SourceRow[]): void {
  const lastRow = dataRows[dataRows.length - 1];
  if (!lastRow || dataRows.length < 2 || /[\r\n]/.test(text.slice(-1))) return;
  if (dataRows.every((row) => row === lastRow || row.cells.length > lastRow.cells.length)) {
    rows[rows.length - 1] = { ...lastRow, skipReason: 'The file ends in the middle of this row' };
  }
}

/** Parses the head of `text` first, so that a file far past the record limit is not processed whole. */
function parseFileRows(format: ImportFormat, text: string): ParsedRows {
  const headText = sliceLines(text, HEAD_LINE_COUNT);
  const delimiter = selectDelimiter(format, headText);
  const headRows = parseRows(headText, delimiter, EXCESS_ROW_COUNT);
  const isFinal = headText.length === text.length || headRows.rows.length === EXCESS_ROW_COUNT;
  return isFinal ? headRows : parseRows(removeTrailingEmptyRows(text), delimiter, EXCESS_ROW_COUNT);
}

export function readCsv(format: ImportFormat, text: string): SourceTable {
  const { rows, malformedRowNumber } = parseFileRows(format, text);
  if (rows.length === EXCESS_ROW_COUNT) throw new ImportError('tooManyRecords');
  if (malformedRowNumber !== null) throw new ImportError('unbalancedQuote', `row ${malformedRowNumber}`);

  const layout = detectLayout(format, rows);
  const dataRows = getDataRows(rows, layout);
  if (layout.fields.length > MAX_COLUMN_COUNT) throw new ImportError('tooManyColumns');
  if (dataRows.length > MAX_RECORD_COUNT) throw new ImportError('tooManyRecords');
  if (dataRows.length === 0) throw new ImportError('empty');
  markTruncatedRow(text, rows, dataRows);
  return { fileType: 'csv', rows, layout };
}
