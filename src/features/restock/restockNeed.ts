import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals } from '../../lib/numbers';
import { isExpired, isLowStock, MAX_QUANTITY, type Item } from '../inventory/item';

/** The total quantity of an item that tasks which are Due Soon or Overdue require. */
export interface SpareDemand {
  quantity: number;
  taskNames: string[];
}

export interface RestockNeed {
  /** The item before any purchase. */
  item: Item;
  isLow: boolean;
  /** The purchase replaces the stock instead of adding to it. */
  isExpired: boolean;
  /** The tasks for which the stock is too small. */
  taskNames: string[];
  suggestedQuantity: number;
}

/** What a purchase changed, so that it can be undone after other changes to the item. */
export interface Purchase {
  itemId: string;
  quantityDelta: number;
  previousExpiry: LocalDate | null;
}

/** Returns null when the item is neither low, expired nor short for a task. */
export function getRestockNeed(
  item: Item,
  demand: SpareDemand | undefined,
  currentDate: LocalDate,
): RestockNeed | null {
  const isLow = isLowStock(item);
  const hasExpired = isExpired(item, currentDate);
  const usableQuantity = hasExpired ? 0 : item.quantity;
  const isShort = demand !== undefined && roundToDecimals(demand.quantity - usableQuantity, 3) > 0;
  if (!isLow && !hasExpired && !isShort) return null;

  const quantityAboveThreshold = Math.floor(roundToDecimals(item.lowThreshold - usableQuantity, 3)) + 1;
  const quantityToTarget = (item.restockQuantity ?? item.quantity) - usableQuantity;
  const quantityForTasks = (demand?.quantity ?? 0) - usableQuantity;
  const isTargetAboveThreshold = item.restockQuantity !== null && item.restockQuantity > item.lowThreshold;
  const suggestedQuantity = Math.max(
    quantityToTarget,
    quantityForTasks,
    isTargetAboveThreshold ? 0 : quantityAboveThreshold,
  );
  return {
    item,
    isLow,
    isExpired: hasExpired,
    taskNames: isShort ? demand.taskNames : [],
    suggestedQuantity: roundToDecimals(Math.min(suggestedQuantity, MAX_QUANTITY), 3),
  };
}
