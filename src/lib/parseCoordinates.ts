import { extractCoordinateTexts, findLink, isShortenedLink } from './mapLinks';
import { parseUngroupedDecimal } from './parseDecimal';

export type CoordinateAxis = 'lat' | 'lon';

export type CoordinateResult =
  { status: 'parsed'; value: number } | { status: 'failed'; reason: 'unrecognized' | 'outOfRange' };

export type CoordinatePairFailure =
  'unrecognized' | 'outOfRange' | 'shortenedLink' | 'linkWithoutCoordinates';

export type CoordinatePairResult =
  { status: 'parsed'; lat: number; lon: number } | { status: 'failed'; reason: CoordinatePairFailure };

interface Angle {
  degrees: number;
  /** Null without a hemisphere letter. */
  axis: CoordinateAxis | null;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
}

const MAX_DEGREES: Record<CoordinateAxis, number> = { lat: 90, lon: 180 };
const MAX_PAIR_LENGTH = 100;
const MAX_TEXT_LENGTH = 4000;

const NUMBER = '[0-9]+(?:[.,][0-9]+)?';
/** Captures the leading hemisphere, sign, degrees, minutes, seconds and trailing hemisphere. */
const ANGLE = new RegExp(
  `^([NSEW])? ?([-+])? ?(${NUMBER})(?:(?: ?[°:] ?| )(${NUMBER})(?:(?: ?[':] ?| )(${NUMBER})(?: ?")?| ?')?| ?°)? ?([NSEW])?$`,
);
const AXIS_LABELS = /\blat(?:itude)?\b[:=]?(.+?)\b(?:lon|lng|long|longitude)\b[:=]?/i;

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s\u200e\u200f]+/g, ' ')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const decimalDegrees = parseUngroupedDecimal(text);
  if (decimalDegrees !== null) return { degrees: decimalDegrees, axis: null, partCount: 1 };

  const match = ANGLE.exec(normalizeSymbols(text));
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  const parts = [degreesText, minutesText, secondsText].flatMap(
    (part) => parseUngroupedDecimal(part ?? '') ?? [],
  );
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  const isNegativeHemisphere = hemisphere === 'S' || hemisphere === 'W';
  const hasConflictingSign = hemisphere !== undefined && sign === (isNegativeHemisphere ? '+' : '-');
  if ((prefix && suffix) || hasConflictingSign) return null;
  if (minutes >= 60 || seconds >= 60 || !parts.slice(0, -1).every(Number.isInteger)) return null;

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const hemisphereAxis = hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon';
  return {
    degrees: isNegativeHemisphere || sign === '-' ? 0 - magnitude : magnitude,
    axis: hemisphere === undefined ? null : hemisphereAxis,
    partCount: parts.length,
  };
}

/** Reads one value in decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinate(text: string, axis: CoordinateAxis): CoordinateResult {
  const angle = parseAngle(text);
  if (!angle || (angle.axis ?? axis) !== axis) return { status: 'failed', reason: 'unrecognized' };
  if (Math.abs(angle.degrees) > MAX_DEGREES[axis]) return { status: 'failed', reason: 'outOfRange' };
  return { status: 'parsed', value: angle.degrees };
}

/** Returns each division of `text` at a separator or beside a hemisphere letter. */
function listSplits(text: string): [string, string][] {
  return [...text].flatMap((character, index): [string, string][] => {
    const head = text.slice(0, index);
    const tail = text.slice(index + 1);
    if (',;/ '.includes(character)) return [[head, tail]];
    if (!'NSEW'.includes(character)) return [];
    return [
      [head + character, tail],
      [head, character + tail],
    ];
  });
}

/** Both angles have the same notation, which leaves one way to divide `38 34 10 33`. */
function isAnglePair(first: Angle, second: Angle): boolean {
  if (first.axis === null || second.axis === null) {
    return first.axis === second.axis && first.partCount === second.partCount;
  }
  return first.axis !== second.axis;
}

function parsePairText(text: string, firstAxis: CoordinateAxis): CoordinatePairResult {
  const pairText = normalizeSymbols(text.replace(AXIS_LABELS, '$1 ')).replace(/^[([]|[)\]]$/g, '');
  // `38,57` is one number with a decimal comma.
  const canBePair = pairText.length <= MAX_PAIR_LENGTH && parseUngroupedDecimal(pairText) === null;

  for (const [head, tail] of canBePair ? listSplits(pairText) : []) {
    const first = parseAngle(head);
    const second = parseAngle(tail);
    if (!first || !second || !isAnglePair(first, second)) continue;
    const [lat, lon] =
      (first.axis ?? firstAxis) === 'lon' ? [second.degrees, first.degrees] : [first.degrees, second.degrees];
    const isInRange = Math.abs(lat) <= MAX_DEGREES.lat && Math.abs(lon) <= MAX_DEGREES.lon;
    return isInRange ? { status: 'parsed', lat, lon } : { status: 'failed', reason: 'outOfRange' };
  }
  return { status: 'failed', reason: 'unrecognized' };
}

/**
 * Reads a latitude and a longitude in any notation of `parseCoordinate`, a `geo:` URI, or a Google, Apple or
 * OpenStreetMap link. `firstAxis` applies unless hemisphere letters, labels or the link give the order.
 */
export function parseCoordinatePair(text: string, firstAxis: CoordinateAxis = 'lat'): CoordinatePairResult {
  const boundedText = text.slice(0, MAX_TEXT_LENGTH);
  const link = findLink(boundedText);
  if (link === null) return parsePairText(boundedText, AXIS_LABELS.test(boundedText) ? 'lat' : firstAxis);
  if (isShortenedLink(link)) return { status: 'failed', reason: 'shortenedLink' };

  const result = extractCoordinateTexts(link)
    .map((coordinateText) => parsePairText(coordinateText, 'lat'))
    .find((candidate) => candidate.status === 'parsed' || candidate.reason === 'outOfRange');
  return result ?? { status: 'failed', reason: 'linkWithoutCoordinates' };
}
