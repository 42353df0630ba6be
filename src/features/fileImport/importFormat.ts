import type { Amenity } from '../campsites/campsite';

export type ImportKind = 'campsites' | 'items';

export type ImportField =
  | Amenity
  | 'name'
  | 'notes'
  | 'description'
  | 'lat'
  | 'lon'
  | 'coordinates'
  | 'accuracyM'
  | 'rating'
  | 'visitLimitNights'
  | 'category'
  | 'quantity'
  | 'unit'
  | 'lowThreshold'
  | 'restockQuantity'
  | 'binId'
  | 'expiry';

export interface FieldDefinition {
  field: ImportField;
  /** Shown on the review screen, and written as the column header of an export. */
  label: string;
  /** Other headers in `normalizeHeader` form, best match first. */
  aliases: readonly string[];
}

export interface SourceRow {
  /** One-based: the spreadsheet row of a CSV file, or the ordinal of a waypoint. */
  number: number;
  cells: readonly string[];
  /** Set when the reader already knows that the row cannot be imported. */
  skipReason?: string;
}

export interface ColumnLayout {
  /** Index into `SourceTable.rows` of the header or the first record. The rows before it are titles. */
  startIndex: number;
  hasHeader: boolean;
  /** The field of each column; null ignores the column. */
  fields: readonly (ImportField | null)[];
  /** False when the match is a guess that the user must confirm. */
  isCertain: boolean;
  /** The `lat` and `lon` columns were found by their content, so they may be in the other order. */
  hasPositionalAxes?: boolean;
}

/** The text content of a file in any format. It has no empty rows. */
export interface SourceTable {
  fileType: 'csv' | 'gpx' | 'kml';
  rows: readonly SourceRow[];
  layout: ColumnLayout;
}

/** The properties of a file that a single cell can leave ambiguous. */
export interface Conventions {
  coordinateOrder: 'latFirst' | 'lonFirst';
  dateOrder: 'monthFirst' | 'dayFirst';
  decimalMark: 'point' | 'comma';
}

/** The trimmed text of each field of a row. Empty cells are absent. */
export type RowCells = Partial<Record<ImportField, string>>;

export interface ImportFormat<Values = unknown> {
  kind: ImportKind;
  fieldDefinitions: readonly FieldDefinition[];
  hasRequiredFields(fields: ColumnLayout['fields']): boolean;
  /** Throws `InvalidCellError`. */
  convertRow(cells: RowCells, conventions: Conventions): Values;
  /** Equal for two records that are duplicates. */
  getDuplicateKey(values: Values): string;
}

/** Receives the completed fraction of a long task. The task continues when the promise resolves. */
export type ProgressCallback = (fraction: number) => Promise<void>;
