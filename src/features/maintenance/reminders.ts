import { z } from 'zod';
import { groupBy } from '../../lib/collections';
import { singletonIdSchema } from '../../lib/fieldSchemas';
import type { Formatter } from '../../lib/formatter';
import { addDays, countDaysBetween, toLocalDate, toLocalDateTime, type LocalDate } from '../../lib/localDate';
import type { ScheduledNotification } from '../../platform/NotificationScheduler';
import type { TaskSummary } from './taskSummary';
import { describeMeterRemaining } from './taskText';

export const reminderSettingsSchema = z.object({ id: singletonIdSchema, isEnabled: z.boolean() });

export const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const MAX_LISTED_TASK_COUNT = 4;

export interface ReminderInputs {
  summaries: readonly TaskSummary[];
  dueSoonDays: number;
  /** By vehicle id, the ISO 8601 time of the newest meter entry. */
  meterUpdateTimes: ReadonlyMap<string, string>;
}

interface ReminderEvent {
  summary: TaskSummary;
  /** Days from the current date. */
  dayOffset: number;
  statusText: string;
}

/** The date of the first reminder hour after `instant`. */
function getNextReminderDate(instant: Date): LocalDate {
  return addDays(toLocalDate(instant), instant.getHours() < REMINDER_HOUR ? 0 : 1);
}

function listEvents(inputs: ReminderInputs, currentDate: LocalDate, formatter: Formatter): ReminderEvent[] {
  const { summaries, dueSoonDays, meterUpdateTimes } = inputs;
  const dueSoonText = `due in ${formatter.formatCount(dueSoonDays, 'day')}`;
  const meterDayOffsets = new Map(
    Array.from(meterUpdateTimes, ([vehicleId, time]) => [
      vehicleId,
      countDaysBetween(currentDate, getNextReminderDate(new Date(time))),
    ]),
  );

  return summaries.flatMap((summary) => {
    const { task, vehicle, daysRemaining, meter } = summary;
    const events = [{ summary, dayOffset: daysRemaining, statusText: 'due today' }];
    // A task whose interval fits in the Due Soon window never becomes Due Soon: it always is.
    if (dueSoonDays > 0 && task.intervalDays > dueSoonDays)
      events.push({ summary, dayOffset: daysRemaining - dueSoonDays, statusText: dueSoonText });

    // A meter status changes only with a new reading, so its reminder follows that reading.
    const dayOffset = vehicle ? meterDayOffsets.get(vehicle.id) : undefined;
    if (!meter || meter.status === 'onTrack' || dayOffset === undefined) return events;
    const statusText = describeMeterRemaining(meter, formatter).toLowerCase();
    return [...events.filter((event) => event.dayOffset !== dayOffset), { summary, dayOffset, statusText }];
  });
}

function describeEvents(events: readonly ReminderEvent[]): { title: string; body: string } {
  const lines = events.slice(0, MAX_LISTED_TASK_COUNT).map(({ summary: { task, vehicle }, statusText }) => {
    return `${task.name}${vehicle ? ` (${vehicle.name})` : ''}: ${statusText}`;
  });
  if (events.length > lines.length) lines.push(`and ${events.length - lines.length} more`);
  const title = events.length === 1 ? '1 task needs attention' : `${events.length} tasks need attention`;
  return { title, body: lines.join('\n') };
}

/** One notification for each future date with an event, soonest first. */
export function planReminders(
  inputs: ReminderInputs,
  now: Date,
  formatter: Formatter,
): ScheduledNotification[] {
  const currentDate = toLocalDate(now);
  const minDayOffset = countDaysBetween(currentDate, getNextReminderDate(now));
  const futureEvents = listEvents(inputs, currentDate, formatter).filter(
    ({ dayOffset }) => dayOffset >= minDayOffset,
  );
  return [...groupBy(futureEvents, ({ dayOffset }) => dayOffset)]
    .sort(([leftOffset], [rightOffset]) => leftOffset - rightOffset)
    .slice(0, MAX_REMINDER_COUNT)
    .map(([dayOffset, events]) => {
      const date = addDays(currentDate, dayOffset);
      const timestamp = toLocalDateTime(date, REMINDER_HOUR).getTime();
      return { id: `maintenance-${date}`, timestamp, ...describeEvents(events) };
    });
}
