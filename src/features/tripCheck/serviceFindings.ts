import { groupBy } from '../../lib/collections';
import { convertDistance } from '../../lib/distance';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals } from '../../lib/numbers';
import { isExpired, type Item } from '../inventory/item';
import type { TaskSpare } from '../maintenance/task';
import type { TaskSummary } from '../maintenance/taskSummary';
import type { MissingSpare, TaskFinding } from './finding';
import { calculateReturnDate, type Trip } from './trip';

interface ServiceInputs {
  summaries: readonly TaskSummary[];
  /** By vehicle id, the part of the trip's distance that its meter already includes, in the trip's unit. */
  loggedDistances: ReadonlyMap<string, number>;
  spares: readonly TaskSpare[];
  itemsById: ReadonlyMap<string, Item>;
  currentDate: LocalDate;
}

function isDueByDistance(
  { meter, vehicle }: TaskSummary,
  { distance, distanceUnit }: Trip,
  loggedDistances: ServiceInputs['loggedDistances'],
): boolean {
  if (meter === null || meter.unit === 'h' || vehicle === null || distance === null) return false;
  const remainingDistance = distance - (loggedDistances.get(vehicle.id) ?? 0);
  return meter.remaining < convertDistance(remainingDistance, distanceUnit, meter.unit);
}

/** Stock goes to the tasks in the order of `summaries`, so two tasks cannot count the same spare. */
export function listServiceFindings(
  trip: Trip,
  { summaries, loggedDistances, spares, itemsById, currentDate }: ServiceInputs,
): TaskFinding[] {
  const returnDate = calculateReturnDate(trip);
  const sparesByTaskId = groupBy(spares, (spare) => spare.taskId);
  const remainingStockByItemId = new Map<string, number>();

  function getDueReason(summary: TaskSummary): TaskFinding['reason'] | null {
    if (summary.status === 'overdue') return 'overdue';
    if (summary.dueDate < returnDate) return 'date';
    return isDueByDistance(summary, trip, loggedDistances) ? 'distance' : null;
  }

  function allocateSpare({ itemId, quantity }: TaskSpare): MissingSpare {
    const item = itemsById.get(itemId)!;
    const stock = remainingStockByItemId.get(itemId) ?? (isExpired(item, currentDate) ? 0 : item.quantity);
    remainingStockByItemId.set(itemId, Math.max(0, stock - quantity));
    return { item, missingQuantity: roundToDecimals(quantity - stock, 3) };
  }

  return summaries.flatMap((summary) => {
    const reason = getDueReason(summary);
    if (reason === null) return [];
    const missingSpares = (sparesByTaskId.get(summary.task.id) ?? [])
      .map(allocateSpare)
      .filter(({ missingQuantity }) => missingQuantity > 0);
    return [{ type: 'task', summary, reason, missingSpares }];
  });
}
