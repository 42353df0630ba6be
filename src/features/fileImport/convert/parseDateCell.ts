import { localDateSchema } from '../../../lib/fieldSchemas';
import type { LocalDate } from '../../../lib/localDate';
import type { Conventions } from '../importFormat';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const MAX_CELL_LENGTH = 60;
const TIME_SUFFIX = /(?:t|,? (?:at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
/** A spreadsheet's day count from 1899-12-30, for the years 1982 to 2091. */
const SERIAL_DATE = /^[3-6]\d{4}$/;

function toDate(yearText: string, month: number, day: number): LocalDate | null {
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return localDateSchema.safeParse(date).success ? date : null;
}

/** A product that is marked with a month lasts to the end of it. */
function toMonthEnd(yearText: string | undefined, month: number): LocalDate | null {
  if (yearText?.length !== 4) return null;
  return toDate(yearText, month, new Date(Date.UTC(Number(yearText), month, 0)).getUTCDate());
}

function parseNamedMonthDate(monthName: string, numbers: string[]): LocalDate | null {
  const month = monthName.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  const [first = '', second] = numbers;
  if (second === undefined) return toMonthEnd(first, month);
  return first.length === 4 ? toDate(first, month, Number(second)) : toDate(second, month, Number(first));
}

function parseNumericDate(numbers: string[], dateOrder: Conventions['dateOrder']): LocalDate | null {
  const [first = '', second = '', third] = numbers;
  if (third === undefined) {
    return first.length === 4 ? toMonthEnd(first, Number(second)) : toMonthEnd(second, Number(first));
  }
  if (first.length === 4) return toDate(first, Number(second), Number(third));
  const [month, day] = dateOrder === 'monthFirst' ? [first, second] : [second, first];
  return toDate(third, Number(month), Number(day));
}

/** Reads a calendar date and ignores a time after it. `dateOrder` applies to forms such as `3/4/2027`. */
export function parseDateCell(cell: string, dateOrder: Conventions['dateOrder']): LocalDate | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  if (SERIAL_DATE.test(cell))
    return new Date(Date.UTC(1899, 11, 30 + Number(cell))).toISOString().slice(0, 10);

  const text = cell
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  const [monthName, ...otherWords] = text.match(/[^\d\s.,/-]+/g) ?? [];
  if (otherWords.length > 0 || numbers.length > (monthName ? 2 : 3)) return null;
  return monthName ? parseNamedMonthDate(monthName, numbers) : parseNumericDate(numbers, dateOrder);
}
