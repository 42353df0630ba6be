import type { ImportFormat } from './importFormat';

/** Returns a predicate that is true for a record that duplicates one of `storedRecords`. */
export function createDuplicatePredicate<Values>(
  format: ImportFormat<Values>,
  storedRecords: readonly Values[],
): (record: Values) => boolean {
  const storedKeys = new Set(storedRecords.map(format.getDuplicateKey));
  return (record) => storedKeys.size > 0 && storedKeys.has(format.getDuplicateKey(record));
}
