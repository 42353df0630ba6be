import { groupBy } from '../../lib/collections';
import { convertDistance } from '../../lib/distance';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals } from '../../lib/numbers';
import { isExpired, type Item } from '../inventory/item';
import type { TaskSpare } from '../maintenance/task';
import type { TaskSummary } from '../maintenance/taskSummary';
import type { MissingSpare, TaskFinding } from './finding';
import { calculateReturnDate, type Trip } from './trip';

function isDueByDistance({ meter }: TaskSummary, { distance, distanceUnit }: Trip): boolean {
  if (meter === null || meter.unit === 'h' || distance === null) return false;
  return meter.remaining < convertDistance(distance, distanceUnit, meter.unit);
}

function getDueReason(summary: TaskSummary, trip: Trip, returnDate: LocalDate): TaskFinding['reason'] | null {
  if (summary.status === 'overdue') return 'overdue';
  if (summary.dueDate < returnDate) return 'date';
  return isDueByDistance(summary, trip) ? 'distance' : null;
}

/** Stock goes to the tasks in the order of `summaries`, so two tasks cannot count the same spare. */
export function listServiceFindings(
  trip: Trip,
  summaries: readonly TaskSummary[],
  spares: readonly TaskSpare[],
  itemsById: ReadonlyMap<string, Item>,
  currentDate: LocalDate,
): TaskFinding[] {
  const returnDate = calculateReturnDate(trip);
  const sparesByTaskId = groupBy(spares, (spare) => spare.taskId);
  const remainingStockByItemId = new Map<string, number>();

  function allocateSpare({ itemId, quantity }: TaskSpare): MissingSpare {
    const item = itemsById.get(itemId)!;
    const stock = remainingStockByItemId.get(itemId) ?? (isExpired(item, currentDate) ? 0 : item.quantity);
    remainingStockByItemId.set(itemId, Math.max(0, stock - quantity));
    return { item, missingQuantity: roundToDecimals(quantity - stock, 3) };
  }

  return summaries.flatMap((summary) => {
    const reason = getDueReason(summary, trip, returnDate);
    if (reason === null) return [];
    const missingSpares = (sparesByTaskId.get(summary.task.id) ?? [])
      .map(allocateSpare)
      .filter(({ missingQuantity }) => missingQuantity > 0);
    return [{ type: 'task', summary, reason, missingSpares }];
  });
}
