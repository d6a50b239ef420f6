import { DAY_MS, toEpochMs } from '@daybench/rules/time';
import { createTaskStore } from './taskStore.js';

const DUE_JOB = 'task.due';
const DUE_SOON_MS = DAY_MS;

/** The socket events, notifications and due-date job that follow each change of a task. */
export function createTaskNotificationService({ database, clock, jobs, realtime, services }) {
  const store = createTaskStore(database);

  jobs.defineJob(DUE_JOB, (taskId) => {
    const task = store.findTask(taskId);
    if (clock.now() < toEpochMs(task.due)) {
      notifyOthers(null, task, 'dueSoon', [task.assigneeId]);
      scheduleDueJob(task);
    } else {
      notifyOthers(null, task, 'overdue');
      publishUpdate(task);
    }
  });

  function scheduleDueJob({ id, due, status }) {
    const runTimes = due && status !== 'done' ? [toEpochMs(due) - DUE_SOON_MS, toEpochMs(due)] : [];
    const nextRunTime = runTimes.find((runTime) => runTime > clock.now());
    if (nextRunTime) jobs.scheduleJob(DUE_JOB, id, nextRunTime);
    else jobs.cancelJob(DUE_JOB, id);
  }

  /** `previousAssigneeId` is included so that a reassigned task leaves that person's screen. */
  function publishUpdate({ id, enterpriseId, creatorId, assigneeId }, previousAssigneeId = assigneeId) {
    const participantIds = [...new Set([creatorId, assigneeId, previousAssigneeId])].filter((userId) =>
      services.members.findMember(enterpriseId, userId),
    );
    const viewerIds = [...participantIds, ...services.members.listAdminIds(enterpriseId)];
    realtime.publishEvent(viewerIds, 'task.updated', { id, enterpriseId });
  }

  /** Notifies `userIds` except `actor`, who is null for the due-date job. */
  function notifyOthers(actor, task, type, userIds = [task.creatorId, task.assigneeId]) {
    services.notifications.notifyUsers({
      userIds: userIds.filter((userId) => userId !== actor?.id),
      enterpriseId: task.enterpriseId,
      type: `task.${type}`,
      values: { actor: actor?.name, title: task.title },
      path: type === 'deleted' ? '/tasks' : `/tasks/${task.id}`,
      mailCategory: 'tasks',
    });
  }

  function announceCreation(actor, task) {
    notifyOthers(actor, task, 'assigned', [task.assigneeId]);
    if (task.due) scheduleDueJob(task);
    publishUpdate(task);
  }

  function announceChanges(actor, previous, task) {
    if (task.assigneeId !== previous.assigneeId) notifyOthers(actor, task, 'assigned', [task.assigneeId]);
    else if (task.due !== previous.due) notifyOthers(actor, task, 'dueChanged', [task.assigneeId]);
    if (task.status === 'done' && previous.status !== 'done') notifyOthers(actor, task, 'completed');
    if (task.status !== 'done' && previous.status === 'done') notifyOthers(actor, task, 'reopened');
    scheduleDueJob(task);
    publishUpdate(task, previous.assigneeId);
  }

  function announceComment(actor, task) {
    notifyOthers(actor, task, 'commented');
    publishUpdate(task);
  }

  function announceDeletion(actor, task) {
    if (task.status !== 'done') notifyOthers(actor, task, 'deleted');
    jobs.cancelJob(DUE_JOB, task.id);
    publishUpdate(task);
  }

  return { announceCreation, announceChanges, announceComment, announceDeletion };
}
