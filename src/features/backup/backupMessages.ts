import type { z } from 'zod';

const MAX_QUOTED_LENGTH = 40;

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  object: 'a record with fields',
};

const FORMAT_NAMES: Record<string, string> = {
  date: 'a real date, like 2027-05-14',
  datetime: 'a date and time, like 2027-05-14T09:30:00Z',
};

/** Its message is shown to the user. */
export class InvalidBackupError extends Error {}

export function quoteValue(value: unknown): string {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? 'a list' : 'a record';
  const text = String(value);
  const shortText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return typeof value === 'string' ? `“${shortText}”` : shortText;
}

function describeRequirement(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_format':
      return `must be ${FORMAT_NAMES[issue.format] ?? 'in another format'}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'too_small':
      if (issue.origin === 'string') return 'must not be blank';
      return `must be ${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}`;
    case 'too_big':
      if (issue.origin === 'string') return `must have at most ${issue.maximum} characters`;
      return `must be ${issue.inclusive ? 'at most' : 'less than'} ${issue.maximum}`;
    default:
      return 'is not an allowed value';
  }
}

/** `“quantity” is -1, but must be at least 0`. */
export function describeFieldIssue(fieldName: string, value: unknown, issue: z.core.$ZodIssue): string {
  if (value === undefined) return `“${fieldName}” is missing`;
  if (issue.code === 'custom') return `“${fieldName}” is ${quoteValue(value)}. ${issue.message}`;
  return `“${fieldName}” is ${quoteValue(value)}, but ${describeRequirement(issue)}`;
}

/** `In “items”, record 3 (“Rice”)`. `index` is zero-based. */
export function describeRecord(tableKey: string, index: number, record: Record<string, unknown>): string {
  const name = record.name ?? record.label;
  const nameSuffix = typeof name === 'string' && name.trim() ? ` (${quoteValue(name)})` : '';
  return `In “${tableKey}”, record ${index + 1}${nameSuffix}`;
}
