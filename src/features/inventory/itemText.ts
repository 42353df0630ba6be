import type { Formatter } from '../../lib/formatter';

/** `2 bags`, or `2` when `unit` is empty. */
export function formatQuantity(quantity: number, unit: string, { formatWithUnit }: Formatter): string {
  return formatWithUnit(quantity, unit).trim();
}
