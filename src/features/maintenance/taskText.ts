import type { DistanceUnit } from '../../lib/distance';
import type { Formatter } from '../../lib/formatter';
import type { LocalDate } from '../../lib/localDate';
import type { Item } from '../inventory/item';
import { formatQuantity } from '../inventory/itemText';
import { formatMeterValue, toDisplayValue } from '../vehicles/meter';
import { getMeterInterval, type TaskValues } from './task';
import type { MeterBaseline } from './taskStatus';
import { getLimitingMeter, type MeterSchedule, type TaskSummary } from './taskSummary';

export function describeDaysRemaining(daysRemaining: number, { formatCount }: Formatter): string {
  if (daysRemaining === 0) return 'Due today';
  return `${formatCount(Math.abs(daysRemaining), 'day')} ${daysRemaining < 0 ? 'overdue' : 'left'}`;
}

export function describeMeterRemaining({ remaining, unit }: MeterSchedule, formatter: Formatter): string {
  if (remaining === 0) return 'Due now';
  const amount = formatMeterValue({ value: Math.abs(remaining), unit }, formatter);
  return `${amount} ${remaining < 0 ? 'overdue' : 'left'}`;
}

/** `10 days overdue` or `400 mi left`, by the interval that decides the status. */
export function describeRemaining(summary: TaskSummary, formatter: Formatter): string {
  const meter = getLimitingMeter(summary);
  return meter
    ? describeMeterRemaining(meter, formatter)
    : describeDaysRemaining(summary.daysRemaining, formatter);
}

export function formatDueReading({ dueReading, unit }: MeterSchedule, formatter: Formatter): string {
  return formatMeterValue({ value: dueReading, unit }, formatter);
}

/** `Counting from 43,900 mi, the service on Nov 5` or `Counting from 43,000 mi, the starting reading`. */
export function describeBaseline(
  baseline: MeterBaseline,
  distanceUnit: DistanceUnit,
  formatter: Formatter,
): string {
  const { recordDate } = baseline;
  const sourceText =
    recordDate === null ? 'the starting reading' : `the service on ${formatter.formatDate(recordDate)}`;
  return `Counting from ${formatMeterValue(toDisplayValue(baseline, distanceUnit), formatter)}, ${sourceText}`;
}

/** `due May 19`, `was due May 4` or `due at 300 h or Nov 2`. */
export function describeDue(summary: TaskSummary, formatter: Formatter): string {
  const dateText = formatter.formatDate(summary.dueDate);
  const meter = getLimitingMeter(summary);
  if (meter) return `due at ${formatDueReading(meter, formatter)} or ${dateText}`;
  return `${summary.daysRemaining < 0 ? 'was due' : 'due'} ${dateText}`;
}

export function describeLastDone(
  lastDoneAt: LocalDate | null,
  currentDate: LocalDate,
  { formatDate }: Formatter,
): string {
  if (lastDoneAt === null) return 'Never done';
  return lastDoneAt === currentDate ? 'Done today' : `Last done ${formatDate(lastDoneAt)}`;
}

/** `Every 180 days or 5,000 mi`. */
export function describeInterval(task: TaskValues, distanceUnit: DistanceUnit, formatter: Formatter): string {
  const dayText = task.intervalDays === 1 ? 'day' : formatter.formatCount(task.intervalDays, 'day');
  const interval = getMeterInterval(task);
  const meterText = interval
    ? ` or ${formatMeterValue(toDisplayValue(interval, distanceUnit), formatter)}`
    : '';
  return `Every ${dayText}${meterText}`;
}

/** `Oil filter: none left, bin C2`. */
export function describeSpareStock(item: Item, formatter: Formatter): string {
  const stockText = item.quantity === 0 ? 'none' : formatQuantity(item.quantity, item.unit, formatter);
  return `${item.name}: ${stockText} left${item.binId === null ? '' : `, bin ${item.binId}`}`;
}

/** What a completion takes from stock. */
export function describeDeduction(item: Item, requiredQuantity: number, formatter: Formatter): string {
  if (item.quantity === 0) return `${item.name}: none in stock`;
  const quantity = Math.min(item.quantity, requiredQuantity);
  return `${item.name}: takes ${formatter.formatNumber(quantity)} of the ${formatter.formatNumber(item.quantity)} in stock`;
}
