import escapeHtml from 'escape-html';
import { groupBy } from '../../lib/collections';
import type { Formatter } from '../../lib/formatter';
import { compareStrings, createSortKey, joinDetails } from '../../lib/text';
import type { TextFile } from '../../platform/FileTransfer';
import { formatMeterValue } from '../vehicles/meter';
import { VEHICLE_TYPE_LABELS } from '../vehicles/vehicle';
import {
  calculateTotalCost,
  createFileName,
  getDisplayOdometer,
  getMeterHeading,
  type HistoryEntry,
  type ServiceHistory,
} from './serviceHistory';

const MISSING_VALUE = '–';

/** No background carries meaning, because browsers omit backgrounds from a print by default. */
const PAGE_STYLE = `
@page { margin: 18mm 16mm; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8.5pt system-ui, sans-serif; color: #586156; } }
body { max-width: 48rem; margin: 2rem auto; padding: 0 1rem; font: 10.5pt/1.4 system-ui, sans-serif; font-variant-numeric: tabular-nums; color: #1c2620; background: #fff; }
h1, h2 { font-family: Georgia, serif; color: #1f3b2d; break-after: avoid; }
h1 { margin: 0.1rem 0; font-size: 24pt; line-height: 1.15; overflow-wrap: anywhere; }
h2 { margin: 1.75rem 0 0.25rem; font-size: 13pt; }
p { margin: 0; color: #586156; }
.label, dt, th { font-size: 8pt; font-weight: 600; letter-spacing: 0.07em; text-transform: uppercase; color: #586156; }
dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0.75rem 1.5rem; margin: 1rem 0 0; padding: 0.8rem 0; border-top: 3px solid #1f3b2d; border-bottom: 1px solid #c9cdc4; }
dd { margin: 0; font-size: 13pt; font-weight: 600; }
table { width: 100%; border-collapse: collapse; }
tr, footer { break-inside: avoid; }
th, td { padding: 0.4rem 0 0.4rem 1.5rem; border-bottom: 1px solid #dcdfd8; text-align: left; vertical-align: top; white-space: nowrap; }
tr > :first-child { padding-left: 0; }
th { border-bottom-color: #1f3b2d; }
tfoot { display: table-row-group; font-weight: 700; break-before: avoid; }
tfoot td { border-top: 2px solid #1f3b2d; border-bottom: 0; }
.records tr > :nth-child(2), .tasks tr > :first-child { width: 100%; white-space: pre-wrap; overflow-wrap: anywhere; }
.records tr > :nth-child(n + 3), .tasks tr > :nth-child(n + 2) { text-align: right; }
td p, footer { font-size: 9.5pt; }
footer { margin-top: 1.5rem; color: #586156; }
@media print { body { max-width: none; margin: 0; padding: 0 2px; } }`;

function formatCost(entries: readonly HistoryEntry[], { formatCurrency }: Formatter): string {
  const totalCost = calculateTotalCost(entries);
  return totalCost === null ? MISSING_VALUE : formatCurrency(totalCost);
}

function formatOdometer(
  entry: HistoryEntry | undefined,
  { distanceUnit }: ServiceHistory,
  formatter: Formatter,
): string {
  const odometer = entry && getDisplayOdometer(entry.record, distanceUnit);
  return odometer ? formatMeterValue(odometer, formatter) : MISSING_VALUE;
}

function formatDoneDate(entry: HistoryEntry | undefined, { formatFullDate }: Formatter): string {
  return entry ? formatFullDate(entry.record.doneAt) : MISSING_VALUE;
}

function renderElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderCells(texts: readonly string[], tagName: 'td' | 'th' = 'td'): string {
  return texts.map((text) => renderElement(tagName, text)).join('');
}

function renderSummary(history: ServiceHistory, formatter: Formatter): string {
  const { entries } = history;
  const newestMeteredEntry = entries.find(({ record }) => record.odometer !== null);
  const valuesByLabel = {
    Services: formatter.formatNumber(entries.length),
    'First service': formatDoneDate(entries[entries.length - 1], formatter),
    'Last service': formatDoneDate(entries[0], formatter),
    'Last reading': formatOdometer(newestMeteredEntry, history, formatter),
    'Total cost': formatCost(entries, formatter),
  };
  const items = Object.entries(valuesByLabel).map(
    ([label, value]) => `<div>${renderElement('dt', label)}${renderElement('dd', value)}</div>`,
  );
  return `<dl>\n${items.join('\n')}\n</dl>`;
}

function renderRecordTable(history: ServiceHistory, formatter: Formatter): string {
  const { entries } = history;
  const rows = entries.map((entry) => {
    const { task, record } = entry;
    const dateCell = renderCells([formatDoneDate(entry, formatter)]);
    const taskCell = `<td>${escapeHtml(task.name)}${record.note ? renderElement('p', record.note) : ''}</td>`;
    const amountCells = renderCells([
      formatOdometer(entry, history, formatter),
      formatCost([entry], formatter),
    ]);
    return `<tr>${dateCell}${taskCell}${amountCells}</tr>`;
  });
  const totals = [
    'Total',
    formatter.formatCount(entries.length, 'service'),
    '',
    formatCost(entries, formatter),
  ];
  return `<table class="records">
<thead><tr>${renderCells(['Date', 'Task', getMeterHeading(history), 'Cost'], 'th')}</tr></thead>
<tbody>\n${rows.join('\n')}\n</tbody>
<tfoot><tr>${renderCells(totals)}</tr></tfoot>
</table>`;
}

function renderTaskTable({ entries }: ServiceHistory, formatter: Formatter): string {
  const rows = [...groupBy(entries, ({ task }) => task.name)]
    .sort(([leftName], [rightName]) => compareStrings(createSortKey(leftName), createSortKey(rightName)))
    .map(([taskName, taskEntries]) => {
      const cells = renderCells([
        taskName,
        formatter.formatNumber(taskEntries.length),
        formatDoneDate(taskEntries[0], formatter),
        formatCost(taskEntries, formatter),
      ]);
      return `<tr>${cells}</tr>`;
    });
  return `<table class="tasks">
<thead><tr>${renderCells(['Task', 'Times', 'Last done', 'Cost'], 'th')}</tr></thead>
<tbody>\n${rows.join('\n')}\n</tbody>
</table>`;
}

/** A self-contained page for printing. */
export function createHistoryHtml(history: ServiceHistory, formatter: Formatter): TextFile {
  const { vehicle, currentDate } = history;
  const subtitle = joinDetails([
    VEHICLE_TYPE_LABELS[vehicle.type],
    `as of ${formatter.formatFullDate(currentDate)}`,
  ]);
  const text = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=680">
${renderElement('title', `${vehicle.name}: service history`)}
<style>${PAGE_STYLE}
</style>
</head>
<body>
<p class="label">Service history</p>
${renderElement('h1', vehicle.name)}
${renderElement('p', subtitle)}
${renderSummary(history, formatter)}
<h2>Totals by task</h2>
${renderTaskTable(history, formatter)}
<h2>Every service, newest first</h2>
${renderRecordTable(history, formatter)}
<footer>The owner entered these records in RV Camping Organizer. A dash marks a value left blank.</footer>
</body>
</html>
`;
  return { fileName: createFileName(history, 'html'), mimeType: 'text/html', text };
}
