import escapeHtml from 'escape-html';
import { CSV_MIME_TYPE, formatCsv } from '../../lib/csv';
import type { DistanceUnit } from '../../lib/distance';
import type { Formatter } from '../../lib/formatter';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals, sumNumbers } from '../../lib/numbers';
import { joinDetails, normalizeText } from '../../lib/text';
import type { TextFile } from '../../platform/FileTransfer';
import { formatMeterValue, getMeterUnit, toDisplayValue, type MeterValue } from '../vehicles/meter';
import { getMeterLabel } from '../vehicles/meterInput';
import { VEHICLE_TYPE_LABELS, type Vehicle } from '../vehicles/vehicle';
import { getOdometer, type ServiceRecord } from './serviceRecord';
import type { MaintenanceTask } from './task';

export interface HistoryEntry {
  task: MaintenanceTask;
  record: ServiceRecord;
}

export interface ServiceHistory {
  vehicle: Vehicle;
  entries: readonly HistoryEntry[];
  distanceUnit: DistanceUnit;
  currentDate: LocalDate;
}

const PAGE_STYLE = `
body { max-width: 52rem; margin: 2rem auto; padding: 0 1rem; font: 11pt/1.4 system-ui, sans-serif; color: #1c2620; }
h1 { margin: 0; font-family: Georgia, serif; }
p { margin: 0.25rem 0 1.5rem; color: #586156; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 0.45rem 0.6rem; border-bottom: 1px solid #ccc; text-align: left; vertical-align: top; }
thead th { border-bottom: 2px solid #1f3b2d; }
tfoot { display: table-row-group; font-weight: bold; }
td { white-space: pre-wrap; overflow-wrap: anywhere; }
td:first-child, td:nth-child(3), td:nth-child(4) { white-space: nowrap; }
tr > :nth-child(3), tr > :nth-child(4) { text-align: right; }`;

export function calculateTotalCost(entries: readonly HistoryEntry[]): number {
  return roundToDecimals(sumNumbers(entries.map(({ record }) => record.cost ?? 0)), 3);
}

export function getDisplayOdometer(record: ServiceRecord, distanceUnit: DistanceUnit): MeterValue | null {
  const odometer = getOdometer(record);
  return odometer && toDisplayValue(odometer, distanceUnit);
}

function createFileName({ vehicle, currentDate }: ServiceHistory, extension: string): string {
  const nameWords =
    normalizeText(vehicle.name)
      .slice(0, 40)
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...nameWords, 'service-history', currentDate].join('-')}.${extension}`;
}

function getMeterHeading({ vehicle, distanceUnit }: ServiceHistory): string {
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

function formatTableRow(cells: readonly string[], tagName: 'td' | 'th' = 'td'): string {
  return `<tr>${cells.map((cell) => `<${tagName}>${escapeHtml(cell)}</${tagName}>`).join('')}</tr>`;
}

/** A self-contained page for printing. */
export function createHistoryHtml(history: ServiceHistory, formatter: Formatter): TextFile {
  const { vehicle, entries, distanceUnit, currentDate } = history;
  const { formatCount, formatCurrency, formatFullDate } = formatter;
  const title = escapeHtml(`${vehicle.name}: service history`);
  const subtitle = joinDetails([VEHICLE_TYPE_LABELS[vehicle.type], `as of ${formatFullDate(currentDate)}`]);
  const rows = entries.map(({ task, record }) => {
    const odometer = getDisplayOdometer(record, distanceUnit);
    return formatTableRow([
      formatFullDate(record.doneAt),
      task.name,
      odometer ? formatMeterValue(odometer, formatter) : '',
      record.cost === null ? '' : formatCurrency(record.cost),
      record.note ?? '',
    ]);
  });
  const totals = [
    'Total',
    formatCount(entries.length, 'service'),
    '',
    formatCurrency(calculateTotalCost(entries)),
    '',
  ];

  const text = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${PAGE_STYLE}
</style>
</head>
<body>
<h1>${title}</h1>
<p>${escapeHtml(subtitle)}</p>
<table>
<thead>${formatTableRow(['Date', 'Task', getMeterHeading(history), 'Cost', 'Note'], 'th')}</thead>
<tbody>
${rows.join('\n')}
</tbody>
<tfoot>${formatTableRow(totals)}</tfoot>
</table>
</body>
</html>
`;
  return { fileName: createFileName(history, 'html'), mimeType: 'text/html', text };
}
