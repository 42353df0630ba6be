import { sumNumbers } from '../../../lib/numbers';
import { AMENITIES } from '../../campsites/campsite';
import { ImportError, MAX_RECORD_COUNT } from '../importError';
import type { ImportField, ProgressCallback, SourceRow, SourceTable } from '../importFormat';
import { streamXml, type XmlVisitor } from './streamXml';

/** The attributes of this app's GPX extension element. */
export const EXTENSION_FIELDS = ['rating', ...AMENITIES, 'visitLimitNights', 'accuracyM'] as const;
export const EXTENSION_ELEMENT = 'rvCampsite';

const FIELDS: readonly ImportField[] = [
  'name',
  'lat',
  'lon',
  'description',
  'description',
  'notes',
  ...EXTENSION_FIELDS,
];

const WAYPOINT_START_TAG = /<(?:\w+:)?(?:wpt|Placemark)[\s/>]/;
const GPX_TEXT_ELEMENTS = new Set(['name', 'desc', 'cmt']);
const KML_TEXT_ELEMENTS = new Set(['name', 'description']);
const PATH_ELEMENTS = new Set(['trk', 'rte', 'LineString', 'Polygon', 'Track']);

/** A GPX `wpt` or a KML `Placemark`. */
interface Waypoint {
  depth: number;
  attributes: Record<string, string>;
  /** By element name. */
  texts: Partial<Record<string, string>>;
  extension?: Record<string, string>;
  /** KML `ExtendedData`, as `name: value`. */
  dataLines: string[];
  hasPath: boolean;
}

interface WaypointDocument {
  rootName: string;
  waypoints: Waypoint[];
  hasPath: boolean;
  hasNetworkLink: boolean;
}

function createVisitor(document: WaypointDocument): XmlVisitor {
  const elementNames: string[] = [];
  let waypoint: Waypoint | null = null;
  let dataName = '';
  /** The depth of the element whose text is being collected, or -1. */
  let textDepth = -1;
  let text = '';

  function isTextElement(name: string, depth: number, { depth: waypointDepth }: Waypoint): boolean {
    if (name === 'coordinates') return elementNames[depth - 1] === 'Point';
    if (document.rootName === 'gpx') return depth === waypointDepth + 1 && GPX_TEXT_ELEMENTS.has(name);
    if (depth === waypointDepth + 1) return KML_TEXT_ELEMENTS.has(name);
    return name === 'value' || name === 'SimpleData';
  }

  return {
    enterElement(name, depth, attributes) {
      elementNames[depth] = name;
      if (textDepth >= 0) return;
      if (depth === 0) {
        if (name !== 'gpx' && name !== 'kml') throw new ImportError('unsupportedType');
        document.rootName = name;
      } else if (name === 'wpt' || name === 'Placemark') {
        waypoint = { depth, attributes, texts: {}, dataLines: [], hasPath: false };
        document.waypoints.push(waypoint);
      } else if (PATH_ELEMENTS.has(name)) {
        document.hasPath = true;
        if (waypoint) waypoint.hasPath = true;
      } else if (name === 'NetworkLink') {
        document.hasNetworkLink = true;
      } else if (waypoint) {
        if (name === EXTENSION_ELEMENT) waypoint.extension = attributes;
        if (name === 'Data' || name === 'SimpleData') dataName = attributes.name ?? '';
        if (isTextElement(name, depth, waypoint)) textDepth = depth;
      }
    },
    visitText(characters) {
      if (textDepth >= 0) text += characters;
    },
    exitElement(name, depth) {
      if (depth === waypoint?.depth) waypoint = null;
      if (depth !== textDepth || !waypoint) return;
      if (name !== 'value' && name !== 'SimpleData') waypoint.texts[name] ??= text;
      else if (text.trim() !== '') waypoint.dataLines.push(`${dataName}: ${text.trim()}`);
      textDepth = -1;
      text = '';
    },
  };
}

function toGpxRow({ attributes, texts, extension }: Waypoint, index: number): SourceRow {
  const { name = '', desc = '', cmt = '' } = texts;
  const { lat = '', lon = '' } = attributes;
  // This app writes the notes as plain text, which must not be read as HTML.
  const cells = extension
    ? [name, lat, lon, '', cmt, desc, ...EXTENSION_FIELDS.map((field) => extension[field] ?? '')]
    : [name, lat, lon, desc, cmt];
  return { number: index + 1, cells };
}

function isPathOnly({ hasPath, texts }: Waypoint): boolean {
  return hasPath && texts.coordinates === undefined;
}

function toKmlRow(waypoint: Waypoint, index: number): SourceRow {
  const { name = '', description = '', coordinates = '' } = waypoint.texts;
  const [lon = '', lat = ''] = coordinates.split(',');
  return {
    number: index + 1,
    // Google My Maps repeats its data fields in the description.
    cells: [name, lat, lon, description.trim() || waypoint.dataLines.join('\n')],
    skipReason: isPathOnly(waypoint) ? 'A line or an area, not a single place' : undefined,
  };
}

/** Stops at the first start tag past `MAX_RECORD_COUNT`, so that the rest of `xml` is not scanned. */
function countWaypointTags(xml: string): number {
  return xml.split(WAYPOINT_START_TAG, MAX_RECORD_COUNT + 2).length - 1;
}

/** Reads the waypoints of one GPX or KML document, or of the KML documents of an archive. */
export async function readWaypoints(
  xmlTexts: readonly string[],
  onProgress: ProgressCallback,
): Promise<SourceTable> {
  if (sumNumbers(xmlTexts.map(countWaypointTags)) > MAX_RECORD_COUNT) throw new ImportError('tooManyRecords');

  const document: WaypointDocument = { rootName: '', waypoints: [], hasPath: false, hasNetworkLink: false };
  for (const [index, xml] of xmlTexts.entries()) {
    await streamXml(xml, createVisitor(document), (fraction) =>
      onProgress((index + fraction) / xmlTexts.length),
    );
  }

  if (document.waypoints.every(isPathOnly)) {
    if (document.hasPath) throw new ImportError('trackOnly');
    throw new ImportError(document.hasNetworkLink ? 'networkLinkOnly' : 'noWaypoints');
  }
  const isGpx = document.rootName === 'gpx';
  return {
    fileType: isGpx ? 'gpx' : 'kml',
    rows: document.waypoints.map(isGpx ? toGpxRow : toKmlRow),
    layout: { startIndex: 0, hasHeader: false, fields: FIELDS, isCertain: true },
  };
}
