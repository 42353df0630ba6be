import Papa from 'papaparse';

/** A number is written as a number, negative or not. Null is an empty cell. */
export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel reads a CSV file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
/** Leading apostrophes match too, so that `unescapeFormula` restores text such as `'=1` exactly. */
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** Writes `rows`, header first. An apostrophe precedes text that a spreadsheet would evaluate as a formula. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([...rows], { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
}
