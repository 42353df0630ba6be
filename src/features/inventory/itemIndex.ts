import { groupBy } from '../../lib/collections';
import { compareStrings, createSortKey, normalizeText } from '../../lib/text';
import { ITEM_CATEGORIES, type Item, type ItemCategory } from './item';

/** The part of an item that sorting, search and suggestions read. It does not depend on the quantity. */
export interface ItemIndexEntry {
  id: string;
  category: ItemCategory;
  name: string;
  unit: string;
  binId: string | null;
  normalizedName: string;
  normalizedBinId: string;
  searchText: string;
  sortKey: string;
}

/** Rows are immutable, so an edit recomputes one entry. */
const entryCache = new WeakMap<Item, ItemIndexEntry>();

function getIndexEntry(item: Item): ItemIndexEntry {
  const cachedEntry = entryCache.get(item);
  if (cachedEntry) return cachedEntry;

  const { id, category, name, unit, binId, notes } = item;
  const normalizedName = normalizeText(name);
  const normalizedBinId = normalizeText(binId ?? '');
  const searchText = `${normalizedName}\n${normalizedBinId}\n${normalizeText(notes ?? '')}`;
  const sortKey = `${ITEM_CATEGORIES.indexOf(category)}${createSortKey(name)}\n${id}`;
  const entry = { id, category, name, unit, binId, normalizedName, normalizedBinId, searchText, sortKey };
  entryCache.set(item, entry);
  return entry;
}

/** Sorted by category, then by name. */
export function createItemIndex(items: readonly Item[]): ItemIndexEntry[] {
  return items.map(getIndexEntry).sort((left, right) => compareStrings(left.sortKey, right.sortKey));
}

const INDEXED_FIELDS = ['id', 'category', 'name', 'unit', 'binId', 'notes'] as const;

/** True when `createItemIndex` gives the same result for both lists. */
export function haveEqualIndexedFields(leftItems: readonly Item[], rightItems: readonly Item[]): boolean {
  return (
    leftItems.length === rightItems.length &&
    leftItems.every((left, index) => {
      const right = rightItems[index]!;
      return left === right || INDEXED_FIELDS.every((field) => left[field] === right[field]);
    })
  );
}

export interface Bin {
  binId: string;
  itemIds: string[];
}

/** Bins that differ only in case or diacritics are one bin. Sorted by id. */
export function listBins(index: readonly ItemIndexEntry[]): Bin[] {
  const entriesByBin = groupBy(
    index.filter((entry) => entry.binId !== null),
    (entry) => entry.normalizedBinId,
  );
  return Array.from(entriesByBin.values(), (entries) => ({
    binId: entries[0]!.binId!,
    itemIds: entries.map((entry) => entry.id),
  })).sort((left, right) => compareStrings(createSortKey(left.binId), createSortKey(right.binId)));
}

const COMMON_UNITS = ['pcs', 'cans', 'bags', 'boxes', 'bottles', 'rolls'];

/** The units in use, most frequent first, followed by common ones. */
export function listUnits(index: readonly ItemIndexEntry[]): string[] {
  const usedUnits = [...groupBy(index, (entry) => entry.unit)]
    .filter(([unit]) => unit !== '')
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([unit]) => unit);
  return [...new Set([...usedUnits, ...COMMON_UNITS])];
}
