import type { Item } from '../inventory/item';
import type { TaskSummary } from '../maintenance/taskSummary';
import type { Depletion } from '../solar/batteryForecast';
import type { Remedy } from '../solar/solarAnalysis';

export const TRIP_SECTIONS = ['service', 'supplies', 'power'] as const;
export type TripSection = (typeof TRIP_SECTIONS)[number];

export interface MissingSpare {
  item: Item;
  missingQuantity: number;
}

export interface TaskFinding {
  type: 'task';
  summary: TaskSummary;
  reason: 'overdue' | 'date' | 'distance';
  missingSpares: MissingSpare[];
}

export interface PowerFinding {
  type: 'power';
  depletion: Depletion;
  /** Empty when the only cause is the starting charge. */
  remedies: Remedy[];
  /** The destination's sun hours, when they differ from those on the Solar tab. */
  estimatedSunHours: number | null;
}

export type SupplyFinding =
  /** Items that the Restock screen lists. */
  | { type: 'restock'; items: Item[] }
  | { type: 'spare'; item: Item; missingQuantity: number; taskName: string }
  | { type: 'expiry'; item: Item };

export type Finding = TaskFinding | SupplyFinding | PowerFinding;

/** A `restock` finding has one key for each item, so an item that becomes low after a dismissal is reported. */
export function getFindingKeys(finding: Finding): string[] {
  switch (finding.type) {
    case 'task':
      return [`task:${finding.summary.task.id}`];
    case 'restock':
      return finding.items.map(getRestockKey);
    case 'spare':
    case 'expiry':
      return [`${finding.type}:${finding.item.id}`];
    case 'power':
      return ['power'];
  }
}

function getRestockKey(item: Item): string {
  return `restock:${item.id}`;
}

export function excludeDismissed(
  findings: readonly Finding[],
  dismissedKeys: ReadonlySet<string>,
): readonly Finding[] {
  if (dismissedKeys.size === 0) return findings;
  return findings.flatMap((finding): Finding[] => {
    if (getFindingKeys(finding).every((key) => dismissedKeys.has(key))) return [];
    if (finding.type !== 'restock') return [finding];
    return [{ ...finding, items: finding.items.filter((item) => !dismissedKeys.has(getRestockKey(item))) }];
  });
}
