import { createTaskActivityService } from './taskActivityService.js';
import { createTaskListService } from './taskListService.js';
import { createTaskNotificationService } from './taskNotificationService.js';
import { registerTaskRoutes } from './taskRoutes.js';
import { createTaskService } from './taskService.js';

export function registerTaskArea(context) {
  const { api, hooks, services } = context;
  services.tasks = createTaskService(context);
  services.taskLists = createTaskListService(context);
  services.taskActivity = createTaskActivityService(context);
  services.taskNotifications = createTaskNotificationService(context);
  registerTaskRoutes(api, services);

  hooks.on('handover.list', (leaver) =>
    services.taskLists
      .listOpenTasks(leaver)
      .map((task) => ({ kind: 'task', ...task, path: `/tasks/${task.id}` })),
  );
  hooks.on('handover.transfer', (transfer) => {
    if (transfer.kind === 'task') services.tasks.handOverTask(transfer);
  });
}
