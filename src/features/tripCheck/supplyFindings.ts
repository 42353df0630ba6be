import { groupBy } from '../../lib/collections';
import { sumNumbers } from '../../lib/numbers';
import { compareStrings } from '../../lib/text';
import { isExpired, type Item } from '../inventory/item';
import type { SupplyFinding, TaskFinding } from './finding';
import { calculateReturnDate, type Trip } from './trip';

function listSpareFindings(taskFindings: readonly TaskFinding[]): (SupplyFinding & { type: 'spare' })[] {
  const missingSpares = taskFindings.flatMap(({ summary, missingSpares: spares }) =>
    spares.map((spare) => ({ ...spare, taskName: summary.task.name })),
  );
  return Array.from(groupBy(missingSpares, ({ item }) => item.id).values(), (spares) => ({
    ...spares[0]!,
    type: 'spare',
    missingQuantity: sumNumbers(spares.map((spare) => spare.missingQuantity)),
  }));
}

/** The items that expire before the return, soonest first. */
export function listExpiringItems(trip: Trip, items: readonly Item[]): Item[] {
  const returnDate = calculateReturnDate(trip);
  return items
    .filter((item) => isExpired(item, returnDate))
    .sort(
      (left, right) => compareStrings(left.expiry!, right.expiry!) || compareStrings(left.name, right.name),
    );
}

/** `restockItems` form one finding. Another item has its own when a task lacks it or it is in `expiringItems`. */
export function listSupplyFindings(
  restockItems: Item[],
  expiringItems: readonly Item[],
  taskFindings: readonly TaskFinding[],
): SupplyFinding[] {
  const restockItemIds = new Set(restockItems.map((item) => item.id));
  const expiryFindings = expiringItems.map((item) => ({ type: 'expiry' as const, item }));
  const itemFindings = [...listSpareFindings(taskFindings), ...expiryFindings].filter(
    ({ item }) => !restockItemIds.has(item.id),
  );
  return restockItems.length === 0
    ? itemFindings
    : [{ type: 'restock', items: restockItems }, ...itemFindings];
}
