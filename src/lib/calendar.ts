import dayjs from 'dayjs';
import { addDays, toLocalDate, type LocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;
/** Constant, so that the calendar keeps its height from month to month. */
const WEEK_COUNT = 6;

/** Returns the first day of the month that is `monthOffset` months from `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(dayjs(date).startOf('month').add(monthOffset, 'month').toDate());
}

/** Returns six weeks of dates around the month. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function listCalendarWeeks(monthStart: LocalDate, firstWeekday: number): LocalDate[][] {
  const leadingDayCount = (dayjs(monthStart).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
