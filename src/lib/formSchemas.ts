import { z } from 'zod';
import type { Formatter } from './formatter';
import { parseDecimal } from './parseDecimal';

/** Parses the text of a number field and applies `schema`. Blank text is null, never 0. */
export function createNumberFieldSchema<Output extends number | null>(
  schema: z.ZodType<Output>,
  decimalSeparator: string,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text): unknown => (text.trim() === '' ? null : (parseDecimal(text, decimalSeparator) ?? NaN)))
    .pipe(schema);
}

/** Trims the text of an optional field and applies `schema`. Blank text is null. */
export function createOptionalTextFieldSchema(
  schema: z.ZodType<string | null>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text): unknown => text.trim() || null)
    .pipe(schema);
}

/** The user's message for a validation issue whose schema has no message of its own. */
export function describeFieldIssue(issue: z.core.$ZodRawIssue, { formatNumber }: Formatter): string {
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return 'Enter a whole number';
      return issue.expected === 'number'
        ? `Enter a number, like\u00A01\u00A0or\u00A0${formatNumber(1.5)}`
        : 'This is required';
    case 'too_small': {
      if (issue.origin === 'string') return 'This is required';
      const minimum = formatNumber(Number(issue.minimum));
      return issue.inclusive ? `Enter ${minimum} or more` : `Enter more than ${minimum}`;
    }
    case 'too_big': {
      const maximum = formatNumber(Number(issue.maximum));
      return issue.origin === 'string' ? `Use ${maximum} characters or fewer` : `Enter ${maximum} or less`;
    }
    default:
      return 'Check this value';
  }
}
