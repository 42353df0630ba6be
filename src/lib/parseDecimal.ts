const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its grouping mark, and a fraction that follows a different mark. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function parseSigned(text: string, parseMagnitude: (digits: string) => number | null): number | null {
  const trimmedText = text.trim();
  const magnitude = parseMagnitude(trimmedText.replace(/^[-−+]/, ''));
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return /^[-−]/.test(trimmedText) && magnitude !== 0 ? -magnitude : magnitude;
}

function parseUngroupedMagnitude(digits: string): number | null {
  return UNGROUPED_NUMBER.test(digits) ? Number(digits.replace(',', '.')) : null;
}

/**
 * Reads a number with a decimal point or comma and optional digit grouping. `decimalSeparator` decides
 * the ambiguous case of one mark before exactly three digits. Returns null for blank or invalid text.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  return parseSigned(text, (digits) => {
    const [, integerPart, groupingMark, fraction = ''] = GROUPED_NUMBER.exec(digits) ?? [];
    const hasOnlyDecimalMark = groupingMark === decimalSeparator && UNGROUPED_NUMBER.test(digits);
    if (integerPart === undefined || hasOnlyDecimalMark) return parseUngroupedMagnitude(digits);
    return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  });
}

/** Reads a number in which a point or comma is always the decimal mark, as in coordinates. */
export function parseUngroupedDecimal(text: string): number | null {
  return parseSigned(text, parseUngroupedMagnitude);
}
