import { encode } from 'html-entities';
import { CSV_MIME_TYPE, formatCsv, type CsvCell } from '../../lib/csv';
import type { LocalDate } from '../../lib/localDate';
import { compareStrings, createSortKey } from '../../lib/text';
import type { TextFile } from '../../platform/FileTransfer';
import type { CampsiteValues } from '../campsites/campsite';
import type { ItemValues } from '../inventory/item';
import type { ImportField, ImportFormat } from './importFormat';
import { ITEM_FORMAT } from './itemFormat';
import { EXTENSION_ELEMENT, EXTENSION_FIELDS } from './read/readWaypoints';
import { CAMPSITE_FORMAT } from './campsiteFormat';

type FieldValue = string | number | boolean | null;
type ExportRecord = { name: string } & Partial<Record<ImportField, FieldValue>>;

const IMPORT_ONLY_FIELDS: readonly ImportField[] = ['coordinates', 'description'];
const THREE_DECIMALS = /^[1-9]\d{0,2}\.\d{3}$/;
// eslint-disable-next-line no-control-regex -- XML 1.0 has no representation for these characters.
const INVALID_XML_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="RV Camping Organizer" xmlns="http://www.topografix.com/GPX/1/1" xmlns:app="urn:rv-camping-organizer:gpx:1">`;

function sortByName<Values extends ExportRecord>(records: readonly Values[]): Values[] {
  return records
    .map((record) => ({ record, sortKey: createSortKey(record.name) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ record }) => record);
}

function toCsvCell(value: FieldValue = null): CsvCell {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  // `1.125` could also mean 1125, but `1.1250` cannot.
  return typeof value === 'number' && THREE_DECIMALS.test(String(value)) ? value.toFixed(4) : value;
}

function createCsvFile<Values extends ExportRecord>(
  format: ImportFormat<Values>,
  records: readonly Values[],
  fileName: string,
): TextFile {
  const columns = format.fieldDefinitions.filter(({ field }) => !IMPORT_ONLY_FIELDS.includes(field));
  const rows = sortByName(records).map((record) => columns.map(({ field }) => toCsvCell(record[field])));
  return { fileName, mimeType: CSV_MIME_TYPE, text: formatCsv([columns.map(({ label }) => label), ...rows]) };
}

export function createItemsCsvFile(items: readonly ItemValues[], currentDate: LocalDate): TextFile {
  return createCsvFile(ITEM_FORMAT, items, `inventory-${currentDate}.csv`);
}

export function createCampsitesCsvFile(
  campsites: readonly CampsiteValues[],
  currentDate: LocalDate,
): TextFile {
  return createCsvFile(CAMPSITE_FORMAT, campsites, `campsites-${currentDate}.csv`);
}

function escapeXml(text: string): string {
  return encode(text.replace(INVALID_XML_CHARACTERS, ''), { level: 'xml' });
}

/** GPX forbids the exponent notation that `String` uses below 0.000001. */
function formatDegrees(degrees: number): string {
  return String(degrees).includes('e') ? degrees.toFixed(20) : String(degrees);
}

function formatWaypoint(campsite: CampsiteValues): string {
  const attributes = EXTENSION_FIELDS.filter((field) => campsite[field] !== null).map(
    (field) => `${field}="${campsite[field]}"`,
  );
  return [
    `  <wpt lat="${formatDegrees(campsite.lat)}" lon="${formatDegrees(campsite.lon)}">`,
    `    <name>${escapeXml(campsite.name)}</name>`,
    ...(campsite.notes ? [`    <desc>${escapeXml(campsite.notes)}</desc>`] : []),
    '    <sym>Campground</sym>',
    `    <extensions><app:${EXTENSION_ELEMENT} ${attributes.join(' ')}/></extensions>`,
    '  </wpt>',
  ].join('\n');
}

export function createCampsitesGpxFile(
  campsites: readonly CampsiteValues[],
  currentDate: LocalDate,
): TextFile {
  return {
    fileName: `campsites-${currentDate}.gpx`,
    mimeType: 'application/gpx+xml',
    text: [GPX_START, ...sortByName(campsites).map(formatWaypoint), '</gpx>\n'].join('\n'),
  };
}
