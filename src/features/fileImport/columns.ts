import { joinDetails } from '../../lib/text';
import type { ColumnLayout, ImportField, SourceTable } from './importFormat';
import { getDataRows, getHeaders } from './read/columnLayout';
import { acceptsManyColumns } from './read/matchHeaders';

const SAMPLE_ROW_COUNT = 20;
const MAX_TEXT_LENGTH = 60;

export interface Column {
  index: number;
  title: string;
  /** The first values of the column. */
  sample: string;
  field: ImportField | null;
}

function shortenText(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length > MAX_TEXT_LENGTH ? `${line.slice(0, MAX_TEXT_LENGTH)}…` : line;
}

export function listColumns(table: SourceTable): Column[] {
  const { rows, layout } = table;
  const headers = getHeaders(table);
  const sampleRows = getDataRows(rows, layout).slice(0, SAMPLE_ROW_COUNT);
  return layout.fields.map((field, index) => {
    const values = sampleRows.map(({ cells }) => cells[index]?.trim()).filter(Boolean);
    return {
      index,
      title: shortenText(headers[index] ?? '') || `Column ${index + 1}`,
      sample: shortenText(joinDetails(values.slice(0, 2))) || 'Empty',
      field,
    };
  });
}

/** Gives column `columnIndex` to `field`, and takes the field from the column that had it. */
export function assignColumn(
  layout: ColumnLayout,
  columnIndex: number,
  field: ImportField | null,
): ColumnLayout {
  const fields = layout.fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return field !== null && currentField === field && !acceptsManyColumns(field) ? null : currentField;
  });
  const isAxisChanged = [field, layout.fields[columnIndex]].some(
    (value) => value === 'lat' || value === 'lon',
  );
  return { ...layout, fields, hasPositionalAxes: layout.hasPositionalAxes && !isAxisChanged };
}
