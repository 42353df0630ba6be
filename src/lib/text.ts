const NON_ASCII_CHARACTER = /[^ -~]/;

/** Lowercases `text` and removes diacritics, for search, sorting and duplicate detection. */
export function normalizeText(text: string): string {
  const lowercaseText = text.trim().toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowercaseText)) return lowercaseText;
  return lowercaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns a key whose code unit order ignores case and diacritics and puts `B3` before `B10`. */
export function createSortKey(text: string): string {
  return normalizeText(text).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Compares by code unit. `localeCompare` crosses into native code for each pair on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Joins the parts that have content with a middle dot. The no-break space keeps it off the start of a line. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00A0· ');
}

/** Joins with a no-break space, so that a line never wraps between the two. */
export function appendUnit(value: string | number, unit: string): string {
  return `${value}\u00A0${unit}`;
}
