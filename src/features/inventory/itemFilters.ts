import { groupBy } from '../../lib/collections';
import type { LocalDate } from '../../lib/localDate';
import { normalizeText } from '../../lib/text';
import { calculateExpiringSoonLimit, isLowStock, type Item, type ItemCategory } from './item';
import type { ItemIndexEntry } from './itemIndex';

export interface ItemFilters {
  query: string;
  category: ItemCategory | null;
  binId: string | null;
  isLowStockOnly: boolean;
  isExpiringSoonOnly: boolean;
}

export const EMPTY_FILTERS: ItemFilters = {
  query: '',
  category: null,
  binId: null,
  isLowStockOnly: false,
  isExpiringSoonOnly: false,
};

/** Applies the search, category and bin filters. Every word of the query must occur, in any order. */
export function filterByText(
  index: readonly ItemIndexEntry[],
  { query, category, binId }: ItemFilters,
): ItemIndexEntry[] {
  const queryWords = normalizeText(query).split(/\s+/);
  const normalizedBinId = binId === null ? null : normalizeText(binId);
  return index.filter(
    (entry) =>
      (category === null || entry.category === category) &&
      (normalizedBinId === null || entry.normalizedBinId === normalizedBinId) &&
      queryWords.every((word) => entry.searchText.includes(word)),
  );
}

/** Applies the stock and expiry filters. "Expiring soon" includes expired items. `retainedItemIds` count as low. */
export function filterByStatus(
  entries: readonly ItemIndexEntry[],
  itemsById: ReadonlyMap<string, Item>,
  { isLowStockOnly, isExpiringSoonOnly }: ItemFilters,
  retainedItemIds: readonly string[],
  currentDate: LocalDate,
): readonly ItemIndexEntry[] {
  if (!isLowStockOnly && !isExpiringSoonOnly) return entries;
  const expiryLimit = calculateExpiringSoonLimit(currentDate);
  return entries.filter(({ id }) => {
    const item = itemsById.get(id)!;
    if (isLowStockOnly && !isLowStock(item) && !retainedItemIds.includes(id)) return false;
    return !isExpiringSoonOnly || (item.expiry !== null && item.expiry <= expiryLimit);
  });
}

export type ItemListEntry =
  | { type: 'section'; id: ItemCategory; itemCount: number }
  | { type: 'item'; id: string; isFirst: boolean; isLast: boolean };

/** Puts a section entry before the items of each category. */
export function createItemListEntries(entries: readonly ItemIndexEntry[]): ItemListEntry[] {
  return [...groupBy(entries, (entry) => entry.category)].flatMap(
    ([category, sectionEntries]): ItemListEntry[] => [
      { type: 'section', id: category, itemCount: sectionEntries.length },
      ...sectionEntries.map(({ id }, index) => ({
        type: 'item' as const,
        id,
        isFirst: index === 0,
        isLast: index === sectionEntries.length - 1,
      })),
    ],
  );
}
