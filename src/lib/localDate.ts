import dayjs from 'dayjs';

/** A calendar date in the phone's time zone, as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

/** `instant` is a Date, an ISO 8601 timestamp, or milliseconds since the Unix epoch. */
export function toLocalDate(instant: Date | string | number): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns `hour` o'clock on `date` in the phone's time zone. */
export function toLocalDateTime(date: LocalDate, hour = 0): Date {
  return dayjs(date).hour(hour).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // Date.parse reads a date-only string as UTC midnight, so no daylight-saving offset enters the difference.
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function calculateMsUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}
