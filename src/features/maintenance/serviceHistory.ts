import { CSV_MIME_TYPE, formatCsv } from '../../lib/csv';
import type { DistanceUnit } from '../../lib/distance';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals, sumNumbers } from '../../lib/numbers';
import { normalizeText } from '../../lib/text';
import type { TextFile } from '../../platform/FileTransfer';
import { getMeterUnit, toDisplayValue, type MeterValue } from '../vehicles/meter';
import { getMeterLabel } from '../vehicles/meterInput';
import type { Vehicle } from '../vehicles/vehicle';
import { getOdometer, type ServiceRecord } from './serviceRecord';
import type { MaintenanceTask } from './task';

export interface HistoryEntry {
  task: MaintenanceTask;
  record: ServiceRecord;
}

export interface ServiceHistory {
  vehicle: Vehicle;
  /** Sorted newest first. */
  entries: readonly HistoryEntry[];
  distanceUnit: DistanceUnit;
  currentDate: LocalDate;
}

/** Null when no record has a cost, since 0 would claim that the work was free. */
export function calculateTotalCost(entries: readonly HistoryEntry[]): number | null {
  if (entries.every(({ record }) => record.cost === null)) return null;
  return roundToDecimals(sumNumbers(entries.map(({ record }) => record.cost ?? 0)), 3);
}

export function getDisplayOdometer(record: ServiceRecord, distanceUnit: DistanceUnit): MeterValue | null {
  const odometer = getOdometer(record);
  return odometer && toDisplayValue(odometer, distanceUnit);
}

export function createFileName({ vehicle, currentDate }: ServiceHistory, extension: string): string {
  const nameWords =
    normalizeText(vehicle.name)
      .slice(0, 40)
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...nameWords, 'service-history', currentDate].join('-')}.${extension}`;
}

export function getMeterHeading({ vehicle, distanceUnit }: ServiceHistory): string {
  return getMeterLabel(getMeterUnit(vehicle.meterType, distanceUnit));
}

export function createHistoryCsv(history: ServiceHistory): TextFile {
  const rows = history.entries.map(({ task, record }) => {
    const odometer = getDisplayOdometer(record, history.distanceUnit);
    return [
      record.doneAt,
      task.name,
      odometer?.value ?? null,
      odometer?.unit ?? null,
      record.cost,
      record.note,
    ];
  });
  const text = formatCsv([
    ['Date', 'Task', getMeterHeading(history), 'Unit', 'Cost', 'Note'],
    ...rows,
    ['Total', null, null, null, calculateTotalCost(history.entries), null],
  ]);
  return { fileName: createFileName(history, 'csv'), mimeType: CSV_MIME_TYPE, text };
}
