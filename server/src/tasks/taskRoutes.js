import { taskCreateSchema, taskQuerySchema, taskUpdateSchema } from '@daybench/rules/tasks/taskSchemas';

export function registerTaskRoutes(api, { tasks }) {
  api.get('/enterprises/:enterpriseId/tasks', { query: taskQuerySchema }, ({ user, params, query }) =>
    tasks.listTasks(user, params.enterpriseId, query),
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
}
