import type { IsoDate } from '../time';

export const TASK_GROUPS = ['overdue', 'today', 'later', 'done'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

export function getTaskGroup(
  task: { dueDate: IsoDate; isDone: boolean },
  today: IsoDate,
): TaskGroup {
  if (task.isDone) return 'done';
  if (task.dueDate === today) return 'today';
  return task.dueDate < today ? 'overdue' : 'later';
}
