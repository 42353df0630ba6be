import { groupBy } from '../../lib/collections';
import type { TaskStatus } from './taskStatus';
import type { TaskSummary } from './taskSummary';

export type TaskListEntry =
  | { type: 'section'; id: TaskStatus }
  | { type: 'task'; id: string; summary: TaskSummary; isFirst: boolean; isLast: boolean };

export function countByStatus(summaries: readonly TaskSummary[]): Record<TaskStatus, number> {
  const counts = { overdue: 0, dueSoon: 0, onTrack: 0 };
  for (const { status } of summaries) counts[status] += 1;
  return counts;
}

export function createTaskEntries(summaries: readonly TaskSummary[]): TaskListEntry[] {
  return summaries.map((summary, index) => ({
    type: 'task',
    id: summary.task.id,
    summary,
    isFirst: index === 0,
    isLast: index === summaries.length - 1,
  }));
}

/** Puts a section entry before the tasks of each status. */
export function createStatusSections(summaries: readonly TaskSummary[]): TaskListEntry[] {
  return [...groupBy(summaries, ({ status }) => status)].flatMap(([status, group]): TaskListEntry[] => [
    { type: 'section', id: status },
    ...createTaskEntries(group),
  ]);
}
