import { z } from 'zod';
import { pickChangedFields } from '../../lib/collections';
import { localDateSchema } from '../../lib/fieldSchemas';
import { createNumberFieldSchema, createOptionalTextFieldSchema } from '../../lib/formSchemas';
import type { Formatter } from '../../lib/formatter';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals } from '../../lib/numbers';
import {
  parseCoordinate,
  parseCoordinatePair,
  type CoordinateAxis,
  type CoordinatePairFailure,
} from '../../lib/parseCoordinates';
import type { LocationFix } from '../../platform/LocationSource';
import {
  campsiteSchema,
  COORDINATE_RANGE_MESSAGES,
  type Amenity,
  type Campsite,
  type CampsiteValues,
} from './campsite';
import type { Coordinates } from './campsiteLocation';

export interface CampsiteFormInput extends Record<Amenity, boolean> {
  name: string;
  lat: string;
  lon: string;
  rating: number | null;
  visitLimitNights: string;
  notes: string;
  /** The visit that is stored with a new campsite. A null `date` stores none. */
  firstVisit: { date: LocalDate | null; isOpen: boolean };
}

export type CampsiteFormOutput = Omit<CampsiteValues, 'accuracyM'> & Pick<CampsiteFormInput, 'firstVisit'>;

const COORDINATE_FORMAT_MESSAGES: Record<CoordinateAxis, string> = {
  lat: 'Enter a latitude, like 38.5733',
  lon: 'Enter a longitude, like -109.5498',
};

const PAIR_FAILURE_MESSAGES: Record<CoordinatePairFailure, string> = {
  unrecognized: 'Enter a latitude and a longitude, like 38.5733, -109.5498, or a map link',
  outOfRange: 'Latitude comes first and must be between −90 and 90, and longitude between −180 and 180',
  shortenedLink:
    'A shortened link needs a connection. Open it in your maps app and copy the coordinates from there.',
  linkWithoutCoordinates:
    'This link has no coordinates in it. Drop a pin in your maps app and copy its coordinates.',
};

function describeUnrecognizedCoordinate(text: string, axis: CoordinateAxis): string {
  const pair = parseCoordinatePair(text);
  if (pair.status === 'parsed') return 'Enter one value here, or use “Paste a location”';
  return pair.reason === 'unrecognized'
    ? COORDINATE_FORMAT_MESSAGES[axis]
    : PAIR_FAILURE_MESSAGES[pair.reason];
}

function createCoordinateFieldSchema(axis: CoordinateAxis): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if (result.status === 'parsed') return result.value;
    context.addIssue(
      result.reason === 'outOfRange'
        ? COORDINATE_RANGE_MESSAGES[axis]
        : describeUnrecognizedCoordinate(text, axis),
    );
    return z.NEVER;
  });
}

export const coordinatePairSchema: z.ZodType<Coordinates, string> = z.string().transform((text, context) => {
  const result = parseCoordinatePair(text);
  if (result.status === 'parsed') return { lat: result.lat, lon: result.lon };
  context.addIssue(PAIR_FAILURE_MESSAGES[result.reason]);
  return z.NEVER;
});

export function createCampsiteFormSchema(
  decimalSeparator: string,
): z.ZodType<CampsiteFormOutput, CampsiteFormInput> {
  const { shape } = campsiteSchema;
  return z.object({
    name: shape.name,
    lat: createCoordinateFieldSchema('lat'),
    lon: createCoordinateFieldSchema('lon'),
    rating: shape.rating.unwrap(),
    water: shape.water,
    electricity: shape.electricity,
    dumpStation: shape.dumpStation,
    cellSignal: shape.cellSignal,
    visitLimitNights: createNumberFieldSchema(shape.visitLimitNights, decimalSeparator),
    notes: createOptionalTextFieldSchema(shape.notes),
    firstVisit: z.object({ date: localDateSchema.nullable(), isOpen: z.boolean() }),
  });
}

/** Six decimals resolve 11 cm. */
export function formatCoordinateInput(degrees: number): string {
  return String(roundToDecimals(degrees, 6));
}

export function createNewCampsiteInput(
  fix: LocationFix | undefined,
  currentDate: LocalDate,
  { formatFullDate }: Formatter,
): CampsiteFormInput {
  return {
    name: `Site ${formatFullDate(currentDate)}`,
    lat: fix ? formatCoordinateInput(fix.latitude) : '',
    lon: fix ? formatCoordinateInput(fix.longitude) : '',
    rating: null,
    water: false,
    electricity: false,
    dumpStation: false,
    cellSignal: false,
    visitLimitNights: '',
    notes: '',
    // Saving a campsite does not imply an overnight visit.
    firstVisit: { date: currentDate, isOpen: false },
  };
}

export function toCampsiteFormInput(campsite: Campsite, { formatInput }: Formatter): CampsiteFormInput {
  const { id, accuracyM, createdAt, ...values } = campsite;
  return {
    ...values,
    lat: formatCoordinateInput(values.lat),
    lon: formatCoordinateInput(values.lon),
    visitLimitNights: formatInput(values.visitLimitNights),
    notes: values.notes ?? '',
    firstVisit: { date: null, isOpen: false },
  };
}

export function hasInitialCoordinates(
  input: Pick<CampsiteFormInput, 'lat' | 'lon'>,
  initialInput: CampsiteFormInput,
): boolean {
  return input.lat === initialInput.lat && input.lon === initialInput.lon;
}

/** Compares inputs, not outputs, so that the rounding of an untouched coordinate is not stored. */
export function pickEditedValues(
  { firstVisit, ...values }: CampsiteFormOutput,
  input: CampsiteFormInput,
  initialInput: CampsiteFormInput,
): Partial<CampsiteValues> {
  const editedInput = pickChangedFields(initialInput, input);
  return Object.fromEntries(Object.entries(values).filter(([fieldName]) => fieldName in editedInput));
}
