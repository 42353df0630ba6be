import type { DistanceUnit } from '../../lib/distance';
import { formatNameList } from '../../lib/formatNameList';
import type { Formatter } from '../../lib/formatter';
import { countDaysBetween, type LocalDate } from '../../lib/localDate';
import { joinDetails } from '../../lib/text';
import { formatQuantity } from '../inventory/itemText';
import { describeDepletionPeriod, describeRemedy } from '../solar/solarText';
import { formatMeterValue } from '../vehicles/meter';
import {
  TRIP_SECTIONS,
  type Finding,
  type MissingSpare,
  type PowerFinding,
  type TaskFinding,
} from './finding';
import { calculateReturnDate, type Trip } from './trip';
import { convertTripDistance } from './tripForm';
import type { TripReport } from './tripReport';

const MAX_LISTED_NAME_COUNT = 4;

export function describeTrip(trip: Trip, distanceUnit: DistanceUnit, formatter: Formatter): string {
  const { formatDate, formatCount, formatWithUnit } = formatter;
  const distance = convertTripDistance(trip, distanceUnit);
  return joinDetails([
    `${formatDate(trip.departureDate)} to ${formatDate(calculateReturnDate(trip))}`,
    `${formatCount(trip.nightCount, 'night')} ${trip.hasShorePower ? 'on shore power' : 'off-grid'}`,
    distance !== null && formatWithUnit(distance, distanceUnit),
  ]);
}

export function describeReport(
  { findingCount, uncheckedSectionCount }: TripReport,
  { formatCount }: Formatter,
): string {
  if (findingCount > 0) return `${formatCount(findingCount, 'thing')} to sort out`;
  return uncheckedSectionCount === TRIP_SECTIONS.length ? 'Nothing to check yet' : 'Nothing to sort out';
}

function describeDateInTrip(date: LocalDate, trip: Trip, { formatDate }: Formatter): string {
  const daysUntilDeparture = countDaysBetween(date, trip.departureDate);
  if (daysUntilDeparture === 0) return 'the day you leave';
  if (daysUntilDeparture === 1) return 'the day before you leave';
  return `${formatDate(date)}, ${daysUntilDeparture > 0 ? 'before you leave' : 'during the trip'}`;
}

function describeMissingSpare({ item, missingQuantity }: MissingSpare, { formatNumber }: Formatter): string {
  const shortage =
    item.quantity === 0 ? `no ${item.name}` : `${item.name}: ${formatNumber(missingQuantity)} short`;
  return item.binId === null ? shortage : `${shortage} in bin ${item.binId}`;
}

function describeDueReason({ summary, reason }: TaskFinding, trip: Trip, formatter: Formatter): string {
  if (reason === 'overdue') return 'Overdue';
  if (reason === 'date') return `Due ${describeDateInTrip(summary.dueDate, trip, formatter)}`;
  const { remaining, unit } = summary.meter!;
  return `Due in ${formatMeterValue({ value: remaining, unit }, formatter)}, during the trip`;
}

function describePowerRemedy(
  { remedies: [remedy], estimatedSunHours }: PowerFinding,
  formatter: Formatter,
): string {
  const action = remedy ? describeRemedy(remedy, formatter).title : 'Start with a full battery';
  return joinDetails([
    `${action}, or recharge`,
    estimatedSunHours !== null &&
      `an estimated ${formatter.formatCount(estimatedSunHours, 'sun hour')} there`,
  ]);
}

export function describeFinding(
  finding: Finding,
  trip: Trip,
  formatter: Formatter,
): { title: string; detail: string } {
  switch (finding.type) {
    case 'task':
      return {
        title: joinDetails([finding.summary.task.name, finding.summary.vehicle?.name]),
        detail: joinDetails([
          describeDueReason(finding, trip, formatter),
          ...finding.missingSpares.map((spare) => describeMissingSpare(spare, formatter)),
        ]),
      };
    case 'restock':
      return {
        title: `${formatter.formatCount(finding.items.length, 'item')} to restock`,
        detail: formatNameList(
          finding.items.map((item) => item.name),
          MAX_LISTED_NAME_COUNT,
          formatter,
        ),
      };
    case 'spare':
      return {
        title: finding.item.name,
        detail: `${formatQuantity(finding.missingQuantity, finding.item.unit, formatter)} short for ${finding.taskName}`,
      };
    case 'expiry':
      return {
        title: finding.item.name,
        detail: `Expires ${describeDateInTrip(finding.item.expiry!, trip, formatter)}`,
      };
    case 'power':
      return {
        title: `Battery runs out on ${describeDepletionPeriod(finding.depletion)}`,
        detail: describePowerRemedy(finding, formatter),
      };
  }
}
