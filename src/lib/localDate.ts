import dayjs from 'dayjs';

/** A calendar date in the phone's time zone, as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

function formatDateParts(year: number, monthIndex: number, day: number): LocalDate {
  return `${String(year).padStart(4, '0')}-${String(monthIndex + 1).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

// `toLocalDate`, `addDays` and `countDaysBetween` run once for each task, so they avoid the cost of dayjs.

/** `instant` is a Date, an ISO 8601 timestamp, or milliseconds since the Unix epoch. */
export function toLocalDate(instant: Date | string | number): LocalDate {
  const date = new Date(instant);
  return formatDateParts(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Returns `hour` o'clock on `date` in the phone's time zone. */
export function toLocalDateTime(date: LocalDate, hour = 0): Date {
  return dayjs(date).hour(hour).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  // Date.parse reads a date-only string as UTC midnight, and every UTC day has the same length.
  const utcDate = new Date(Date.parse(date) + dayCount * MS_PER_DAY);
  return formatDateParts(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate());
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function calculateMsUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}
