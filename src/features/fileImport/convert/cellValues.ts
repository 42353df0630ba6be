import type { z } from 'zod';
import { MAX_NOTES_LENGTH } from '../../../lib/fieldSchemas';
import { parseDecimal } from '../../../lib/parseDecimal';
import { quoteValue } from '../../backup/backupMessages';
import { InvalidCellError } from '../importError';
import type { Conventions, RowCells } from '../importFormat';
import { convertHtmlToText } from './htmlToText';

type DecimalMark = Conventions['decimalMark'];

const EXPONENT_NOTATION = /^[-+]?\d+(?:[.,]\d+e[-+]?|e[-+])\d+$/i;
const FRACTION = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;
const VULGAR_FRACTION = /(\d?) ?([¼-¾⅓⅔⅛-⅞])/;
const NUMBER_WITH_UNIT = /^(.*?[\d¼-¾⅓⅔⅛-⅞]) ?([^\d¼-¾⅓⅔⅛-⅞]*)$/;
/** What people and spreadsheets write instead of an empty cell. */
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/?a|none|null|never|unknown|tbd)$/i;

/** Throws the reason for skipping a row: `Rating “9” is not between 1 and 5`. */
export function rejectCell(label: string, cell: string, problem: string): never {
  throw new InvalidCellError(`${label} ${quoteValue(cell)} ${problem}`);
}

export function isBlank(cell: string | undefined): cell is undefined {
  return cell === undefined || PLACEHOLDER.test(cell);
}

export function parseExponentNotation(cell: string): number | null {
  return EXPONENT_NOTATION.test(cell) ? Number(cell.replace(',', '.')) : null;
}

function parseFraction(text: string): number | null {
  const expandedText = text.replace(VULGAR_FRACTION, (_match, lastDigit: string, fraction: string) =>
    `${lastDigit} ${fraction.normalize('NFKD').replace('⁄', '/')}`.trim(),
  );
  const [, whole = '0', numerator, denominator] = FRACTION.exec(expandedText) ?? [];
  return numerator === undefined ? null : Number(whole) + Number(numerator) / Number(denominator);
}

/** Divides `2 lb` into its number and its unit, which is empty when there is none. */
export function splitUnit(cell: string): { numberText: string; unit: string } {
  const [, numberText = cell, unit = ''] = NUMBER_WITH_UNIT.exec(cell) ?? [];
  return { numberText, unit: /^[.,]$/.test(unit) ? '' : unit };
}

/** Reads a decimal, a fraction or exponent notation, and ignores a unit after it. */
export function parseNumberCell(cell: string, decimalMark: DecimalMark): number | null {
  const { numberText } = splitUnit(cell);
  return (
    parseDecimal(numberText, decimalMark === 'point' ? '.' : ',') ??
    parseExponentNotation(numberText) ??
    parseFraction(numberText)
  );
}

interface NumberRule {
  label: string;
  schema: z.ZodType<number | null>;
  /** Completes "is not …". */
  requirement: string;
  /** The units that may follow the number. The default is any. */
  unitPattern?: RegExp;
}

/** Returns null for a blank cell. */
export function readNumber(
  cell: string | undefined,
  rule: NumberRule,
  decimalMark: DecimalMark,
): number | null {
  if (isBlank(cell)) return null;
  const value = parseNumberCell(cell, decimalMark) ?? rejectCell(rule.label, cell, 'is not a number');
  const isValid =
    rule.schema.safeParse(value).success && (rule.unitPattern?.test(splitUnit(cell).unit) ?? true);
  return isValid ? value : rejectCell(rule.label, cell, `is not ${rule.requirement}`);
}

/** Returns the text of a one-line field. */
export function readLine(cell: string, label: string, maxLength: number): string {
  if (cell.length > maxLength) rejectCell(label, cell, `is longer than ${maxLength} characters`);
  return cell.includes('\n') ? cell.replace(/\s*\n\s*/g, ' ') : cell;
}

/** Joins the description, the notes and `extraLine`. */
export function readNotes({ description, notes }: RowCells, extraLine?: string): string | null {
  const text = [description && convertHtmlToText(description).trim(), notes, extraLine]
    .filter(Boolean)
    .join('\n');
  if (text.length > MAX_NOTES_LENGTH)
    throw new InvalidCellError('The notes are longer than 10,000 characters');
  return text || null;
}
