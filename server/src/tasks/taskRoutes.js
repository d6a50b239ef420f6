import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import {
  checklistItemUpdateSchema,
  taskCommentSchema,
  taskCreateSchema,
  taskQuerySchema,
  taskUpdateSchema,
} from '@daybench/rules/tasks/taskSchemas';

export function registerTaskRoutes(api, { tasks, taskLists, taskActivity }) {
  api.get('/enterprises/:enterpriseId/tasks', { query: taskQuerySchema }, ({ user, params, query }) =>
    taskLists.listTasksAsJson(user, params.enterpriseId, query),
  );
  api.post(
    '/enterprises/:enterpriseId/tasks',
    { body: taskCreateSchema, status: 201 },
    ({ user, params, body }) => tasks.createTask(user, params.enterpriseId, body),
  );
  api.get('/tasks/:taskId', {}, ({ user, params }) => tasks.viewTask(user, params.taskId));
  api.patch('/tasks/:taskId', { body: taskUpdateSchema }, ({ user, params, body }) =>
    tasks.updateTask(user, params.taskId, body),
  );
  api.delete('/tasks/:taskId', {}, ({ user, params }) => tasks.deleteTask(user, params.taskId));
  api.patch(
    '/tasks/:taskId/checklist/:itemId',
    { body: checklistItemUpdateSchema },
    ({ user, params, body }) => tasks.updateChecklistItem(user, params.taskId, params.itemId, body),
  );
  api.get('/tasks/:taskId/activity', { query: pageQuerySchema }, ({ user, params, query }) =>
    taskActivity.listActivity(user, params.taskId, query),
  );
  api.post('/tasks/:taskId/comments', { body: taskCommentSchema, status: 201 }, ({ user, params, body }) =>
    taskActivity.addComment(user, params.taskId, body.comment),
  );
}
