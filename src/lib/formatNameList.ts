import type { Formatter } from './formatter';

/** Lists the first `maxNameCount` names and counts the others: `Rice, Tea and 3 more`. */
export function formatNameList(
  names: readonly string[],
  maxNameCount: number,
  { formatNumber }: Formatter,
): string {
  const listedNames = names.slice(0, maxNameCount).join(', ');
  const omittedCount = names.length - maxNameCount;
  return omittedCount > 0 ? `${listedNames} and ${formatNumber(omittedCount)} more` : listedNames;
}
