import { taskCreateSchema } from '@daybench/rules/tasks/taskSchemas';

export async function addSampleData({ services, firm, people, getInstant, writeAt }) {
  const input = taskCreateSchema.parse({
    title: 'Draw the hotel lobby lighting plan',
    assigneeId: people.lucas.id,
    due: getInstant(3, '18:00'),
  });
  await writeAt(getInstant(-2, '10:05'), () => services.tasks.createTask(people.helene, firm.id, input));

  return [
    { name: 'tasks', person: 'lucas', path: '/tasks', expectedText: input.title },
    { name: 'task-new', person: 'lucas', path: '/tasks/new', expectedText: 'Assignee' },
  ];
}
