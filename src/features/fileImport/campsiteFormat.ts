import { MAX_NAME_LENGTH } from '../../lib/fieldSchemas';
import { roundToDecimals } from '../../lib/numbers';
import { parseUngroupedDecimal } from '../../lib/parseDecimal';
import { normalizeText } from '../../lib/text';
import { AMENITY_LABELS, campsiteSchema, MAX_RATING, type CampsiteValues } from '../campsites/campsite';
import { isBlank, readLine, readNotes, readNumber, rejectCell } from './convert/cellValues';
import { readCoordinates } from './convert/coordinateCells';
import type { Conventions, FieldDefinition, ImportFormat, RowCells } from './importFormat';

/** It has no date, so that a second import on another day finds the same duplicates. */
const DEFAULT_CAMPSITE_NAME = 'Unnamed site';
const DUPLICATE_DECIMAL_COUNT = 5;

/** Qualified values, such as iOverlander's `Yes - Not at Sites` and `Non-Potable`, do not count. */
const AFFIRMATIVE = /^(?:yes|y|true|1|x|✓|✔\ufe0f?|potable|ja|oui|s[ií]|wahr|vrai)$/i;
const STAR_SYMBOL = /[★⭐*]/g;
const RATING_SUFFIX = /(?:(?:\/|of|out of) ?5)? ?(?:stars?|[★⭐*]\ufe0f?)?$/i;

const FIELD_DEFINITIONS: readonly FieldDefinition[] = [
  {
    field: 'name',
    label: 'Name',
    aliases: [
      'sitename',
      'campsitename',
      'campgroundname',
      'placename',
      'facilityname',
      'locationname',
      'title',
      'campground',
      'campsite',
      'site',
      'place',
      'waypoint',
      'label',
      'location',
      'description',
      'desc',
    ],
  },
  {
    field: 'lat',
    label: 'Latitude',
    aliases: ['lat', 'gpslatitude', 'gpslat', 'facilitylatitude', 'latitudedeg', 'latdeg', 'y'],
  },
  {
    field: 'lon',
    label: 'Longitude',
    aliases: [
      'lon',
      'lng',
      'long',
      'gpslongitude',
      'gpslon',
      'facilitylongitude',
      'longitudedeg',
      'londeg',
      'x',
    ],
  },
  {
    field: 'coordinates',
    label: 'Coordinates',
    aliases: [
      'gpscoordinates',
      'coords',
      'gps',
      'latlon',
      'latlong',
      'latlng',
      'latitudelongitude',
      'lonlat',
      'wkt',
    ],
  },
  { field: 'rating', label: 'Rating', aliases: ['stars', 'myrating', 'starrating'] },
  { field: 'water', label: AMENITY_LABELS.water, aliases: ['potablewater', 'drinkingwater', 'waterhookup'] },
  {
    field: 'electricity',
    label: AMENITY_LABELS.electricity,
    aliases: ['electric', 'power', 'electrichookup', 'shorepower'],
  },
  {
    field: 'dumpStation',
    label: AMENITY_LABELS.dumpStation,
    aliases: ['sanitationdumpstation', 'dump', 'sanidump'],
  },
  {
    field: 'cellSignal',
    label: AMENITY_LABELS.cellSignal,
    aliases: ['cellservice', 'cell', 'signal', 'mobilesignal'],
  },
  {
    field: 'visitLimitNights',
    label: 'Stay limit (nights)',
    aliases: ['staylimitnights', 'maxstay', 'maxnights'],
  },
  { field: 'accuracyM', label: 'GPS accuracy (m)', aliases: ['accuracym'] },
  { field: 'description', label: 'Description', aliases: ['desc', 'details', 'facilitydescription'] },
  { field: 'notes', label: 'Notes', aliases: ['note', 'comments', 'comment', 'cmt', 'remarks'] },
];

const VISIT_LIMIT_RULE = {
  label: 'Stay limit',
  schema: campsiteSchema.shape.visitLimitNights,
  requirement: 'a whole number of nights',
  unitPattern: /^(?:nights?|days?)?$/i,
};
const ACCURACY_RULE = {
  label: 'GPS accuracy',
  schema: campsiteSchema.shape.accuracyM,
  requirement: 'a distance in meters',
  unitPattern: /^m?$/,
};

/** Rounds an average to whole stars. 0 is unrated. */
function readRating(cell: string | undefined): number | null {
  if (isBlank(cell)) return null;
  const starCount = cell.match(STAR_SYMBOL)?.length;
  const value = parseUngroupedDecimal(cell.replace(RATING_SUFFIX, '')) ?? starCount;
  if (value === undefined || value < 0 || value > MAX_RATING) {
    return rejectCell('Rating', cell, `is not between 1 and ${MAX_RATING}`);
  }
  return Math.round(value) || null;
}

function isAffirmative(cell: string | undefined): boolean {
  return cell !== undefined && AFFIRMATIVE.test(cell);
}

function convertRow(cells: RowCells, { coordinateOrder, decimalMark }: Conventions): CampsiteValues {
  const { lat, lon } = readCoordinates(cells, coordinateOrder);
  return {
    name: readLine(cells.name ?? DEFAULT_CAMPSITE_NAME, 'Name', MAX_NAME_LENGTH),
    lat,
    lon,
    accuracyM: readNumber(cells.accuracyM, ACCURACY_RULE, decimalMark),
    rating: readRating(cells.rating),
    water: isAffirmative(cells.water),
    electricity: isAffirmative(cells.electricity),
    dumpStation: isAffirmative(cells.dumpStation),
    cellSignal: isAffirmative(cells.cellSignal),
    visitLimitNights: readNumber(cells.visitLimitNights, VISIT_LIMIT_RULE, decimalMark),
    notes: readNotes(cells),
  };
}

export const CAMPSITE_FORMAT: ImportFormat<CampsiteValues> = {
  kind: 'campsites',
  fieldDefinitions: FIELD_DEFINITIONS,
  hasRequiredFields: (fields) =>
    fields.includes('coordinates') || (fields.includes('lat') && fields.includes('lon')),
  convertRow,
  getDuplicateKey: ({ name, lat, lon }) =>
    `${normalizeText(name)}\n${roundToDecimals(lat, DUPLICATE_DECIMAL_COUNT)}\n${roundToDecimals(lon, DUPLICATE_DECIMAL_COUNT)}`,
};
