import { InvalidCellError } from '../importError';
import type { Conventions, ImportField, RowCells } from '../importFormat';
import { parseNumberCell, splitUnit } from './cellValues';
import { readCoordinates } from './coordinateCells';
import { parseDateCell } from './parseDateCell';

export type ConventionName = keyof Conventions;

/** One value of the file under both options of a convention. A reading is null where it is invalid. */
interface Sample {
  text: string;
  readings: (string | null)[];
}

/** The file fits both options, with different results. */
export interface ConventionQuestion {
  name: ConventionName;
  /** An ambiguous value, and the number of its row. */
  text: string;
  rowNumber: number;
  options: { value: Conventions[ConventionName]; reading: string }[];
}

export interface NumberedCells {
  number: number;
  cells: RowCells;
}

export const CONVENTION_OPTIONS = {
  coordinateOrder: ['latFirst', 'lonFirst'],
  dateOrder: ['monthFirst', 'dayFirst'],
  decimalMark: ['point', 'comma'],
} as const;

const NUMBER_FIELDS: readonly ImportField[] = ['quantity', 'lowThreshold', 'restockQuantity', 'accuracyM'];
/** Values that fit only one option decide when there is one for this many ambiguous values; fewer may be typos. */
const MAX_AMBIGUOUS_PER_DECISIVE = 5;
/** The number of values that depend on the convention after which the rest of the file is not sampled. */
const MAX_SAMPLE_COUNT = 500;

function sampleCoordinates(cells: RowCells): Sample[] {
  const readings = CONVENTION_OPTIONS.coordinateOrder.map((order) => {
    try {
      const { lat, lon } = readCoordinates(cells, order);
      return `${lat}, ${lon}`;
    } catch (error) {
      if (error instanceof InvalidCellError) return null;
      throw error;
    }
  });
  return [
    { text: cells.lat === undefined ? (cells.coordinates ?? '') : `${cells.lat}, ${cells.lon}`, readings },
  ];
}

function sampleDates({ expiry }: RowCells): Sample[] {
  if (expiry === undefined || /^\d{4}/.test(expiry)) return [];
  return [
    { text: expiry, readings: CONVENTION_OPTIONS.dateOrder.map((order) => parseDateCell(expiry, order)) },
  ];
}

function sampleNumbers(cells: RowCells): Sample[] {
  return NUMBER_FIELDS.flatMap((field) => {
    const text = cells[field];
    if (text === undefined || !/[.,]\d/.test(text)) return [];
    const [pointValue, commaValue] = CONVENTION_OPTIONS.decimalMark.map((mark) =>
      parseNumberCell(text, mark),
    );
    if (pointValue === null) return [];
    if (pointValue !== commaValue) return { text, readings: [String(pointValue), String(commaValue)] };
    // The number has one reading, so its last mark shows the decimal mark unless it repeats as grouping.
    const marks = splitUnit(text).numberText.match(/[.,]/g) ?? [];
    const isGrouping = marks.length > 1 && marks[0] === marks[marks.length - 1];
    const hasDecimalPoint = (marks[marks.length - 1] === '.') !== isGrouping;
    return { text, readings: hasDecimalPoint ? [text, null] : [null, text] };
  });
}

const SAMPLERS: Record<ConventionName, (cells: RowCells) => Sample[]> = {
  coordinateOrder: sampleCoordinates,
  dateOrder: sampleDates,
  decimalMark: sampleNumbers,
};

/** Returns the option that the values of `rows` prove, or the question to ask when they fit both. */
export function inferConvention<Name extends ConventionName>(
  name: Name,
  rows: readonly NumberedCells[],
): { value: Conventions[Name]; question: ConventionQuestion | null } {
  const values = CONVENTION_OPTIONS[
    name
  ] as readonly Conventions[ConventionName][] as readonly Conventions[Name][];
  let question: ConventionQuestion | null = null;
  let ambiguousCount = 0;
  let firstOnlyCount = 0;
  let secondOnlyCount = 0;

  for (const { number: rowNumber, cells } of rows) {
    for (const { text, readings } of SAMPLERS[name](cells)) {
      if (readings[0] === readings[1]) continue;
      if (readings[1] === null) firstOnlyCount += 1;
      else if (readings[0] === null) secondOnlyCount += 1;
      else {
        ambiguousCount += 1;
        const options = values.map((value, index) => ({ value, reading: readings[index]! }));
        question ??= { name, text, rowNumber, options };
      }
    }
    if (ambiguousCount + firstOnlyCount + secondOnlyCount >= MAX_SAMPLE_COUNT) break;
  }

  const isConsistent = firstOnlyCount === 0 || secondOnlyCount === 0;
  const isDecided =
    isConsistent && (firstOnlyCount + secondOnlyCount) * MAX_AMBIGUOUS_PER_DECISIVE >= ambiguousCount;
  return { value: values[secondOnlyCount > firstOnlyCount ? 1 : 0]!, question: isDecided ? null : question };
}
