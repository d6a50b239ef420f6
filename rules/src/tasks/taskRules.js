import { toEpochMs } from '../time.js';

/** `member` is `{ userId, role }` in the task's enterprise. */
export function canEditTask(task, member) {
  return member.role === 'admin' || task.creatorId === member.userId;
}

export function canSeeTask(task, member) {
  return canEditTask(task, member) || task.assigneeId === member.userId;
}

export function isTaskOverdue(task, now) {
  return task.status !== 'done' && task.due !== null && toEpochMs(task.due) <= now;
}
